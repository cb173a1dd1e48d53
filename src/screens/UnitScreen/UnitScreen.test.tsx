import {act, fireEvent, screen} from '@testing-library/react-native';
import axios from 'axios';
import {buildNvgLogbook} from '../../../dev/testing/buildBoard';
import {buildDeadline, buildProfile} from '../../../dev/testing/builders';
import {flushUpdates, renderApp} from '../../../dev/testing/renderApp';
import {
  renderSignedInApp,
  TEST_ACCOUNT,
} from '../../../dev/testing/renderSignedInApp';
import {renderUnitApp} from '../../../dev/testing/renderUnitApp';
import {
  enterText,
  pressLabels,
  pressText,
} from '../../../dev/testing/screenActions';

it('offers sign-in while signed out', async () => {
  await renderApp({profile: buildProfile()});

  await pressLabels('Unit', 'Sign in');

  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
});

it('reports the signed-out session of a logbook that has an account', async () => {
  await renderApp({
    profile: buildProfile(),
    documents: {account: TEST_ACCOUNT},
  });

  await pressLabels('Unit');

  expect(screen.getByText('You are signed out')).toBeOnTheScreen();
});

it('shows codeNotFound until the code is edited', async () => {
  const {deviceStore} = await renderSignedInApp();
  axios.defaults.adapter = jest.fn().mockRejectedValue({
    isAxiosError: true,
    response: {
      status: 404,
      data: {code: 'codeNotFound', message: 'code matches no unit'},
    },
  });
  act(() => deviceStore.setState({isAirplaneMode: false}));
  await pressLabels('Unit');
  await enterText('Join code', 'K7M4QX');

  await pressLabels('Join unit');

  expect(screen.getByText('Code not found')).toBeOnTheScreen();
  await enterText('Join code', 'K7M4QY');
  expect(screen.queryByText('Code not found')).toBeNull();
});

it('previews the shared items and omits a private deadline', async () => {
  await renderUnitApp({
    role: 'member',
    ...buildNvgLogbook('2026-11-29'),
    deadlines: [
      buildDeadline(),
      buildDeadline({name: 'Waiver', isPrivate: true}),
    ],
  });

  await pressLabels('Unit');

  expect(
    screen.getByText('Due 28 Jan 2027 Rule: 1.0 h in 60 days 1.0 h flown'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Flight physical')).toBeOnTheScreen();
  expect(screen.queryByText('Waiver')).toBeNull();
});

it('allows disabling but not enabling sharing while offline', async () => {
  await renderUnitApp({role: 'member', shareStatus: true});
  await pressLabels('Unit');

  await pressText('Share my status');
  await pressText('Share my status');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(
    screen.getByText('Your status leaves the board at the next sync.'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
});

it('requires the owner to transfer or disband before leaving', async () => {
  await renderUnitApp({role: 'commander'});
  await pressLabels('Unit');

  await pressText('Leave unit');

  expect(
    screen.getByText(/^To leave, first hand the unit over/),
  ).toBeOnTheScreen();
});

it('keeps the dialog mounted until it has closed after leaving', async () => {
  const {deviceStore} = await renderUnitApp({role: 'member'});
  axios.defaults.adapter = jest.fn().mockResolvedValue({status: 204, data: ''});
  act(() => deviceStore.setState({isAirplaneMode: false}));
  await pressLabels('Unit');
  await pressText('Leave unit');

  fireEvent.press(screen.getByLabelText('Leave'));
  await screen.findByText('Join unit');

  expect(screen.getByText('Leave B Company?')).toBeOnTheScreen();
  await flushUpdates();
  expect(screen.queryByText('Leave B Company?')).toBeNull();
});
