import {INITIAL_STATE} from '@store/logbookState';
import {
  buildDeadline,
  buildNvgFlight,
  buildProfile,
  buildRule,
} from '../../dev/testing/builders';
import {buildNotifications} from './reminderNotifications';

const RULE_RECORDS = {
  rules: [buildRule({id: 'nvg', name: 'UH-60M goggles'})],
  flights: [buildNvgFlight('2026-11-29', 10)],
};
const deadlines = [
  buildDeadline({id: 'gunnery', name: 'B Co gunnery', dueDate: '2027-01-21'}),
];

function listContents(records) {
  return buildNotifications(
    {...INITIAL_STATE, profile: buildProfile(), ...records},
    new Date('2027-01-15T09:41:00'),
  ).map(({title, body, payload}) => [title, body, payload]);
}

it('omits the name and airframe of a rule', () => {
  const body = 'A currency item is due on 28 Jan 2027.';
  expect(listContents(RULE_RECORDS)).toEqual([
    ['Due in 7 days', body, 'minimumRule/nvg'],
    ['Due today', body, 'minimumRule/nvg'],
  ]);
});

it('omits the name of a deadline', () => {
  expect(listContents({deadlines})).toEqual([
    ['Due today', 'A deadline is due on 21 Jan 2027.', 'deadline/gunnery'],
  ]);
});

it('counts the items of a merged reminder', () => {
  expect(listContents({...RULE_RECORDS, deadlines})[0]).toEqual([
    'Due today',
    '2 items are coming due, starting 21 Jan 2027.',
    'merged',
  ]);
});
