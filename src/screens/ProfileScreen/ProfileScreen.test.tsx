import {screen} from '@testing-library/react-native';
import {
  buildAirframe,
  buildPeriodRule,
  buildProfile,
} from '../../../dev/testing/builders';
import {pressLabels} from '../../../dev/testing/flightScreenActions';
import {renderApp} from '../../../dev/testing/renderApp';
import {
  openSetting,
  readStoredState,
} from '../../../dev/testing/settingsScreenActions';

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

it('asks before a start month that orphans an override', async () => {
  const device = await saveStartMonth('October');

  expect(
    screen.getByText(/^You adjusted a period of UH-60M Semiannual hours/),
  ).toBeTruthy();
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
