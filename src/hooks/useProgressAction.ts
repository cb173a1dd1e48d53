import type {TaskRunner} from '@bladetime/core';
import {useState} from 'react';
import {runInTimeSlices} from './runInTimeSlices';
import {useAsyncAction, type AsyncAction} from './useAsyncAction';

interface ProgressAction<Args extends unknown[]> extends AsyncAction<Args> {
  /** null until a task outlasts one time slice, so that short work shows no progress bar. */
  fraction: number | null;
}

/** An `AsyncAction` whose `runTask` works in time slices and reports its progress. */
export function useProgressAction<Args extends unknown[]>(
  action: (runTask: TaskRunner, ...args: Args) => Promise<unknown>,
  describeError?: (error: unknown) => string,
): ProgressAction<Args> {
  const [fraction, setFraction] = useState<number | null>(null);
  const asyncAction = useAsyncAction(async (...args: Args) => {
    try {
      await action(task => runInTimeSlices(task, setFraction), ...args);
    } finally {
      setFraction(null);
    }
  }, describeError);
  return {...asyncAction, fraction};
}
