import {StatusBadge} from '@components/atoms/StatusBadge';
import {ListRow} from '@components/molecules/ListRow';
import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import {useReminderSettings} from '@hooks/planning/useReminderSettings';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useTranslation} from 'react-i18next';

/** Shows whether reminders are on, and opens the Reminders screen. */
export function RemindersRow() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {isEnabled, error} = useReminderSettings();
  const errorBadge = error && (
    <StatusBadge
      tone="amber"
      icon={faBellSlash}
      label={t(`planning.reminders.${error}.badge`)}
    />
  );
  const stateLabel = t(`planning.reminders.${isEnabled ? 'on' : 'off'}`);
  return (
    <ListRow
      icon={faBell}
      title={t('planning.reminders.title')}
      value={error ? undefined : stateLabel}
      trailing={errorBadge ?? undefined}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
