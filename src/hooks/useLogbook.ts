import type {LogbookState} from '@store/logbookState';
import {useStore} from 'zustand';
import {useRuntime} from './useRuntime';

/** `selectValue` must return a stable reference; derive new objects with `useMemo`. */
export function useLogbook<Value>(
  selectValue: (state: LogbookState) => Value,
): Value {
  return useStore(useRuntime().logbook.store, selectValue);
}
