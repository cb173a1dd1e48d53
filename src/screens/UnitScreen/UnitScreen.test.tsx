import {act, fireEvent, screen} from '@testing-library/react-native';
import axios from 'axios';
import {buildNvgLogbook} from '../../../dev/testing/buildBoard';
import {buildDeadline, buildProfile} from '../../../dev/testing/builders';
import {pressLabels} from '../../../dev/testing/flightScreenActions';
import {flushUpdates, renderApp} from '../../../dev/testing/renderApp';
import {renderUnitApp} from '../../../dev/testing/renderUnitApp';

async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await flushUpdates();
}

it('offers sign-in while signed out', async () => {
  await renderApp({profile: buildProfile()});

  await pressLabels('Unit', 'Sign in');

  expect(screen.getByLabelText('E-mail')).toBeTruthy();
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
  ).toBeTruthy();
  expect(screen.getByText('Flight physical')).toBeTruthy();
  expect(screen.queryByText('Waiver')).toBeNull();
});

it('turns sharing off offline, and refuses to turn it on', async () => {
  await renderUnitApp({role: 'member', shareStatus: true});
  await pressLabels('Unit');

  await pressText('Share my status');
  await pressText('Share my status');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(
    screen.getByText('Your status leaves the board at the next sync.'),
  ).toBeTruthy();
  expect(screen.getByText(/^You are offline/)).toBeTruthy();
});

it('directs an owner who leaves to hand over or disband', async () => {
  await renderUnitApp({role: 'commander'});
  await pressLabels('Unit');

  await pressText('Leave unit');

  expect(screen.getByText(/^To leave, first hand the unit over/)).toBeTruthy();
});

it('keeps the dialog mounted until it has closed after leaving', async () => {
  const {deviceStore} = await renderUnitApp({role: 'member'});
  axios.defaults.adapter = jest.fn().mockResolvedValue({status: 204, data: ''});
  act(() => deviceStore.setState({isAirplaneMode: false}));
  await pressLabels('Unit');
  await pressText('Leave unit');

  fireEvent.press(screen.getByLabelText('Leave'));
  await screen.findByText('Join unit');

  expect(screen.getByText('Leave B Company?')).toBeTruthy();
  await flushUpdates();
  expect(screen.queryByText('Leave B Company?')).toBeNull();
});
