import type {Deadline, ReadinessItem} from '@bladetime/core';
import {useReadinessItems} from '@hooks/currency/useReadinessItems';
import {useLogbook} from '@hooks/useLogbook';
import {useMemo} from 'react';

export interface DeadlineEntry {
  deadline: Deadline;
  item: ReadinessItem;
}

/** Returns each live deadline with today's status, most urgent first. */
export function useDeadlineEntries(): DeadlineEntry[] {
  const deadlines = useLogbook(state => state.deadlines);
  const items = useReadinessItems();
  return useMemo(
    () =>
      items
        .filter(({kind}) => kind === 'deadline')
        .flatMap(item => {
          const deadline = deadlines.find(({id}) => id === item.id);
          return deadline ? [{deadline, item}] : [];
        }),
    [deadlines, items],
  );
}
