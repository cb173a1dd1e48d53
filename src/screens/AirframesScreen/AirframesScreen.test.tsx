import {screen} from '@testing-library/react-native';
import {
  buildAirframe,
  buildFlight,
  buildOpeningTotal,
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

async function openAirframes() {
  const device = await renderApp({
    profile: buildProfile(),
    airframes: [buildAirframe(), buildAirframe({name: 'UH-72A'})],
    flights: [buildFlight()],
    rules: [buildRule()],
  });
  await openSetting('Airframes');
  return device;
}

it('shows career hours that include the opening total', async () => {
  await renderApp({
    profile: buildProfile(),
    airframes: [buildAirframe(), buildAirframe({name: 'UH-72A'})],
    flights: [buildFlight()],
    openingTotals: [buildOpeningTotal()],
  });

  await openSetting('Airframes');

  expect(screen.getByRole('button', {name: /^UH-60M/})).toHaveTextContent(
    /1,001\.0/,
  );
  expect(screen.getByRole('button', {name: /^UH-72A/})).toHaveTextContent(
    /minimums0\.0/,
  );
});

it('adds an airframe with its starter rules and goes back', async () => {
  await openAirframes();
  await pressButtons('Add airframe');
  await pressControl('checkbox', 'AH-64E');

  await pressButtons('Continue', 'Confirm 2 minimums');

  expect(screen.getByText('No flights · 2 minimums')).toBeOnTheScreen();
});

it('rejects adding a name that the logbook has', async () => {
  await openAirframes();
  await pressButtons('Add airframe');
  await enterText('Airframe name', 'uh 60m');

  await pressButtons('Continue');

  expect(
    screen.getByText('UH-60M is already in your logbook.'),
  ).toBeOnTheScreen();
});

it('rejects renaming to separators only', async () => {
  await openAirframes();
  await pressButtons('UH-60M');
  await enterText('Name', ' - ');

  await pressButtons('Rename');

  expect(
    screen.getByText(/^Enter a name of up to 20 characters/),
  ).toBeOnTheScreen();
});

it('merges into an existing airframe after confirmation', async () => {
  const device = await openAirframes();
  await pressButtons('UH-60M');
  await enterText('Name', 'uh72a');

  await pressButtons('Rename', 'Merge');

  expect(await readStoredState(device)).toMatchObject({
    airframes: [{id: 'UH72A'}],
    flights: [{airframeId: 'UH72A'}],
  });
});

it('deletes an airframe after confirmation and keeps its flight', async () => {
  const device = await openAirframes();

  await pressButtons('UH-60M', 'Delete', 'Delete airframe');

  expect(await readStoredState(device)).toMatchObject({
    airframes: [{id: 'UH72A'}],
    flights: [{airframeId: 'UH60M'}],
  });
});
