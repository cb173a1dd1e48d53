import {screen} from '@testing-library/react-native';
import {
  buildAirframe,
  buildPeriodRule,
  buildProfile,
} from '../../../dev/testing/builders';
import {renderApp} from '../../../dev/testing/renderApp';
import {
  enterText,
  openSetting,
  pressButtons,
  pressControl,
  pressLabels,
  readStoredState,
} from '../../../dev/testing/screenActions';

async function saveStartMonth(monthName) {
  const periodOverrides = [
    {periodStart: '2026-08-01', requiredAmount: 0, note: ''},
  ];
  const device = await renderApp({
    profile: buildProfile(),
    airframes: [buildAirframe()],
    rules: [buildPeriodRule({periodOverrides})],
  });
  await openSetting('Profile');
  await pressLabels(monthName, 'Save profile');
  return device;
}

it('stores an edited profile', async () => {
  const device = await renderApp({profile: buildProfile()});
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
  await renderApp({profile: buildProfile()});
  await openSetting('Profile');
  await enterText('Initials', 'AB');

  await pressButtons('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('asks before a start month that orphans an override', async () => {
  const device = await saveStartMonth('October');

  expect(
    screen.getByText(/^You adjusted a period of UH-60M Semiannual hours/),
  ).toBeOnTheScreen();
  expect((await readStoredState(device)).profile).toMatchObject({
    periodStartMonth: 8,
  });
});

it('saves a start month with the same periods without asking', async () => {
  const device = await saveStartMonth('February');

  expect((await readStoredState(device)).profile).toMatchObject({
    periodStartMonth: 2,
  });
});

it('offers to remove an orphaned override on Currency detail', async () => {
  const device = await saveStartMonth('October');
  await pressLabels('Change dates', 'Dashboard', /^Semiannual hours,/);

  await pressLabels('Remove adjustment');

  expect((await readStoredState(device)).rules).toMatchObject([
    {periodOverrides: []},
  ]);
});
