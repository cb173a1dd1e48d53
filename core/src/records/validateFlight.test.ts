import {buildFlight} from '../../../dev/testing/builders';
import {flightSchema} from './flight';
import {getFlightDateLimits, validateFlight} from './validateFlight';

function getErrorCodes(overrides) {
  return validateFlight(
    buildFlight(overrides),
    getFlightDateLimits('2027-01-08'),
  ).map(error => error.code);
}

describe('validateFlight', () => {
  it.each([
    ['today', {date: '2027-01-08'}],
    ['a date exactly 30 years ago', {date: '1997-01-08'}],
    ['a total of 24.0', {durationTenths: {day: 120, nvg: 120}}],
    ['simulator time alone', {durationTenths: {simulator: 20}}],
    [
      'overlays equal to the total',
      {durationTenths: {day: 10, hood: 6, actualInstrument: 4, combat: 10}},
    ],
  ])('accepts %s', (_description, overrides) => {
    expect(getErrorCodes(overrides)).toEqual([]);
  });

  it.each([
    ['dateInFuture', {date: '2027-01-09'}],
    ['dateTooOld', {date: '1997-01-07'}],
    ['durationMissing', {durationTenths: {}}],
    ['durationOutOfRange', {durationTenths: {simulator: 241}}],
    ['totalOutOfRange', {durationTenths: {day: 121, nvg: 120}}],
    [
      'instrumentExceedsTotal',
      {durationTenths: {day: 10, hood: 6, actualInstrument: 5}},
    ],
    ['combatExceedsTotal', {durationTenths: {day: 10, combat: 11}}],
  ])('returns %s', (expectedCode, overrides) => {
    expect(getErrorCodes(overrides)).toEqual([expectedCode]);
  });
});

describe('flightSchema', () => {
  it('accepts a future date', () => {
    expect(
      flightSchema.safeParse(buildFlight({date: '2099-01-01'})).success,
    ).toBe(true);
  });

  it('rejects a flight that validateFlight rejects', () => {
    expect(
      flightSchema.safeParse(buildFlight({durationTenths: {}})).success,
    ).toBe(false);
  });

  it('accepts a surrogate pair in remarks', () => {
    expect(flightSchema.safeParse(buildFlight({remarks: '🚁'})).success).toBe(
      true,
    );
  });

  it.each(['\0', '\ud83d'])('rejects %j in remarks', remarks => {
    expect(flightSchema.safeParse(buildFlight({remarks})).success).toBe(false);
  });
});
