import {
  createDuration,
  deriveAirframeId,
  PROFILE_ID,
  type Airframe,
  type CalendarDate,
  type Deadline,
  type DurationTenths,
  type Flight,
  type OpeningTotal,
  type PeriodRule,
  type Profile,
  type RollingRule,
} from '@bladetime/core';
import {v4 as generateUuid} from 'uuid';

const TIMESTAMP = '2027-01-01T00:00:00.000Z';
const AIRFRAME_ID = deriveAirframeId('UH-60M');

type WithPartialDuration<Base> = Partial<Omit<Base, 'durationTenths'>> & {
  durationTenths?: Partial<DurationTenths>;
};

function buildRecordFields() {
  return {
    id: generateUuid(),
    editIds: [generateUuid()],
    updatedAt: TIMESTAMP,
    deleted: false,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...buildRecordFields(),
    id: PROFILE_ID,
    initials: 'JRT',
    rank: 'CW3',
    periodStartMonth: 8,
    role: 'aviator',
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildAirframe(overrides: Partial<Airframe> = {}): Airframe {
  const name = overrides.name ?? 'UH-60M';
  return {
    ...buildRecordFields(),
    id: deriveAirframeId(name),
    name,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** Defaults to 1.0 day in the UH-60M. A given `durationTenths` replaces that hour. */
export function buildFlight(
  overrides: WithPartialDuration<Flight> = {},
): Flight {
  return {
    date: '2027-01-07',
    // Not first: after a leading spread, V8 gives every flight its own shape, which skews benchmarks.
    ...buildRecordFields(),
    airframeId: AIRFRAME_ID,
    tail: null,
    mission: 'Training',
    dutyPosition: 'PC',
    simulatorCondition: null,
    tags: [],
    remarks: '',
    source: 'manual',
    importHash: null,
    importJobId: null,
    ...overrides,
    durationTenths: createDuration(overrides.durationTenths ?? {day: 10}),
  };
}

export function buildNvgFlight(
  date: CalendarDate,
  nvgTenths: number,
  overrides: Partial<Flight> = {},
): Flight {
  return buildFlight({date, durationTenths: {nvg: nvgTenths}, ...overrides});
}

function buildRuleFields() {
  return {
    ...buildRecordFields(),
    airframeId: AIRFRAME_ID,
    measurementUnit: 'hours' as const,
    minEventTenths: 1,
    tag: null,
    dutyPositions: [],
    similarAirframeIds: [],
    simulatorCreditTenths: 0,
  };
}

/** Defaults to NVG 1.0 h in 60 days, amber at 30. */
export function buildRule(overrides: Partial<RollingRule> = {}): RollingRule {
  return {
    ...buildRuleFields(),
    kind: 'currency',
    name: 'NVG',
    category: 'nvg',
    requiredAmount: 10,
    windowDays: 60,
    amberDays: 30,
    ...overrides,
  };
}

/** Defaults to 48.0 h total each semiannual period. */
export function buildPeriodRule(
  overrides: Partial<PeriodRule> = {},
): PeriodRule {
  return {
    ...buildRuleFields(),
    kind: 'semiannual',
    name: 'Semiannual hours',
    category: 'total',
    requiredAmount: 480,
    effectiveDate: '2026-08-15',
    periodOverrides: [],
    ...overrides,
  };
}

export function buildDeadline(overrides: Partial<Deadline> = {}): Deadline {
  return {
    ...buildRecordFields(),
    name: 'Flight physical',
    dueDate: '2027-07-31',
    amberDays: 90,
    repeatMonths: 12,
    isPrivate: false,
    ...overrides,
  };
}

export function buildOpeningTotal(
  overrides: WithPartialDuration<OpeningTotal> = {},
): OpeningTotal {
  const airframeId = overrides.airframeId ?? AIRFRAME_ID;
  return {
    ...buildRecordFields(),
    id: airframeId,
    airframeId,
    asOfDate: '2025-07-31',
    ...overrides,
    durationTenths: createDuration(overrides.durationTenths ?? {day: 10_000}),
  };
}
