import {screen} from '@testing-library/react-native';
import {buildProfile} from '../../../dev/testing/builders';
import {enterText} from '../../../dev/testing/flightScreenActions';
import {renderApp} from '../../../dev/testing/renderApp';
import {
  openSetting,
  pressButtons,
  pressControl,
  readStoredState,
} from '../../../dev/testing/settingsScreenActions';

const seed = {profile: buildProfile()};

it('stores an edited profile', async () => {
  const device = await renderApp(seed);
  await openSetting('Profile');
  await enterText('Rank (optional)', 'cw4');
  await pressControl('radio', 'March');

  await pressButtons('Save profile');

  expect((await readStoredState(device)).profile).toMatchObject({
    initials: 'JRT',
    rank: 'CW4',
    periodStartMonth: 3,
  });
});

it('asks before discarding profile edits', async () => {
  await renderApp(seed);
  await openSetting('Profile');
  await enterText('Initials', 'AB');

  await pressButtons('Back');

  expect(screen.getByText('Discard changes?')).toBeTruthy();
});

it('stores the appearance', async () => {
  const device = await renderApp(seed);
  await openSetting('Appearance');

  await pressControl('radio', 'Dark');

  expect((await readStoredState(device)).preferences.appearance).toBe('dark');
});

it('shows the version in About', async () => {
  await renderApp(seed);

  await openSetting('About');

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeTruthy();
});
