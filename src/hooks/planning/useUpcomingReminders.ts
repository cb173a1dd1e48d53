import {computeReminderSchedule, type Reminder} from '@bladetime/core';
import {useReadinessItems} from '@hooks/currency/useReadinessItems';
import {useRuntime} from '@hooks/useRuntime';
import {useEffect, useMemo, useState} from 'react';

export function useUpcomingReminders(): Reminder[] {
  const {clock, lifecycle} = useRuntime().services;
  const items = useReadinessItems();
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(
    () => lifecycle.subscribe(() => setNow(clock.getNow())),
    [clock, lifecycle],
  );
  return useMemo(() => computeReminderSchedule(items, now), [items, now]);
}
