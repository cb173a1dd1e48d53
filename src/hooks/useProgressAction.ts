import type {TaskRunner} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {t} from '@i18n/i18n';
import {useEffect, useRef, useState} from 'react';
import {runInTimeSlices} from './runInTimeSlices';
import {useAsyncAction, type AsyncAction} from './useAsyncAction';

interface ProgressAction<Args extends unknown[]> extends AsyncAction<Args> {
  /** null until a task outlasts one time slice, so that short work shows no progress bar. */
  fraction: number | null;
  /** Aborts the task at its next pause, as unmounting does. A write that has reached storage completes. */
  cancel(): void;
}

/** An `AsyncAction` whose `runTask` works in time slices and reports its progress. */
export function useProgressAction<Args extends unknown[]>(
  action: (runTask: TaskRunner, ...args: Args) => Promise<unknown>,
  describeError?: (error: unknown) => string,
): ProgressAction<Args> {
  const showToast = useShowToast();
  const [fraction, setFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const asyncAction = useAsyncAction(async (...args: Args) => {
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    try {
      await action(task => runInTimeSlices(task, setFraction, signal), ...args);
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
      showToast(t('common.stopped'));
    } finally {
      setFraction(null);
    }
  }, describeError);
  return {
    ...asyncAction,
    fraction,
    cancel: () => controllerRef.current?.abort(),
  };
}
