import {fireEvent, screen} from '@testing-library/react-native';
import {enterText, pressLabels} from '../../../dev/testing/flightScreenActions';
import {renderApp} from '../../../dev/testing/renderApp';

async function openSignIn(options) {
  await renderApp({}, options);
  await pressLabels('Sign in / create account');
}

it('shows an error beside each invalid field, a missing server included', async () => {
  await openSignIn();

  await pressLabels('Sign in');

  expect(screen.getByText(/^Enter an e-mail address/)).toBeTruthy();
  expect(screen.getByText('Enter your password.')).toBeTruthy();
  expect(
    screen.getByText('Enter an address that starts with https://.'),
  ).toBeTruthy();
});

it('requires 10 characters for a new password', async () => {
  await openSignIn();
  fireEvent.press(screen.getByText('Create account'));

  await enterText('Password', '123456789');
  await pressLabels('Create account');

  expect(screen.getByText('Use at least 10 characters.')).toBeTruthy();
});

it('reports being offline inline and keeps the values', async () => {
  await openSignIn({
    serverUrl: 'https://sync.test',
    deviceState: {isAirplaneMode: true},
  });

  await enterText('E-mail', 'jrt@example.com');
  await enterText('Password', 'correct-password');
  await pressLabels('Sign in');

  expect(screen.getByText(/^You are offline/)).toBeTruthy();
  expect(screen.getByDisplayValue('jrt@example.com')).toBeTruthy();
});
