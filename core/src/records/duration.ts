import {z} from 'zod';

/** The conditions that add up to a flight's total. */
export const BASE_CONDITIONS = ['day', 'nightUnaided', 'nvg', 'nvs'] as const;
export const CONDITIONS = [
  ...BASE_CONDITIONS,
  'hood',
  'actualInstrument',
] as const;
export const TIME_CATEGORIES = [...CONDITIONS, 'combat', 'simulator'] as const;

export type BaseCondition = (typeof BASE_CONDITIONS)[number];
export type Condition = (typeof CONDITIONS)[number];
export type TimeCategory = (typeof TIME_CATEGORIES)[number];

/** Integer tenths of an hour by category. */
export type DurationTenths = Record<TimeCategory, number>;

export function createDurationSchema(maxTenths: number) {
  const tenthsSchema = z.int().min(0).max(maxTenths);
  return z.object({
    day: tenthsSchema,
    nightUnaided: tenthsSchema,
    nvg: tenthsSchema,
    nvs: tenthsSchema,
    hood: tenthsSchema,
    actualInstrument: tenthsSchema,
    combat: tenthsSchema,
    simulator: tenthsSchema,
  }) satisfies z.ZodType<DurationTenths>;
}

/** Returns a duration with 0 in every category that `values` omits. */
export function createDuration(
  values?: Partial<DurationTenths>,
): DurationTenths {
  return {
    day: 0,
    nightUnaided: 0,
    nvg: 0,
    nvs: 0,
    hood: 0,
    actualInstrument: 0,
    combat: 0,
    simulator: 0,
    ...values,
  };
}

/** Hood, actual instrument and combat overlay the total; simulator time is separate. */
export function getTotalTenths(duration: DurationTenths): number {
  return duration.day + duration.nightUnaided + duration.nvg + duration.nvs;
}

export function getInstrumentTenths(duration: DurationTenths): number {
  return duration.hood + duration.actualInstrument;
}

/** Returns the tenths of one category, or of the sum that `total` or `instrument` names. */
export function getCategoryTenths(
  duration: DurationTenths,
  category: TimeCategory | 'total' | 'instrument',
): number {
  switch (category) {
    case 'total':
      return getTotalTenths(duration);
    case 'instrument':
      return getInstrumentTenths(duration);
    default:
      return duration[category];
  }
}

/**
 * Returns `duration` with each tenth under exactly one condition: hood and actual instrument are
 * subtracted from day first, then from night unaided, NVG and NVS.
 */
export function separateInstrumentTime(
  duration: DurationTenths,
): DurationTenths {
  const separated = {...duration};
  let remainingTenths = getInstrumentTenths(duration);
  for (const condition of BASE_CONDITIONS) {
    const subtractedTenths = Math.min(duration[condition], remainingTenths);
    separated[condition] -= subtractedTenths;
    remainingTenths -= subtractedTenths;
  }
  return separated;
}

export function sumDurations(
  records: Iterable<{durationTenths: DurationTenths}>,
): DurationTenths {
  const sum = createDuration();
  for (const {durationTenths} of records) {
    sum.day += durationTenths.day;
    sum.nightUnaided += durationTenths.nightUnaided;
    sum.nvg += durationTenths.nvg;
    sum.nvs += durationTenths.nvs;
    sum.hood += durationTenths.hood;
    sum.actualInstrument += durationTenths.actualInstrument;
    sum.combat += durationTenths.combat;
    sum.simulator += durationTenths.simulator;
  }
  return sum;
}

/** Formats 24183 as `2418.3`, for input fields and CSV. */
export function formatDecimalHours(tenths: number): string {
  return (tenths / 10).toFixed(1);
}

/** Formats 24183 as `2,418.3`, for display. */
export function formatHours(tenths: number): string {
  return formatDecimalHours(tenths).replace(/\B(?=(\d{3})+\.)/g, ',');
}
