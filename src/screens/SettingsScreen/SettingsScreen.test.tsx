import {screen} from '@testing-library/react-native';
import {buildProfile} from '../../../dev/testing/builders';
import {renderApp} from '../../../dev/testing/renderApp';
import {
  openSetting,
  pressControl,
  readStoredState,
} from '../../../dev/testing/screenActions';

const seed = {profile: buildProfile()};

it('stores the appearance', async () => {
  const device = await renderApp(seed);
  await openSetting('Appearance');

  await pressControl('radio', 'Dark');

  expect((await readStoredState(device)).preferences.appearance).toBe('dark');
});

it('shows the version in About', async () => {
  await renderApp(seed);

  await openSetting('About');

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});
