import {parseHours} from './parseHours';

it.each([
  ['1.5', 15],
  ['1,5', 15],
  ['.5', 5],
  ['2', 20],
  ['1.50', 15],
  ['1:30', 15],
  ['01:30:00', 15],
  ['1+30', 15],
  ['1h 30m', 15],
  ['1h 6m', 11],
  ['48m', 8],
  ['2h 0m 0s', 20],
  ['1.5 hrs', 15],
  ['1.50E+00', 15],
  ['0.30000000000000004', 3],
])('reads %s as exactly %i tenths', (text, tenths) => {
  expect(parseHours(text)).toEqual({tenths, isRounded: false});
});

it.each([
  ['1.15', 12],
  ['1.14', 11],
  ['0:45', 8],
  ['1:20', 13],
])('rounds %s to %i tenths', (text, tenths) => {
  expect(parseHours(text)).toEqual({tenths, isRounded: true});
});

it.each(['', '-', '—', 'N/A'])('reads "%s" as blank', text => {
  expect(parseHours(text)).toBe('blank');
});

it.each(['-1.5', '1:75', '1:5', '1.2.3', '#REF!', 'Infinity'])(
  'rejects %s',
  text => {
    expect(parseHours(text)).toBe('invalid');
  },
);
