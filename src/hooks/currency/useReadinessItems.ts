import type {ReadinessItem} from '@bladetime/core';
import {useLogbook} from '@hooks/useLogbook';
import {selectReadinessItems} from '@store/readinessItems';
import {useCurrencyContext} from './useCurrencyContext';

/** Returns today's status of every rule and deadline, most urgent first. */
export function useReadinessItems(): readonly ReadinessItem[] {
  const context = useCurrencyContext();
  return useLogbook(state => selectReadinessItems(state, context));
}
