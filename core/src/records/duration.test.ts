import {createDuration, formatHours, getTotalTenths} from './duration';

describe('getTotalTenths', () => {
  it('excludes overlays and simulator time', () => {
    const duration = createDuration({
      day: 7,
      nightUnaided: 2,
      nvg: 1,
      nvs: 5,
      hood: 3,
      combat: 15,
      simulator: 20,
    });

    expect(getTotalTenths(duration)).toBe(15);
  });
});

describe('formatHours', () => {
  it.each([
    [0, '0.0'],
    [15, '1.5'],
    [24183, '2,418.3'],
  ])('formats %i tenths as %s', (tenths, expected) => {
    expect(formatHours(tenths)).toBe(expected);
  });
});
