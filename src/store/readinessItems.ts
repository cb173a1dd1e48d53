import {
  computeReadinessItems,
  type CurrencyContext,
  type ReadinessItem,
} from '@bladetime/core';
import {shallow} from 'zustand/vanilla/shallow';
import type {LiveRecords} from './logbookState';

const resultsByFlights = new WeakMap<
  LiveRecords['flights'],
  {inputs: object; items: readonly ReadinessItem[]}
>();

/**
 * Returns the same array until an input changes, so it can serve as a store selector, and the
 * screens, the reminders and the unit snapshot share one computation.
 */
export function selectReadinessItems(
  {rules, deadlines, flights, airframeNames}: LiveRecords,
  context: CurrencyContext,
): readonly ReadinessItem[] {
  const inputs = {rules, deadlines, flights, airframeNames, ...context};
  const result = resultsByFlights.get(flights);
  if (result && shallow(result.inputs, inputs)) {
    return result.items;
  }
  const items = computeReadinessItems(inputs, context);
  resultsByFlights.set(flights, {inputs, items});
  return items;
}
