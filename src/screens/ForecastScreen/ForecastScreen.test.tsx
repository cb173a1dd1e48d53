import {screen} from '@testing-library/react-native';
import {
  buildAirframe,
  buildDeadline,
  buildNvgFlight,
  buildPeriodRule,
  buildProfile,
  buildRule,
} from '../../../dev/testing/builders';
import {renderApp} from '../../../dev/testing/renderApp';
import {pressButtons, pressControl} from '../../../dev/testing/screenActions';

async function openForecast(seed = {}) {
  await renderApp({
    profile: buildProfile(),
    airframes: [buildAirframe()],
    rules: [buildRule()],
    flights: [buildNvgFlight('2026-11-29', 10)],
    ...seed,
  });
  await pressButtons('Forecast');
}

it.each([
  ['14 days', 'Nothing lapses'],
  ['30 days', '1 item will lapse'],
])(
  'counts the lapses in %s without flying',
  async (absence, expectedHeadline) => {
    await openForecast();
    await pressControl('radio', absence);
    expect(screen.getByText(expectedHeadline)).toBeOnTheScreen();
  },
);

it('reports an existing lapse when nothing more lapses', async () => {
  await openForecast({deadlines: [buildDeadline({dueDate: '2026-12-31'})]});
  await pressControl('radio', '14 days');
  expect(screen.getByText('Nothing more lapses')).toBeOnTheScreen();
  expect(screen.getByText(/^1 item is already not current/)).toBeOnTheScreen();
});

it('excludes a rule with a missed period from the nothing-due summary', async () => {
  await openForecast({rules: [buildPeriodRule({effectiveDate: '2026-01-01'})]});
  expect(screen.getByText(/Nothing else comes due/)).toBeOnTheScreen();
});

it('replaces a timeline that has no entries with a message', async () => {
  await openForecast({rules: [], deadlines: [buildDeadline()]});
  expect(screen.getByText('No due dates in this forecast')).toBeOnTheScreen();
});

it('opens the detail of a timeline entry', async () => {
  await openForecast();
  await pressButtons(/^NVG, UH-60M/);
  expect(screen.getByText('20 days left')).toBeOnTheScreen();
});

it('shows an empty state when no rule needs flying', async () => {
  await openForecast({rules: [], deadlines: [buildDeadline()]});
  await pressControl('radio', 'Still to fly');
  expect(screen.getByText('No hours outstanding')).toBeOnTheScreen();
});
