import {
  buildNvgFlight,
  buildPeriodRule,
  buildRule,
} from '../../../dev/testing/builders';
import {computeFlightEffects} from './flightEffects';

const TODAY = '2027-01-08';
const PERIOD_RULE = buildPeriodRule({requiredAmount: 30});

function listEffects(flight, flights, rule = buildRule()) {
  return computeFlightEffects(
    {flight, flights, rules: [rule]},
    {today: TODAY, periodStartMonth: 8},
  ).map(({kind, after}) => [kind, after.dueDate]);
}

describe('a new flight', () => {
  const flight = buildNvgFlight(TODAY, 10);
  const lapsedFlights = [buildNvgFlight('2026-10-30', 10)];

  it('extends a current rule', () => {
    expect(listEffects(flight, [buildNvgFlight('2026-11-29', 10)])).toEqual([
      ['extended', '2027-03-09'],
    ]);
  });

  it('establishes a rule that was never met', () => {
    expect(listEffects(flight, [])).toEqual([['established', '2027-03-09']]);
  });

  it('ends a lapse', () => {
    expect(listEffects(flight, lapsedFlights)).toEqual([
      ['lapseEnded', '2027-03-09'],
    ]);
  });

  it('extends a lapsed rule when it is dated on the old dueDate', () => {
    expect(
      listEffects(buildNvgFlight('2026-12-29', 10), lapsedFlights),
    ).toEqual([['extended', '2027-02-27']]);
  });

  it('ends a lapse when it is dated before the old dueDate but needs a later flight', () => {
    const flights = [...lapsedFlights, buildNvgFlight('2027-01-05', 5)];

    expect(listEffects(buildNvgFlight('2026-12-20', 5), flights)).toEqual([
      ['lapseEnded', '2027-02-18'],
    ]);
  });

  it('advances a lapsed rule that stays short', () => {
    expect(listEffects(buildNvgFlight(TODAY, 9), lapsedFlights)).toEqual([
      ['advanced', '2026-12-29'],
    ]);
  });

  it('advances a period that stays short', () => {
    expect(listEffects(flight, [], PERIOD_RULE)).toEqual([
      ['advanced', '2027-01-31'],
    ]);
  });

  it('meets a period minimum', () => {
    expect(
      listEffects(flight, [buildNvgFlight('2026-09-01', 20)], PERIOD_RULE),
    ).toEqual([['met', '2027-01-31']]);
  });

  it('has no effect on a period that is already met', () => {
    expect(
      listEffects(flight, [buildNvgFlight('2026-09-01', 30)], PERIOD_RULE),
    ).toEqual([]);
  });

  it('has no effect when it is dated before the window', () => {
    expect(listEffects(buildNvgFlight('2026-11-08', 10), [])).toEqual([]);
  });
});

describe('an edited flight', () => {
  const storedFlight = buildNvgFlight('2027-01-01', 10, {id: 'edited'});

  it('has no effect while it equals its stored version', () => {
    expect(listEffects({...storedFlight}, [storedFlight], PERIOD_RULE)).toEqual(
      [],
    );
  });

  it('reduces a rule when fewer hours make it due earlier', () => {
    const flights = [storedFlight, buildNvgFlight('2026-11-29', 10)];

    expect(
      listEffects(buildNvgFlight('2027-01-01', 5, {id: 'edited'}), flights),
    ).toEqual([['reduced', '2027-01-28']]);
  });

  it('reduces the rules of its previous airframe', () => {
    expect(
      listEffects({...storedFlight, airframeId: 'UH72A'}, [storedFlight]),
    ).toEqual([['reduced', null]]);
  });
});
