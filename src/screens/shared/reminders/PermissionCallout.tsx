import {Callout} from '@components/molecules/Callout';
import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import type {ReminderSettings} from '@hooks/planning/useReminderSettings';
import {useTranslation} from 'react-i18next';

/** Renders nothing unless the system blocks reminders. */
export function PermissionCallout({settings}: {settings: ReminderSettings}) {
  const {t} = useTranslation();
  if (!settings.isBlocked) {
    return null;
  }
  return (
    <Callout
      tone="amber"
      icon={faBellSlash}
      message={t('planning.reminders.blockedMessage')}
      action={{
        label: t('planning.reminders.openSettings'),
        onPress: settings.openSystemSettings,
      }}
    />
  );
}
