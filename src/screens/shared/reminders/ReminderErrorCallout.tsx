import {Callout} from '@components/molecules/Callout';
import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import type {ReminderSettings} from '@hooks/planning/useReminderSettings';
import {useTranslation} from 'react-i18next';

/** Renders nothing unless the system denies or fails to schedule reminders. */
export function ReminderErrorCallout({settings}: {settings: ReminderSettings}) {
  const {t} = useTranslation();
  const {error, openSystemSettings, retryScheduling} = settings;
  if (error === null) {
    return null;
  }
  return (
    <Callout
      tone="amber"
      icon={faBellSlash}
      message={t(`planning.reminders.${error}.message`)}
      action={{
        label: t(`planning.reminders.${error}.action`),
        onPress:
          error === 'permissionDenied' ? openSystemSettings : retryScheduling,
      }}
    />
  );
}
