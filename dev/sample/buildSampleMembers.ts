import {
  addCalendarDays,
  addCalendarMonths,
  buildSnapshotContent,
  buildStarterRules,
  computeReadinessItems,
  toLocalDate,
  type Airframe,
  type CalendarDate,
  type Flight,
  type MinimumRule,
  type Profile,
  type StatusSnapshot,
} from '@bladetime/core';
import {
  buildAirframe,
  buildDeadline,
  buildFlight,
  buildProfile,
  buildRule,
} from '../testing/builders';
import type {LogbookSeed} from '../testing/createTestLogbook';

const UPLOAD_HOUR = 7;
const FLIGHT_WEEK_COUNT = 26;

interface MemberPlan {
  rank: string;
  initials: string;
  /** Days since the last NVG flight: amber from 30, red after 60. */
  nvgAgeDays: number;
  /** Days since the last upload. */
  uploadAgeDays?: number;
  airframeNames?: string[];
  isSharing?: boolean;
}

const MEMBER_PLANS: MemberPlan[] = [
  {rank: 'WO1', initials: 'AK', nvgAgeDays: 66, uploadAgeDays: 1},
  {rank: 'CW2', initials: 'TWB', nvgAgeDays: 63, uploadAgeDays: 41},
  {rank: 'CW2', initials: 'MDS', nvgAgeDays: 56, uploadAgeDays: 19},
  {rank: '1LT', initials: 'LP', nvgAgeDays: 48},
  {rank: 'CW3', initials: 'DHN', nvgAgeDays: 43, airframeNames: ['CH-47F']},
  {rank: 'CW4', initials: 'RB', nvgAgeDays: 34},
  {rank: 'CW2', initials: 'EGC', nvgAgeDays: 31, uploadAgeDays: 3},
  {rank: 'CPT', initials: 'SJO', nvgAgeDays: 25},
  {rank: 'CW2', initials: 'KAV', nvgAgeDays: 22, airframeNames: ['UH-72A']},
  {rank: 'WO1', initials: 'BF', nvgAgeDays: 18, uploadAgeDays: 9},
  {rank: 'CW3', initials: 'NRL', nvgAgeDays: 15, airframeNames: ['CH-47F']},
  {rank: 'CW2', initials: 'CY', nvgAgeDays: 12, uploadAgeDays: 1},
  {rank: '1LT', initials: 'HMZ', nvgAgeDays: 9},
  {
    rank: 'CW5',
    initials: 'GT',
    nvgAgeDays: 7,
    airframeNames: ['UH-60M', 'UH-72A'],
  },
  {rank: 'CW2', initials: 'PQE', nvgAgeDays: 5, uploadAgeDays: 2},
  {rank: 'CW3', initials: 'IW', nvgAgeDays: 4, airframeNames: ['CH-47F']},
  {rank: 'CW2', initials: 'ODR', nvgAgeDays: 3},
  {rank: 'WO1', initials: 'VS', nvgAgeDays: 2},
  {rank: '2LT', initials: 'FJ', nvgAgeDays: 0, airframeNames: []},
  {rank: 'CW2', initials: 'UXA', nvgAgeDays: 0, isSharing: false},
  {rank: 'WO1', initials: 'ZC', nvgAgeDays: 0, isSharing: false},
  {rank: 'CW3', initials: 'YBM', nvgAgeDays: 0, isSharing: false},
];

/** Returns the snapshot that a device holding `logbook` uploads on the morning of `date`. */
export function buildSampleSnapshot(
  {
    profile,
    airframes = [],
    rules = [],
    deadlines = [],
    flights = [],
  }: LogbookSeed & {profile: Profile},
  date: CalendarDate,
): StatusSnapshot {
  const airframeNames = new Map(airframes.map(({id, name}) => [id, name]));
  const items = computeReadinessItems(
    {rules, deadlines, flights, airframeNames},
    {today: date, periodStartMonth: profile.periodStartMonth},
  );
  const uploadTime = toLocalDate(date);
  uploadTime.setHours(UPLOAD_HOUR);
  return {
    ...buildSnapshotContent(profile, items),
    computedAt: uploadTime.toISOString(),
  };
}

function buildRules(airframes: Airframe[], today: CalendarDate): MinimumRule[] {
  const {editIds, updatedAt} = buildRule();
  return airframes
    .flatMap(({id}, index) =>
      buildStarterRules({
        airframeId: id,
        flightActivityCategory: 1,
        isFirstAirframe: index === 0,
        today,
      }),
    )
    .filter(({isEnabled}) => isEnabled)
    .map(({rule}) => ({...rule, editIds, updatedAt, deleted: false}));
}

function buildWeeklyFlights(
  airframeId: string,
  lastDate: CalendarDate,
  durationTenths: Partial<Flight['durationTenths']>,
): Flight[] {
  return Array.from({length: FLIGHT_WEEK_COUNT}, (_, weekIndex) =>
    buildFlight({
      airframeId,
      date: addCalendarDays(lastDate, -7 * weekIndex),
      durationTenths,
    }),
  );
}

function buildMemberSnapshot(
  {
    rank,
    initials,
    nvgAgeDays,
    uploadAgeDays = 0,
    airframeNames = ['UH-60M'],
  }: MemberPlan,
  index: number,
  today: CalendarDate,
): StatusSnapshot {
  const uploadDate = addCalendarDays(today, -uploadAgeDays);
  const airframes = airframeNames.map(name => buildAirframe({name}));
  // The period has two or three months left, so NVG currency alone decides the color.
  const periodStart = addCalendarMonths(today, -2 - (index % 2));
  const periodStartMonth = toLocalDate(periodStart).getMonth() + 1;
  const physicalDueDate = addCalendarDays(today, 120 + 11 * index);
  return buildSampleSnapshot(
    {
      profile: buildProfile({rank, initials, periodStartMonth}),
      airframes,
      rules: buildRules(airframes, uploadDate),
      deadlines:
        airframes.length > 0 ? [buildDeadline({dueDate: physicalDueDate})] : [],
      flights: airframes.flatMap(({id}) => [
        ...buildWeeklyFlights(id, addCalendarDays(uploadDate, -(index % 5)), {
          day: 14 + index,
          hood: 3,
        }),
        ...buildWeeklyFlights(id, addCalendarDays(today, -nvgAgeDays), {
          nvg: 12,
        }),
      ]),
    },
    uploadDate,
  );
}

/** Returns the sample unit's members other than the test logins. */
export function buildSampleMembers(today: CalendarDate) {
  return MEMBER_PLANS.map((plan, index) => ({
    snapshot: buildMemberSnapshot(plan, index, today),
    isSharing: plan.isSharing ?? true,
  }));
}
