import {useShowToast} from '@components/organisms/Toast';
import {useRef, useState} from 'react';
import {describeSaveError} from './describeSaveError';

export interface AsyncAction<Args extends unknown[] = []> {
  /** Resolves to true when the action succeeded. Never rejects. */
  run(...args: Args): Promise<boolean>;
  isBusy: boolean;
}

/** Wraps a button's action: a call during a run is ignored, and a rejection shows an error toast. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  describeError: (error: unknown) => string = describeSaveError,
): AsyncAction<Args> {
  const showToast = useShowToast();
  const [isBusy, setIsBusy] = useState(false);
  // A double tap can arrive before the render that sets `isBusy`.
  const isRunningRef = useRef(false);

  async function run(...args: Args) {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    try {
      await action(...args);
      return true;
    } catch (error) {
      showToast(describeError(error), 'error');
      return false;
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return {run, isBusy};
}
