import {
  buildBoard,
  buildBoardSnapshot,
  buildNvgLogbook,
} from '../../../dev/testing/buildBoard';
import {
  buildDeadline,
  buildPeriodRule,
  buildRule,
} from '../../../dev/testing/builders';
import {listBoardFilterValues} from './boardFilter';
import {evaluateBoard} from './evaluateBoard';

const TODAY = '2027-01-08';

function listStatuses(
  board,
  {date = TODAY, airframeName = null, itemName = null} = {},
) {
  return evaluateBoard(board, date, {airframeName, itemName}).members.map(
    ({initials, worst}) => `${initials} ${worst}`,
  );
}

it('returns red for a snapshot uploaded green 70 days ago', () => {
  const snapshot = buildBoardSnapshot(
    'A',
    buildNvgLogbook('2026-10-30'),
    '2026-10-30',
  );

  const {members, counts} = evaluateBoard(buildBoard(snapshot), TODAY);

  expect(snapshot.worst).toBe('green');
  expect(members).toMatchObject([{worst: 'red', items: [{status: 'red'}]}]);
  expect(counts).toEqual({red: 1, amber: 0, green: 0, none: 0});
});

it.each([
  ['2027-02-05', 'A green'],
  ['2027-02-06', 'A amber'],
  ['2027-03-08', 'A amber'],
  ['2027-03-09', 'A red'],
])('evaluates %s as %s', (date, expected) => {
  const board = buildBoard(
    buildBoardSnapshot('A', buildNvgLogbook('2027-01-07')),
  );

  expect(listStatuses(board, {date})).toEqual([expected]);
});

it('returns red for a period missed in a time zone that is a day ahead', () => {
  const board = buildBoard(
    buildBoardSnapshot('A', {rules: [buildPeriodRule()]}, '2027-02-01'),
  );

  expect(listStatuses(board, {date: '2027-01-31'})).toEqual(['A red']);
});

it('sorts members by status, then by due date, with no rules last', () => {
  const board = buildBoard(
    buildBoardSnapshot('A', {}),
    buildBoardSnapshot('B', buildNvgLogbook('2027-01-07')),
    buildBoardSnapshot('C', buildNvgLogbook('2026-11-29')),
    buildBoardSnapshot('D', buildNvgLogbook('2026-11-15')),
    buildBoardSnapshot('E', buildNvgLogbook('2026-10-30')),
  );

  expect(listStatuses(board)).toEqual([
    'E red',
    'D amber',
    'C amber',
    'B green',
    'A null',
  ]);
});

it('never returns green for a member who has only deadlines', () => {
  const board = buildBoard(
    buildBoardSnapshot('A', {deadlines: [buildDeadline()]}),
    buildBoardSnapshot('B', {
      deadlines: [buildDeadline({dueDate: '2027-01-07'})],
    }),
  );

  expect(listStatuses(board)).toEqual(['B red', 'A null']);
});

describe('filters', () => {
  const currentLogbook = buildNvgLogbook('2027-01-07');
  const board = buildBoard(
    buildBoardSnapshot('A', {
      ...currentLogbook,
      rules: [buildRule(), buildRule({name: 'Aircraft', airframeId: 'UH72A'})],
    }),
    buildBoardSnapshot('B', {
      ...currentLogbook,
      deadlines: [buildDeadline({dueDate: '2027-01-07'})],
    }),
    buildBoardSnapshot('C', {
      rules: [buildRule({name: 'nvg', airframeId: 'CH47F'})],
      deadlines: [buildDeadline()],
    }),
    buildBoardSnapshot('D', {}),
  );

  it('evaluates one airframe with the deadlines of the members who have it', () => {
    expect(listStatuses(board, {airframeName: 'UH-60M'})).toEqual([
      'B red',
      'A green',
    ]);
  });

  it('matches an item name in any case', () => {
    expect(listStatuses(board, {itemName: 'NVG'})).toEqual([
      'C red',
      'A green',
      'B green',
    ]);
  });

  it('counts the lapsed items that a filter hides', () => {
    const filter = {airframeName: null, itemName: 'NVG'};

    expect(evaluateBoard(board, TODAY, filter).members).toMatchObject([
      {initials: 'C', hiddenLapseCount: 0},
      {initials: 'A', hiddenLapseCount: 1},
      {initials: 'B', hiddenLapseCount: 1},
    ]);
  });

  it('returns the status of a selected deadline', () => {
    expect(listStatuses(board, {itemName: 'Flight physical'})).toEqual([
      'B red',
      'C green',
    ]);
  });

  it('lists each airframe and item name once', () => {
    expect(listBoardFilterValues(board)).toEqual({
      airframeNames: ['CH-47F', 'UH-60M', 'UH-72A'],
      itemNames: ['Aircraft', 'Flight physical', 'NVG'],
    });
  });
});
