import type {CalendarDate} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {useAsyncAction, type AsyncAction} from '@hooks/useAsyncAction';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import {
  savePeriodOverride,
  type OverrideValues,
} from '@store/periodOverrideActions';

/** Running the action with null removes the period's override. */
export function useSavePeriodOverride(
  ruleId: string,
  periodStart: CalendarDate,
): AsyncAction<[OverrideValues | null]> {
  const {logbook} = useRuntime();
  const showToast = useShowToast();
  return useAsyncAction(async (values: OverrideValues | null) => {
    await savePeriodOverride(logbook, ruleId, periodStart, values);
    showToast(
      t(values ? 'currency.override.saved' : 'currency.override.removed'),
    );
  });
}
