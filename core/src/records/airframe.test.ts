import {deriveAirframeId, formatAirframeName} from './airframe';

describe('deriveAirframeId', () => {
  it.each(['UH-60M', 'uh60m', ' uh 60 m', 'UH–60M'])(
    'returns UH60M for %j',
    name => {
      expect(deriveAirframeId(name)).toBe('UH60M');
    },
  );
});

describe('formatAirframeName', () => {
  it('adds the hyphen to a helicopter designation', () => {
    expect(formatAirframeName('uh60m')).toBe('UH-60M');
  });

  it('upper-cases any other name', () => {
    expect(formatAirframeName(' Bell  206 ')).toBe('BELL 206');
  });
});
