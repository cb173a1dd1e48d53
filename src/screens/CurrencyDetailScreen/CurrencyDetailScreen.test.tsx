import {act, screen} from '@testing-library/react-native';
import {
  buildAirframe,
  buildNvgFlight,
  buildPeriodRule,
  buildProfile,
  buildRule,
} from '../../../dev/testing/builders';
import {flushUpdates, renderApp} from '../../../dev/testing/renderApp';
import {
  enterText,
  pressLabels,
  pressText,
  readStoredFlights,
} from '../../../dev/testing/screenActions';

async function openDetail(rule, flights = []) {
  const device = await renderApp({
    profile: buildProfile(),
    airframes: [buildAirframe()],
    rules: [rule],
    flights,
  });
  await pressLabels(new RegExp(`^${rule.name},`));
  return device;
}

describe('a rolling rule', () => {
  it('requires only the amount that expires from the window', async () => {
    await openDetail(buildRule(), [
      buildNvgFlight('2027-01-03', 6),
      buildNvgFlight('2026-11-19', 10),
    ]);

    expect(
      screen.getByText(
        'Fly 0.4 h NVG by 18 Jan. Flown today, it keeps you current through 4 Mar.',
      ),
    ).toBeOnTheScreen();
  });

  it('names the filters in the next step', async () => {
    await openDetail(
      buildRule({
        measurementUnit: 'events',
        requiredAmount: 2,
        minEventTenths: 10,
        tag: 'Hoist',
        dutyPositions: ['PC', 'IP'],
      }),
    );

    expect(
      screen.getByText(
        /^Fly 2 NVG flights of at least 1.0 h tagged Hoist as PC or IP/,
      ),
    ).toBeOnTheScreen();
  });

  it('shows the due date, shortfall and evaluation notice after a lapse', async () => {
    await openDetail(buildRule(), [
      buildNvgFlight('2027-01-03', 3),
      buildNvgFlight('2026-10-30', 10),
    ]);

    expect(
      screen.getByText('Was due Tue 29 Dec 2026 · 0.7 h short'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/may need an evaluation/)).toBeOnTheScreen();
  });

  it('lists only the flights in the window', async () => {
    await openDetail(buildRule(), [
      buildNvgFlight('2026-11-09', 10),
      buildNvgFlight('2026-11-08', 10),
    ]);

    expect(screen.getByText(/^Counts through/)).toHaveTextContent(
      'Counts through 8 Jan',
    );
  });

  it('shows the year of both bounds of a long window', async () => {
    await openDetail(buildRule({windowDays: 365}));

    expect(screen.getByText('8 Jan 2026 to 8 Jan 2027')).toBeOnTheScreen();
  });

  it("preselects the rule's airframe, category and tag for a new flight", async () => {
    const device = await openDetail(
      buildRule({airframeId: 'UH72A', tag: 'Hoist'}),
    );

    await pressLabels('Log an NVG flight', '1.5', 'Save flight');

    expect(await readStoredFlights(device)).toMatchObject([
      {airframeId: 'UH72A', durationTenths: {nvg: 15}, tags: ['Hoist']},
    ]);
  });

  it('opens a listed flight in the editor', async () => {
    await openDetail(buildRule(), [buildNvgFlight('2026-11-29', 10)]);

    await pressLabels(/^29 Nov 2026/);

    expect(screen.getByText('Edit flight')).toBeOnTheScreen();
  });
});

it('reports a rule that was deleted from Minimums', async () => {
  await openDetail(buildRule());

  await pressLabels('Minimums', /^NVG, /, 'Delete', 'Delete minimum');
  await flushUpdates();
  await pressLabels('Back');

  expect(screen.getByText('This minimum was deleted')).toBeOnTheScreen();
});

describe('a missed period', () => {
  const openMissedDetail = () =>
    openDetail(
      buildPeriodRule({requiredAmount: 90, effectiveDate: '2026-03-01'}),
      [buildNvgFlight('2026-05-01', 70)],
    );

  it.each([
    ['It was waived', 'No minimum · It was waived'],
    ['Flown, but not logged here', '7.0 of 7.0 h · Flown, but not logged here'],
  ])('is overridden by "%s"', async (label, expectedRow) => {
    await openMissedDetail();

    await pressLabels(label);

    expect(screen.getByText('Due soon')).toBeOnTheScreen();
    expect(screen.getByText(expectedRow)).toBeOnTheScreen();
  });

  it('is red again after its override is removed', async () => {
    await openMissedDetail();
    await pressLabels('It was waived');

    await pressText('Feb 2026 to Jul 2026');
    await pressLabels('Remove adjustment');
    await flushUpdates();

    expect(screen.getByText('Missed last period by 2.0')).toBeOnTheScreen();
  });
});

describe('the override sheet', () => {
  async function openSheet() {
    const device = await openDetail(buildPeriodRule());
    await pressText('Aug 2026 to Jan 2027');
    return device;
  }

  it('saves a prorated minimum with its note', async () => {
    await openSheet();

    await enterText('Months available', '4');
    await enterText('Note', 'School ');
    await pressLabels('Save');
    await flushUpdates();

    expect(screen.getByText('0.0 of 32.0 h · School')).toBeOnTheScreen();
  });

  it('labels requiredAmount as the usual one after a save', async () => {
    await openSheet();

    await enterText('Months available', '4');
    await pressLabels('Save');
    await flushUpdates();

    expect(screen.getByText('Normally 48.0 h')).toBeOnTheScreen();
  });

  it('rejects more months than the period has', async () => {
    await openSheet();

    await enterText('Months available', '7');
    await pressLabels('Save');

    expect(screen.getByText('Enter 6 or less.')).toBeOnTheScreen();
  });

  it('keeps its values when the write fails', async () => {
    const {deviceStore} = await openSheet();
    await enterText('Hours required', '40.5');
    act(() => deviceStore.setState({isStorageFull: true}));

    await pressLabels('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('40.5')).toBeOnTheScreen();
  });

  it('asks before discarding edits', async () => {
    await openSheet();

    await pressLabels('Decrease Months available', 'Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
