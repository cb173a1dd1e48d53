import {screen} from '@testing-library/react-native';
import {
  buildAirframe,
  buildFlight,
  buildOpeningTotal,
  buildPeriodRule,
  buildProfile,
  buildRule,
} from '../../../dev/testing/builders';
import {renderApp} from '../../../dev/testing/renderApp';
import {
  enterText,
  openSetting,
  pressButtons,
  pressControl,
  readStoredState,
} from '../../../dev/testing/screenActions';

const COMBAT_ERROR = 'Combat cannot be more than the total.';
const SEED = {profile: buildProfile(), airframes: [buildAirframe()]};

async function openEditor(seed = {}) {
  const device = await renderApp({...SEED, ...seed});
  await openSetting('Opening totals');
  await pressButtons(/UH-60M/);
  return device;
}

const readTotals = async device =>
  (await readStoredState(device)).openingTotals;

it('does not add hood to day again when a total is saved twice', async () => {
  const device = await openEditor();
  await enterText('Day', '800');
  await enterText('Hood', '70');
  await pressButtons('Save opening total', /UH-60M/, 'Save opening total');
  expect(await readTotals(device)).toMatchObject([
    {id: 'UH60M', asOfDate: '2026-07-31', durationTenths: {day: 8700}},
  ]);
});

it('keeps hood as an overlay when the switch is off', async () => {
  await openEditor();
  await enterText('Day', '800');
  await enterText('Hood', '70');
  await pressControl('switch', /Add hood and weather/);
  expect(screen.getByText('800.0')).toBeOnTheScreen();
});

it('rejects combat over the total until another category raises it', async () => {
  await openEditor();
  await enterText('Day', '100');
  await enterText('Combat', '150');
  await pressButtons('Save opening total');
  expect(screen.getByText(COMBAT_ERROR)).toBeOnTheScreen();
  await enterText('NVG', '50');
  expect(screen.queryByText(COMBAT_ERROR)).toBeNull();
});

it('counts the logged flights that the date covers', async () => {
  const flights = ['2026-07-31', '2026-08-01'].map(date => buildFlight({date}));
  await openEditor({flights});
  expect(screen.getByText(/^1 logged flight is on or/)).toBeOnTheScreen();
});

it('deletes the total of a deleted airframe', async () => {
  const device = await openEditor({
    airframes: [buildAirframe({deleted: true})],
    openingTotals: [buildOpeningTotal()],
  });
  await pressButtons('Delete', 'Delete opening total');
  expect(await readTotals(device)).toEqual([]);
});

it('gives no credit toward currency or a period', async () => {
  await renderApp({
    ...SEED,
    rules: [buildRule(), buildPeriodRule()],
    openingTotals: [
      buildOpeningTotal({asOfDate: '2027-01-07', durationTenths: {nvg: 5000}}),
    ],
  });
  expect(screen.getByLabelText(/^NVG, .*Not current/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/, 0\.0 of 48\.0\sh/)).toBeOnTheScreen();
});

it('shows a toast after a save', async () => {
  await openEditor();
  await enterText('Day', '800');
  await pressButtons('Save opening total');
  expect(await screen.findByText('Opening total saved')).toBeOnTheScreen();
});
