import {getRecordKey} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import {useStackNavigation} from '@navigation/navigationHooks';
import {MERGED_PAYLOAD} from '@reminders/reminderNotifications';
import {useEffect} from 'react';

/** Opens the item of a tapped notification, or the Forecast when it has several or a deleted one. */
export function useReminderPresses(): void {
  const {services, logbook} = useRuntime();
  const navigation = useStackNavigation();
  const showToast = useShowToast();

  useEffect(
    () =>
      services.notifications.subscribeToPress(payload => {
        const {rules, deadlines} = logbook.getState();
        const rule = rules.find(
          ({id}) => getRecordKey('minimumRule', id) === payload,
        );
        const deadline = deadlines.find(
          ({id}) => getRecordKey('deadline', id) === payload,
        );
        if (rule) {
          navigation.navigate('CurrencyDetail', {ruleId: rule.id});
        } else if (deadline) {
          navigation.navigate('DeadlineDetail', {deadlineId: deadline.id});
        } else {
          navigation.navigate('Forecast');
          if (payload !== MERGED_PAYLOAD) {
            showToast(t('planning.reminders.itemDeleted'));
          }
        }
      }),
    [services, logbook, navigation, showToast],
  );
}
