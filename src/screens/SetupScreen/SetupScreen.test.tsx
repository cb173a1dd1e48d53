import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../dev/testing/renderApp';
import {
  enterText,
  pressButtons,
  pressControl,
  readStoredState,
} from '../../../dev/testing/screenActions';

async function openAirframesStep(role = 'Aviator') {
  const device = await renderApp();
  await pressButtons('Use offline');
  await enterText('Initials', 'jrt');
  await pressControl('radio', role);
  await pressControl('radio', 'August');
  await pressButtons('Continue');
  return device;
}

async function openStarterRulesStep() {
  const device = await openAirframesStep();
  await enterText('Airframe name', 'uh60m');
  await pressButtons('Continue');
  return device;
}

it('requires a period start month', async () => {
  await renderApp();
  await pressButtons('Use offline');
  await enterText('Initials', 'JRT');

  await pressButtons('Continue');

  expect(
    screen.getByText('Choose the month your period starts.'),
  ).toBeOnTheScreen();
});

it('shows both periods of the chosen month', async () => {
  await renderApp();
  await pressButtons('Use offline');

  await pressControl('radio', 'August');

  expect(screen.getByText('1 Aug to 31 Jan')).toBeOnTheScreen();
  expect(screen.getByText('1 Feb to 31 Jul')).toBeOnTheScreen();
});

it('requires an airframe of an aviator', async () => {
  await openAirframesStep();

  await pressButtons('Continue');

  expect(
    screen.getByText('Choose or type at least one airframe.'),
  ).toBeOnTheScreen();
});

it('lets a commander skip airframes', async () => {
  const device = await openAirframesStep('Commander');

  await pressButtons('Skip for now');

  expect(await readStoredState(device)).toMatchObject({
    profile: {role: 'commander'},
    airframes: [],
  });
});

it('stores nothing before confirmation', async () => {
  const device = await openStarterRulesStep();

  expect(await readStoredState(device)).toMatchObject({
    profile: null,
    airframes: [],
    rules: [],
  });
});

it('stores the starter rules as the user changed them', async () => {
  const device = await openStarterRulesStep();
  await pressControl('radio', 'FAC 2');
  await pressControl('switch', 'NVG in one flight');
  await pressControl('switch', 'Instrument');
  await pressButtons(/^Edit Aircraft/);
  await enterText('Window in days', '45');

  await pressButtons('Done', 'Confirm 4 minimums');

  expect((await readStoredState(device)).rules).toMatchObject([
    {id: 'UH60M:aircraft', windowDays: 45},
    {id: 'UH60M:nvg', measurementUnit: 'events', minEventTenths: 10},
    {id: 'UH60M:semiannualHours', requiredAmount: 300},
    {id: 'UH60M:semiannualNight'},
  ]);
});

it('stores the profile and airframe without rules after Skip for now', async () => {
  const device = await openStarterRulesStep();

  await pressButtons('Skip for now');

  expect(await readStoredState(device)).toMatchObject({
    profile: {initials: 'JRT', rank: null, periodStartMonth: 8},
    airframes: [{name: 'UH-60M'}],
    rules: [],
  });
});

it('keeps the input of every step after going back', async () => {
  await openStarterRulesStep();
  await pressControl('radio', 'FAC 3');

  await pressButtons('Back', 'Back', 'Continue', 'Continue');

  expect(screen.getByText('Confirm 1 minimum')).toBeOnTheScreen();
});

it('stays on the last step when the write fails', async () => {
  const device = await openStarterRulesStep();
  device.deviceStore.setState({isStorageFull: true});

  await pressButtons('Confirm 5 minimums');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('Confirm 5 minimums')).toBeOnTheScreen();
});
