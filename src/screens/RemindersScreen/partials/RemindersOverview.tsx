import type {Reminder} from '@bladetime/core';
import {Column} from '@components/atoms/Stack';
import {ListCard} from '@components/molecules/ListCard';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {useReminderSettings} from '@hooks/planning/useReminderSettings';
import {ReminderErrorCallout} from '@screens/shared/reminders/ReminderErrorCallout';
import {spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {NotificationPreview} from './NotificationPreview';

export function RemindersOverview({reminders}: {reminders: Reminder[]}) {
  const {t} = useTranslation();
  const settings = useReminderSettings();
  const {isEnabled, error} = settings;
  const listTitle = error
    ? t(`planning.reminders.${error}.badge`)
    : t(`planning.reminders.${isEnabled ? 'upcoming' : 'inactive'}`);
  const [nextReminder] = reminders;
  return (
    <Column gap="cardGap" style={styles.overview}>
      <ListCard>
        <SwitchRow
          title={t('planning.reminders.switchTitle')}
          subtitle={t('planning.reminders.switchHint')}
          isOn={isEnabled}
          onChange={settings.setIsEnabled}
        />
      </ListCard>
      <ReminderErrorCallout settings={settings} />
      {nextReminder && (
        <>
          <NotificationPreview reminder={nextReminder} />
          <SectionHeader
            title={listTitle}
            detail={t('planning.reminders.count', {count: reminders.length})}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({overview: {paddingBottom: spacing.cardGap}});
