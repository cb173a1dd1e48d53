import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildFlight} from '../../../dev/testing/builders';
import {flushUpdates} from '../../../dev/testing/renderApp';
import {renderSignedInApp} from '../../../dev/testing/renderSignedInApp';
import {
  pressLabels,
  pressText,
  readStoredFlights,
} from '../../../dev/testing/screenActions';

function buildConflict(date) {
  const record = buildFlight({
    date,
    mission: 'Training',
    updatedAt: new Date('2027-01-08T08:12').toISOString(),
  });
  const serverRecord = buildFlight({
    id: record.id,
    date,
    mission: 'Service',
    updatedAt: new Date('2027-01-08T09:05').toISOString(),
  });
  return {
    type: 'flight',
    stored: {syncState: 'conflict', record, serverRecord},
  };
}

const conflicts = ['2027-01-07', '2027-01-06'].map(buildConflict);

const readMissions = async device =>
  (await readStoredFlights(device)).map(({mission}) => mission);

it('opens automatically with both versions, and labels the newer', async () => {
  await renderSignedInApp(conflicts);

  expect(
    screen.getByLabelText(
      'Mission. This device: Training. Other device: Service.',
    ),
  ).toBeOnTheScreen();
  expect(screen.root).toHaveTextContent(/Other deviceToday 09:05Newer/);
});

it('resolves only the shown conflict on a double tap', async () => {
  const device = await renderSignedInApp(conflicts);

  fireEvent.press(screen.getByLabelText('Keep the other'));
  await act(() => jest.advanceTimersByTimeAsync(150));
  await pressLabels('Keep the other');

  expect(await readMissions(device)).toEqual(['Service', 'Training']);
});

it('applies one choice to all conflicts', async () => {
  const device = await renderSignedInApp(conflicts);

  await pressText('Same choice for 2 entries');
  await pressLabels('Keep the other');

  expect(await readMissions(device)).toEqual(['Service', 'Service']);
});

it('reopens postponed conflicts from the sync sheet', async () => {
  await renderSignedInApp(conflicts);
  await pressLabels('Decide later', 'Sync status: Needs attention');
  expect(screen.queryByText('Which version is right?')).toBeNull();

  await pressText('2 entries changed on two devices');
  await flushUpdates();

  expect(screen.getByText('Which version is right?')).toBeOnTheScreen();
});
