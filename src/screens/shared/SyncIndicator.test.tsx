import {screen} from '@testing-library/react-native';
import {buildFlight, buildProfile} from '../../../dev/testing/builders';
import {renderApp} from '../../../dev/testing/renderApp';
import {renderSignedInApp} from '../../../dev/testing/renderSignedInApp';
import {pressLabels, pressText} from '../../../dev/testing/screenActions';

it('shows the pending count, and the last sync in its sheet', async () => {
  await renderSignedInApp([
    {type: 'flight', stored: {record: buildFlight(), syncState: 'pending'}},
  ]);
  expect(screen.getByText('1 pending')).toBeOnTheScreen();

  await pressLabels('Sync status: 1 change pending');

  expect(screen.getByText('Last sync: Yesterday 18:30')).toBeOnTheScreen();
});

it('opens a rejected flight in the editor', async () => {
  const record = buildFlight({remarks: 'Needs correcting'});
  await renderSignedInApp([
    {
      type: 'flight',
      stored: {record, syncState: 'rejected', rejectionMessage: ''},
    },
  ]);
  await pressLabels('Sync status: Needs attention');

  await pressText('UH-60M on 7 Jan 2027');

  expect(screen.getByDisplayValue('Needs correcting')).toBeOnTheScreen();
});

it('opens the Unlock screen in place of sign-in while locked', async () => {
  await renderApp(
    {profile: buildProfile()},
    {deviceState: {isUnlocked: false}},
  );

  await pressLabels(
    'Sync status: On this phone only',
    'Sign in / create account',
  );

  expect(screen.getByLabelText(/^Restore purchase/)).toBeOnTheScreen();
});
