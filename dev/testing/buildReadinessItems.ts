import {computeReadinessItems, type ReadinessItem} from '@bladetime/core';
import type {LogbookSeed} from './createTestLogbook';

/** Returns the items of `seed` on `today`, with periods that start in August and February. */
export function buildReadinessItems(
  {rules = [], deadlines = [], flights = []}: LogbookSeed,
  today = '2027-01-08',
): ReadinessItem[] {
  return computeReadinessItems(
    {rules, deadlines, flights, airframeNames: new Map()},
    {today, periodStartMonth: 8},
  );
}
