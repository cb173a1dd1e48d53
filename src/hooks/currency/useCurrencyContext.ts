import type {CurrencyContext} from '@bladetime/core';
import {useProfile} from '@hooks/useProfile';
import {useToday} from '@hooks/useToday';
import {useMemo} from 'react';

/** The result keeps its identity until the date or the period start month changes. */
export function useCurrencyContext(): CurrencyContext {
  const today = useToday();
  const {periodStartMonth} = useProfile();
  return useMemo(() => ({today, periodStartMonth}), [today, periodStartMonth]);
}
