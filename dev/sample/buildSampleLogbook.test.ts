import {computeSummaryReport, getPeriod, getTotalTenths} from '@bladetime/core';
import {buildSampleLogbook} from './buildSampleLogbook';

it.each(['2027-01-08', '2027-03-15', '2027-07-31'])(
  'has aircraft time in every month of the period on %s',
  today => {
    const {profile, flights} = buildSampleLogbook(today);

    const {timeline} = computeSummaryReport(
      {flights, openingTotals: []},
      {dateRange: getPeriod(today, profile.periodStartMonth)},
    );

    const emptyMonths = timeline.intervals.filter(
      ({durationTenths}) => getTotalTenths(durationTenths) === 0,
    );
    expect(emptyMonths).toEqual([]);
  },
);
