import type {ReadinessItem} from '@bladetime/core';
import {useStackNavigation} from '@navigation/navigationHooks';

/** Returns a function that opens the detail screen of a rule or a deadline. */
export function useOpenItem(): (item: ReadinessItem) => void {
  const navigation = useStackNavigation();
  return ({kind, id}) =>
    kind === 'deadline'
      ? navigation.navigate('DeadlineDetail', {deadlineId: id})
      : navigation.navigate('CurrencyDetail', {ruleId: id});
}
