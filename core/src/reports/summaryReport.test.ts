import {buildFlight, buildOpeningTotal} from '../../../dev/testing/builders';
import {computeSummaryReport} from './computeReport';

function computeReport(flights, filter = {}, openingTotals = []) {
  return computeSummaryReport({flights, openingTotals}, filter);
}

function listDayTenths(groups) {
  return groups.map(group => [group.key, group.durationTenths.day]);
}

describe('totals', () => {
  it('includes both bounds of dateRange and only the filtered airframe', () => {
    const flights = [
      buildFlight({date: '2026-09-01'}),
      buildFlight({date: '2026-08-31'}),
      buildFlight({date: '2026-08-15', airframeId: 'UH72A'}),
      buildFlight({date: '2026-08-01'}),
      buildFlight({date: '2026-07-31'}),
    ];

    const report = computeReport(flights, {
      dateRange: {start: '2026-08-01', end: '2026-08-31'},
      airframeId: 'UH60M',
    });

    expect(report.flights.map(flight => flight.date)).toEqual([
      '2026-08-01',
      '2026-08-31',
    ]);
    expect(report.totals.durationTenths.day).toBe(20);
  });

  it('orders airframes by hours, largest first', () => {
    const report = computeReport([
      buildFlight(),
      buildFlight({airframeId: 'UH72A', durationTenths: {day: 25}}),
    ]);

    expect(listDayTenths(report.byAirframe)).toEqual([
      ['UH72A', 25],
      ['UH60M', 10],
    ]);
  });

  it('counts a flight once under each tag, ignoring case', () => {
    const report = computeReport([
      buildFlight({date: '2027-01-02', tags: ['hoist', 'HOIST', 'Gunnery']}),
      buildFlight({date: '2027-01-01', tags: ['Hoist']}),
    ]);

    expect(listDayTenths(report.byTag)).toEqual([
      ['Hoist', 20],
      ['Gunnery', 10],
    ]);
  });

  it('groups duty positions ignoring case, and blank ones together', () => {
    const report = computeReport(
      ['PC', 'pc', ''].map(dutyPosition => buildFlight({dutyPosition})),
    );

    expect(listDayTenths(report.byDutyPosition)).toEqual([
      ['PC', 20],
      ['', 10],
    ]);
  });
});

describe('timeline', () => {
  it('includes empty months and clamps the first and last to dateRange', () => {
    const {timeline} = computeReport([buildFlight({date: '2026-12-05'})], {
      dateRange: {start: '2026-11-20', end: '2027-01-08'},
    });

    expect(timeline.intervals).toMatchObject([
      {dateRange: {start: '2026-11-20', end: '2026-11-30'}, flightCount: 0},
      {dateRange: {start: '2026-12-01', end: '2026-12-31'}, flightCount: 1},
      {dateRange: {start: '2027-01-01', end: '2027-01-08'}, flightCount: 0},
    ]);
  });

  it.each([
    ['2027-01-01', 'month', 1],
    ['2025-02-01', 'month', 24],
    ['2025-01-31', 'year', 3],
    ['1997-01-08', 'year', 31],
  ])('charts flights since %s by %s', (date, unit, intervalCount) => {
    const {timeline} = computeReport([buildFlight(), buildFlight({date})]);

    expect(timeline.unit).toBe(unit);
    expect(timeline.intervals).toHaveLength(intervalCount);
  });
});

describe('career', () => {
  const flights = [
    buildFlight({date: '2025-08-01'}),
    buildFlight({date: '2025-07-31'}),
  ];
  const openingTotals = [
    buildOpeningTotal({asOfDate: '2025-07-31', durationTenths: {day: 5000}}),
    buildOpeningTotal({airframeId: 'UH72A', durationTenths: {day: 800}}),
  ];

  it('adds only the flights after asOfDate to the opening totals', () => {
    expect(computeReport(flights, {}, openingTotals).career).toMatchObject({
      addedDuration: {day: 10},
      coveredTenths: 10,
      careerDuration: {day: 5810},
    });
  });

  it('applies the airframe filter to opening totals', () => {
    const {career} = computeReport(
      flights,
      {airframeId: 'UH72A'},
      openingTotals,
    );

    expect(career.careerDuration.day).toBe(800);
  });

  it('is null for a report with a dateRange', () => {
    const dateRange = {start: '2025-01-01', end: '2025-12-31'};

    expect(
      computeReport(flights, {dateRange}, openingTotals).career,
    ).toBeNull();
  });
});
