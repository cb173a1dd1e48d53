import {insertNoBreakSpaces} from './insertNoBreakSpaces';

test('joins the parts of a date', () => {
  expect(insertNoBreakSpaces('Due 28 Jan 2027')).toBe(
    'Due 28\u00a0Jan\u00a02027',
  );
});

test('joins hours to their unit', () => {
  expect(insertNoBreakSpaces('1.0 h short')).toBe('1.0\u00a0h short');
});

test('joins the name of a form', () => {
  expect(insertNoBreakSpaces('DA Form 759')).toBe('DA\u00a0Form\u00a0759');
});

test('joins a separator to the preceding word', () => {
  expect(insertNoBreakSpaces('PC · Day')).toBe('PC\u00a0· Day');
});

test('ignores a word that only starts with a month or unit', () => {
  expect(insertNoBreakSpaces('2 Marines, 3 hoists')).toBe(
    '2 Marines, 3 hoists',
  );
});
