import {screen} from '@testing-library/react-native';
import {
  buildAirframe,
  buildFlight,
  buildOpeningTotal,
  buildPeriodRule,
  buildProfile,
} from '../../../dev/testing/builders';
import {pressByRole} from '../../../dev/testing/pressByRole';
import {renderApp} from '../../../dev/testing/renderApp';

const SEED = {
  profile: buildProfile(),
  airframes: [buildAirframe()],
  openingTotals: [buildOpeningTotal()],
  rules: [
    buildPeriodRule({
      effectiveDate: '2026-01-01',
      periodOverrides: [
        {periodStart: '2026-02-01', requiredAmount: 100, note: 'Grounded'},
      ],
    }),
  ],
  flights: [
    buildFlight({durationTenths: {day: 20}, remarks: 'Dust landings'}),
    buildFlight({date: '2026-12-01', durationTenths: {nvg: 15}}),
    buildFlight({date: '2026-07-01', durationTenths: {day: 40}}),
  ],
};

async function openReports(seed = SEED, options = {}) {
  const device = await renderApp(seed, options);
  await pressByRole('Reports', 'tab');
  return device;
}

it('shows the empty state, with no export, for an empty logbook', async () => {
  await openReports({profile: buildProfile()});

  expect(screen.getByText('Nothing to report yet')).toBeTruthy();
  expect(screen.queryByRole('button', {name: 'Export'})).toBeNull();
});

it('starts with the current period and labels each chart', async () => {
  await openReports();

  expect(screen.getByLabelText('Total: 3.5 hours')).toBeTruthy();
  expect(
    screen.getByLabelText('Dec 2026: 1.5 hours, NVG: 1.5 hours'),
  ).toBeTruthy();
});

it('offers all dates when the selection has no flights', async () => {
  await openReports({...SEED, flights: SEED.flights.slice(-1)});

  await pressByRole('Show all flights');

  expect(screen.getByLabelText('Total: 4.0 hours')).toBeTruthy();
});

it('shows one career total on the screen, in the PDF and in the CSV', async () => {
  const {files} = await openReports();
  await pressByRole(/^Dates/);
  await pressByRole('All dates', 'radio');
  expect(screen.getByText('1,007.5')).toBeTruthy();

  await pressByRole('Export');
  await pressByRole('Export PDF');
  await pressByRole('Export CSV');

  const [pdf, csv] = files.sharedFiles;
  expect(pdf.content).toContain('Career total</td><td class="numeric">1,007.5');
  expect(csv.content).toContain('Career total,1007.5');
});

it('shows the shortfall and the override of a past period', async () => {
  await openReports();
  await pressByRole('Semiannual', 'radio');
  await pressByRole(/^Period/);
  await pressByRole(/Last period/, 'radio');

  expect(screen.getByText('Missed')).toBeTruthy();
  expect(
    screen.getByText('6.0 h short · Changed from 48.0 h: Grounded'),
  ).toBeTruthy();
});

it.each(['Export PDF', 'Export CSV'])(
  '%s includes remarks only when the switch is on',
  async buttonName => {
    const {files} = await openReports();
    await pressByRole('Export');

    await pressByRole(buttonName);
    await pressByRole(/Include remarks/, 'switch');
    await pressByRole(buttonName);

    expect(
      files.sharedFiles.map(file => file.content.includes('Dust landings')),
    ).toEqual([false, true]);
  },
);

it('exports the CSV but not the PDF while the app is locked', async () => {
  const {files} = await openReports(SEED, {deviceState: {isUnlocked: false}});
  await pressByRole('Export');

  await pressByRole('Export CSV');
  await pressByRole('Export PDF');

  expect(files.sharedFiles.map(file => file.fileName)).toEqual([
    'Bladetime-Summary-Aug-2026-to-Jan-2027.csv',
  ]);
  expect(screen.queryByRole('button', {name: 'Export PDF'})).toBeNull();
});
