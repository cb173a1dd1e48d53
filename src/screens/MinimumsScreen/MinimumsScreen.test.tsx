import {screen} from '@testing-library/react-native';
import {
  buildAirframe,
  buildNvgFlight,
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

async function openMinimums(rules = [buildRule()]) {
  const device = await renderApp({
    profile: buildProfile(),
    airframes: [buildAirframe(), buildAirframe({name: 'UH-60L'})],
    flights: [buildNvgFlight('2026-10-30', 10)],
    rules,
  });
  await openSetting('Minimums');
  return device;
}

it('adds a rule with every filter', async () => {
  const device = await openMinimums([]);
  await pressButtons(
    'Add minimum',
    'More options',
    'Increase Simulator credit',
  );
  await enterText('Name', 'Night hoist');
  for (const name of ['Annual', 'NVG', 'Events', 'Hoist']) {
    await pressControl('radio', name);
  }
  await pressControl('checkbox', 'PC');
  await pressControl('checkbox', 'UH-60L');

  await pressButtons('Increase Flights required', 'Save minimum');

  expect((await readStoredState(device)).rules).toMatchObject([
    {
      airframeId: 'UH60M',
      name: 'Night hoist',
      kind: 'annual',
      category: 'nvg',
      measurementUnit: 'events',
      requiredAmount: 2,
      tag: 'Hoist',
      dutyPositions: ['PC'],
      similarAirframeIds: ['UH60L'],
      simulatorCreditTenths: 5,
    },
  ]);
});

it('previews the status of the edited rule', async () => {
  await openMinimums();
  await pressButtons(/^NVG, /);

  await enterText('Window in days', '120');

  expect(
    screen.getByText('1.0 h NVG in 120 days. You are current through 27 Feb.'),
  ).toBeOnTheScreen();
});

it('rejects a window of 0 days', async () => {
  const device = await openMinimums();
  await pressButtons(/^NVG, /);
  await enterText('Window in days', '0');

  await pressButtons('Save minimum');

  expect(screen.getByText('Enter a value from 1 to 3650.')).toBeOnTheScreen();
  expect((await readStoredState(device)).rules).toMatchObject([
    {windowDays: 60},
  ]);
});

it('asks before discarding edits', async () => {
  await openMinimums();

  await pressButtons(/^NVG, /, 'Increase Hours required', 'Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('keeps the edits when the write fails', async () => {
  const device = await openMinimums();
  device.deviceStore.setState({isStorageFull: true});

  await pressButtons(/^NVG, /, 'Increase Hours required', 'Save minimum');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours required')).toHaveDisplayValue('1.1');
});

it('deletes a rule after confirmation', async () => {
  const device = await openMinimums();

  await pressButtons(/^NVG, /, 'Delete', 'Delete minimum');

  expect((await readStoredState(device)).rules).toEqual([]);
});

it('adds starter rules to an airframe that has no rule', async () => {
  const device = await openMinimums([]);

  await pressButtons('Choose starter minimums', 'Confirm 5 minimums');

  expect((await readStoredState(device)).rules).toHaveLength(5);
});
