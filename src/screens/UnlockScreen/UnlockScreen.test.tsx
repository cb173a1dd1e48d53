import {screen} from '@testing-library/react-native';
import {buildProfile} from '../../../dev/testing/builders';
import {renderApp} from '../../../dev/testing/renderApp';
import {openSetting, pressButtons} from '../../../dev/testing/screenActions';

async function openUnlock(storeResponse) {
  await renderApp(
    {profile: buildProfile()},
    {deviceState: {isUnlocked: false, storeResponse}},
  );
  await openSetting('Import');
}

it.each([
  ['Buy Bladetime', 'Bladetime is unlocked. Thank you.'],
  ['Restore purchase', 'Your purchase is restored.'],
])('closes after %s succeeds', async (buttonName, expectedText) => {
  await openUnlock('success');

  await pressButtons(buttonName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('Unlock Bladetime')).toBeNull();
});

it.each([
  ['Buy Bladetime', 'declined', /^Purchase canceled/],
  ['Buy Bladetime', 'failure', /^The store could not finish/],
  ['Restore purchase', 'declined', /^Nothing to restore/],
  ['Restore purchase', 'failure', /^The store could not finish/],
])(
  'allows a retry of %s when storeResponse is %s',
  async (buttonName, storeResponse, expectedText) => {
    await openUnlock(storeResponse);

    await pressButtons(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: buttonName})).toBeEnabled();
  },
);

it('opens before setup when isUnlocked rejects', async () => {
  const {services} = await renderApp();
  jest
    .spyOn(services.entitlements, 'isUnlocked')
    .mockRejectedValue(new Error('Store unavailable'));

  await pressButtons('Sign in / create account');

  expect(screen.getByText('Unlock Bladetime')).toBeOnTheScreen();
});
