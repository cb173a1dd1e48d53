import {buildFlight, buildRule} from '../../dev/testing/builders';
import {INITIAL_STATE} from './logbookState';
import {selectReadinessItems} from './readinessItems';

const context = {today: '2027-01-08', periodStartMonth: 8};
const state = {
  ...INITIAL_STATE,
  rules: [buildRule()],
  flights: [buildFlight({date: '2026-11-09', durationTenths: {nvg: 10}})],
};

it('returns the same array for the same records and date', () => {
  const items = selectReadinessItems(state, context);

  expect(selectReadinessItems({...state}, {...context})).toBe(items);
});

it.each([
  ['flights', {...state, flights: []}, context],
  ['today', state, {...context, today: '2027-01-09'}],
])('recomputes when %s changes', (_name, nextState, nextContext) => {
  expect(selectReadinessItems(state, context)).toMatchObject([
    {status: 'amber'},
  ]);
  expect(selectReadinessItems(nextState, nextContext)).toMatchObject([
    {status: 'red'},
  ]);
});
