import {screen} from '@testing-library/react-native';
import {
  buildAirframe,
  buildFlight,
  buildNvgFlight,
  buildOpeningTotal,
  buildPeriodRule,
  buildProfile,
} from '../../../dev/testing/builders';
import {flushUpdates, renderApp} from '../../../dev/testing/renderApp';
import {
  openTab,
  pressButtons,
  pressControl,
} from '../../../dev/testing/screenActions';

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
    buildNvgFlight('2026-12-01', 15),
    buildFlight({date: '2026-07-01', durationTenths: {day: 40}}),
  ],
};

async function openReports(seed = SEED, options = {}) {
  const device = await renderApp(seed, options);
  await openTab('Reports');
  return device;
}

it('shows the empty state, with no export, for an empty logbook', async () => {
  await openReports({profile: buildProfile()});

  expect(screen.getByText('Nothing to report yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Export'})).toBeNull();
});

it('starts with the current period and labels each chart', async () => {
  await openReports();

  expect(screen.getByLabelText('Total: 3.5 hours')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Dec 2026: 1.5 hours, NVG: 1.5 hours'),
  ).toBeOnTheScreen();
});

it('offers all dates when the selection has no flights', async () => {
  await openReports({...SEED, flights: SEED.flights.slice(-1)});

  await pressButtons('Show all flights');

  expect(screen.getByLabelText('Total: 4.0 hours')).toBeOnTheScreen();
});

it('shows one career total on the screen, in the PDF and in the CSV', async () => {
  const {files} = await openReports();
  await pressButtons(/^Dates/);
  await pressControl('radio', 'All dates');
  expect(screen.getByText('1,007.5')).toBeOnTheScreen();

  await pressButtons('Export', 'Export PDF', 'Export CSV');

  const [pdf, csv] = files.sharedFiles;
  expect(pdf.content).toContain('Career total</td><td class="numeric">1,007.5');
  expect(csv.content).toContain('Career total,1007.5');
});

it('states the logged hours that an opening total already includes', async () => {
  const openingTotals = [buildOpeningTotal({asOfDate: '2026-07-31'})];
  const {files} = await openReports({...SEED, openingTotals});
  await pressButtons(/^Dates/);
  await pressControl('radio', 'All dates');
  const note =
    'Another 4.0 h of logged flights is already in the opening totals.';
  expect(screen.getByText(note)).toBeOnTheScreen();

  await pressButtons('Export', 'Export PDF');

  expect(files.sharedFiles[0].content).toContain(note);
});

it('names the year of each month in the chart of all dates', async () => {
  await openReports({...SEED, flights: [buildFlight({date: '2020-01-01'})]});

  await pressButtons('Show all flights');

  expect(screen.getByText('Jan 2020')).toBeOnTheScreen();
});

it('omits the monthly chart when there is only simulator time', async () => {
  await openReports({
    ...SEED,
    flights: [buildFlight({durationTenths: {simulator: 20}})],
  });

  expect(screen.getByLabelText('Simulator: 2.0 hours')).toBeOnTheScreen();
  expect(screen.queryByText('Hours by month')).toBeNull();
});

it('shows the shortfall and the override of a past period', async () => {
  await openReports();
  await pressControl('radio', 'Semiannual');
  await pressButtons(/^Period/);
  await pressControl('radio', /Last period/);

  expect(screen.getByText('Missed')).toBeOnTheScreen();
  expect(
    screen.getByText('6.0 h short · Changed from 48.0 h: Grounded'),
  ).toBeOnTheScreen();
});

it.each(['Export PDF', 'Export CSV'])(
  '%s includes remarks only when the switch is on',
  async buttonName => {
    const {files} = await openReports();
    await pressButtons('Export');

    await pressButtons(buttonName);
    await pressControl('switch', /Include remarks/);
    await pressButtons(buttonName);

    expect(
      files.sharedFiles.map(file => file.content.includes('Dust landings')),
    ).toEqual([false, true]);
  },
);

it('exports the CSV but not the PDF while the app is locked', async () => {
  const {files} = await openReports(SEED, {deviceState: {isUnlocked: false}});
  await pressButtons('Export');

  await pressButtons('Export CSV', 'Export PDF');
  await flushUpdates();

  expect(files.sharedFiles.map(file => file.fileName)).toEqual([
    'Bladetime-Summary-Aug-2026-to-Jan-2027.csv',
  ]);
  expect(screen.queryByRole('button', {name: 'Export PDF'})).toBeNull();
});

it('opens the Unlock screen for Import while the app is locked', async () => {
  await openReports(
    {profile: buildProfile()},
    {deviceState: {isUnlocked: false}},
  );

  await pressButtons('Import');

  expect(
    screen.getByRole('button', {name: 'Restore purchase'}),
  ).toBeOnTheScreen();
});
