import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../dev/testing/renderApp';
import {
  enterText,
  pressLabels,
  pressText,
} from '../../../dev/testing/screenActions';

async function openSignIn(options) {
  await renderApp({}, options);
  await pressLabels('Sign in / create account');
}

it('shows an error beside each invalid field, a missing server included', async () => {
  await openSignIn();

  await pressLabels('Sign in');

  expect(screen.getByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(
    screen.getByText('Enter an address that starts with https://.'),
  ).toBeOnTheScreen();
});

it('requires 10 characters for a new password', async () => {
  await openSignIn();
  await pressText('Create account');

  await enterText('Password', '123456789');
  await pressLabels('Create account');

  expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
});

it('reports being offline inline and keeps the values', async () => {
  await openSignIn({
    serverUrl: 'https://sync.test',
    deviceState: {isAirplaneMode: true},
  });

  await enterText('E-mail', 'jrt@example.com');
  await enterText('Password', 'correct-password');
  await pressLabels('Sign in');

  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('jrt@example.com')).toBeOnTheScreen();
});
