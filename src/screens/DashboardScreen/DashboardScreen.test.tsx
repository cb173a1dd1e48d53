import {act, screen, within} from '@testing-library/react-native';
import {millisecondsInHour} from 'date-fns/constants';
import {buildSampleLogbook} from '../../../dev/sample/buildSampleLogbook';
import {
  buildAirframe,
  buildDeadline,
  buildFlight,
  buildNvgFlight,
  buildOpeningTotal,
  buildProfile,
  buildRule,
} from '../../../dev/testing/builders';
import {renderApp} from '../../../dev/testing/renderApp';
import {pressText} from '../../../dev/testing/screenActions';

const renderDashboard = seed =>
  renderApp({profile: buildProfile(), airframes: [buildAirframe()], ...seed});

it('shows the empty state without airframes', async () => {
  await renderDashboard({airframes: []});

  expect(
    screen.getByText('Add an airframe and log your first flight.'),
  ).toBeOnTheScreen();
});

it('offers to add an airframe in a card when only deadlines exist', async () => {
  await renderDashboard({airframes: [], deadlines: [buildDeadline()]});

  expect(screen.getByText('Then log your first flight.')).toBeOnTheScreen();
});

describe('the readiness card', () => {
  it('names what has lapsed and what is due next', async () => {
    await renderDashboard(buildSampleLogbook('2027-01-08'));

    expect(screen.getByText('1 lapsed, 2 due soon')).toBeOnTheScreen();
    expect(
      screen.getByText('UH-72A NVG lapsed · UH-60M NVG due 28 Jan'),
    ).toBeOnTheScreen();
  });

  it('counts a lapsed deadline', async () => {
    await renderDashboard({
      rules: [buildRule()],
      flights: [buildNvgFlight('2027-01-08', 10)],
      deadlines: [buildDeadline({dueDate: '2026-12-31'})],
    });

    expect(screen.getByText('1 lapsed')).toBeOnTheScreen();
    expect(
      screen.getByText('Flight physical lapsed · UH-60M NVG due 9 Mar'),
    ).toBeOnTheScreen();
  });

  it('does not report all current for a deadline without rules', async () => {
    await renderDashboard({deadlines: [buildDeadline()]});

    expect(screen.getByText('No minimums yet')).toBeOnTheScreen();
  });

  it('adds opening totals to career hours', async () => {
    await renderDashboard({
      flights: [buildFlight()],
      openingTotals: [buildOpeningTotal()],
    });

    expect(screen.getByText('1,001.0')).toBeOnTheScreen();
  });

  it('changes from current to due soon at midnight', async () => {
    const {clock} = await renderDashboard({
      rules: [buildRule()],
      flights: [buildNvgFlight('2026-12-10', 10)],
    });
    expect(screen.getByText('All current')).toBeOnTheScreen();

    act(() => clock.advanceTime(15 * millisecondsInHour));

    expect(screen.getByText('1 due soon')).toBeOnTheScreen();
  });
});

describe('an airframe card', () => {
  it('lists the worst item first', async () => {
    await renderDashboard(buildSampleLogbook('2027-01-08'));

    const rows = within(screen.getByLabelText('UH-72A')).getAllByRole('button');

    expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
      'NVG, Lapsed, Was due 29 Dec · 1.0 h short',
      'Aircraft, Current, 39 days, Due 16 Feb 2027',
    ]);
  });

  it('offers to log a recent flight when there are none', async () => {
    await renderDashboard({rules: [buildRule()]});

    expect(screen.getByText('No flight logged yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Log a recent flight')).toBeOnTheScreen();
  });

  it('reports no qualifying flight when only other flights exist', async () => {
    await renderDashboard({rules: [buildRule()], flights: [buildFlight()]});

    expect(screen.getByText('No qualifying flight')).toBeOnTheScreen();
  });

  it('does not describe simulator time as flown', async () => {
    await renderDashboard({
      flights: [buildFlight({durationTenths: {simulator: 20}})],
    });

    expect(screen.getByText('Simulator yesterday')).toBeOnTheScreen();
  });

  it.each([
    ['deleted', [buildAirframe({deleted: true})]],
    ['missing', []],
  ])(
    'exists for a live rule whose airframe is %s',
    async (_description, airframes) => {
      await renderDashboard({airframes, rules: [buildRule()]});

      expect(screen.getByText('UH-60M')).toBeOnTheScreen();
    },
  );

  it('offers to add minimums when it has no rules', async () => {
    await renderDashboard({flights: [buildFlight({date: '2026-01-08'})]});

    expect(screen.getByText('No minimums yet')).toBeOnTheScreen();
    expect(screen.getByText('Add minimums')).toBeOnTheScreen();
  });

  it('is collapsed with no rules and no flight for over a year', async () => {
    await renderDashboard({flights: [buildFlight({date: '2026-01-07'})]});
    expect(screen.queryByText('UH-60M')).toBeNull();

    await pressText('1 earlier airframe');

    expect(screen.getByText('Flown 7 Jan 2026')).toBeOnTheScreen();
  });
});
