import {fitFreeText} from './fitFreeText';

it('keeps text that is exactly at the limits', () => {
  expect(fitFreeText('m'.repeat(60), 'r'.repeat(500))).toEqual({
    mission: 'm'.repeat(60),
    remarks: 'r'.repeat(500),
    hasTruncatedRemarks: false,
  });
});

it('copies a long mission to the remarks', () => {
  expect(fitFreeText('m'.repeat(61), 'Hoist')).toEqual({
    mission: `${'m'.repeat(59)}…`,
    remarks: `${'m'.repeat(61)}\nHoist`,
    hasTruncatedRemarks: false,
  });
});

it('truncates long remarks without splitting a surrogate pair', () => {
  expect(fitFreeText('', '🚁'.repeat(251))).toEqual({
    mission: '',
    remarks: `${'🚁'.repeat(249)}…`,
    hasTruncatedRemarks: true,
  });
});
