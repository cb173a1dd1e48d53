import {
  addCalendarDays,
  computeForecast,
  listRemainingRequirements,
} from '@bladetime/core';
import {useReadinessItems} from '@hooks/currency/useReadinessItems';
import {useLogbook} from '@hooks/useLogbook';
import {useToday} from '@hooks/useToday';
import {useMemo, useState} from 'react';

const DEFAULT_ABSENCE_DAYS = 30;

export function useForecast() {
  const rules = useLogbook(state => state.rules);
  const flights = useLogbook(state => state.flights);
  const items = useReadinessItems();
  const today = useToday();
  const [selectedDate, setResumeDate] = useState(() =>
    addCalendarDays(today, DEFAULT_ABSENCE_DAYS),
  );
  // The screen can stay open past `selectedDate`.
  const resumeDate = selectedDate < today ? today : selectedDate;

  const forecast = useMemo(
    () => computeForecast(items, today, resumeDate),
    [items, today, resumeDate],
  );
  const requirements = useMemo(
    () => listRemainingRequirements(items, {rules, flights}, today),
    [items, rules, flights, today],
  );
  return {forecast, requirements, hasItems: items.length > 0, setResumeDate};
}
