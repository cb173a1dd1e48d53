import {
  formatHours,
  getTotalTenths,
  TIME_CATEGORIES,
  type DurationTenths,
} from '@bladetime/core';
import {t} from '@i18n/i18n';

/** Returns a label such as "Day 2.3" for each category that has time. */
export function listDurationLabels(duration: DurationTenths): string[] {
  return TIME_CATEGORIES.filter(category => duration[category] > 0).map(
    // A no-break space keeps the hours on the line of their category.
    category =>
      `${t(`common.categoryShort.${category}`)}\u00a0${formatHours(duration[category])}`,
  );
}

/** Returns the total, or the simulator time of a simulator session. */
export function getHeadlineTenths(duration: DurationTenths): number {
  return getTotalTenths(duration) || duration.simulator;
}
