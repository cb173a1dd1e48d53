import {computeSemiannualReport, computeSummaryReport} from '@bladetime/core';
import {buildSampleLogbook} from '../../../dev/sample/buildSampleLogbook';
import {buildFlight} from '../../../dev/testing/builders';
import {previewLines} from '../../../dev/testing/importFile';
import {formatReportCsv, renderReportHtml} from './reportFiles';

const today = '2027-01-08';
const records = {
  ...buildSampleLogbook(today),
  openingTotals: [],
  airframeNames: new Map(),
};
const options = {...records, today, includesRemarks: true};
const semiannualReport = computeSemiannualReport(
  records,
  {start: '2026-08-01', end: '2027-01-31'},
  {today, periodStartMonth: 8},
);

it.each([
  ['summary', computeSummaryReport(records, {}), 300],
  ['semiannual', semiannualReport, 20],
])(
  'writes a %s CSV whose flights import with no error',
  (_kind, report, flightCount) => {
    const {flights, errors} = previewLines([formatReportCsv(report, options)]);

    expect(flights).toHaveLength(flightCount);
    expect(errors).toEqual([]);
  },
);

it.each([
  ['CSV', formatReportCsv],
  ['PDF', renderReportHtml],
])('names the official record in the %s', (_format, formatReport) => {
  expect(formatReport(semiannualReport, options)).toContain(
    'The DA Form 759 is the official one.',
  );
});

it('prints one page with a notice for a report with no flights', () => {
  const report = computeSummaryReport(records, {airframeId: 'CH47F'});

  const html = renderReportHtml(report, options);

  expect(html).toContain('No flights were logged for this report.');
  expect(html).toContain('Page 1 of 1');
});

it('prints the condition of a simulator session in the flight log', () => {
  const flight = buildFlight({
    durationTenths: {simulator: 20},
    simulatorCondition: 'nvg',
  });
  const report = computeSummaryReport({...records, flights: [flight]}, {});

  expect(renderReportHtml(report, options)).toContain('Simulator: NVG');
});
