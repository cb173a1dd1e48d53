import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildAirframe,
  buildFlight,
  buildProfile,
} from '../../../dev/testing/builders';
import {flushUpdates, renderApp} from '../../../dev/testing/renderApp';
import {
  enterText,
  pressButtons,
  pressControl,
  pressLabels,
  readStoredFlights,
} from '../../../dev/testing/screenActions';

async function openFlightList() {
  const device = await renderApp({
    profile: buildProfile(),
    airframes: [buildAirframe(), buildAirframe({name: 'UH-72A'})],
    flights: [
      buildFlight({
        date: '2027-01-07',
        durationTenths: {day: 23},
        tags: ['Hoist'],
      }),
      buildFlight({date: '2027-01-04', durationTenths: {simulator: 20}}),
      buildFlight({date: '2026-12-18', airframeId: 'UH72A'}),
    ],
  });
  await pressLabels('Flights');
  return device;
}

function listSubtotals() {
  return screen
    .queryAllByText(/^\d+ entr/)
    .map(element => element.props.children.join('').replace(/\s/g, ' '));
}

async function requestDeletion() {
  fireEvent(screen.getByLabelText(/^7 Jan 2027/), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  await flushUpdates();
}

it('shows a subtotal for each month', async () => {
  await openFlightList();

  expect(listSubtotals()).toEqual([
    '2 entries · 2.3 h · 2.0 sim',
    '1 entry · 1.0 h',
  ]);
});

it('subtotals only the flights that match the search', async () => {
  await openFlightList();

  await enterText('Search flights', 'hoist');

  expect(listSubtotals()).toEqual(['1 entry · 2.3 h']);
});

it('filters by airframe', async () => {
  await openFlightList();

  await pressLabels('Airframe: All airframes');
  await pressControl('radio', 'UH-72A');

  expect(listSubtotals()).toEqual(['1 entry · 1.0 h']);
});

it('clears the search from the no-results state', async () => {
  await openFlightList();
  await enterText('Search flights', 'chinook');

  await pressLabels('Show all flights');

  expect(listSubtotals()).toHaveLength(2);
});

it('deletes through the accessibility action after a confirmation', async () => {
  await openFlightList();
  await requestDeletion();

  await pressLabels('Delete flight');
  await flushUpdates();

  expect(listSubtotals()).toEqual(['1 entry · 2.0 sim', '1 entry · 1.0 h']);
});

it('keeps the flight when the deletion is cancelled', async () => {
  const device = await openFlightList();
  await requestDeletion();

  await pressLabels('Cancel');

  expect(await readStoredFlights(device)).toHaveLength(3);
});

it('removes a criterion that Reports passed', async () => {
  await openFlightList();
  await pressLabels('Reports');
  await pressButtons(/^Hoist/);
  expect(listSubtotals()).toEqual(['1 entry · 2.3 h']);

  await pressLabels('Remove filter: Hoist');

  expect(listSubtotals()).toHaveLength(2);
});
