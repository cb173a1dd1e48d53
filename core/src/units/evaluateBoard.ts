import type {CalendarDate} from '../calendar';
import {compareStrings} from '../collections';
import {
  compareItemsByUrgency,
  getStatusOnDate,
  getWorstStatus,
  type StatusColor,
} from '../currency';
import type {Board, BoardSnapshot, SnapshotItem} from '../protocol';
import {filterSnapshotItems, type BoardFilter} from './boardFilter';

export interface BoardMember extends BoardSnapshot {
  /** The red items that the filter omits from `items`, and so from `worst`. */
  hiddenLapseCount: number;
}

export interface BoardEvaluation {
  /** Most urgent first, as are each one's items. Every status is that of the evaluated date. */
  members: BoardMember[];
  /** Members by worst status; `none` have no rules. */
  counts: Record<StatusColor | 'none', number>;
}

const EMPTY_FILTER: BoardFilter = {airframeName: null, itemName: null};

function evaluateItem(item: SnapshotItem, date: CalendarDate): SnapshotItem {
  // A missed period has no amber phase, so it would be green before `redStartDate`. That occurs
  // when the member's time zone has reached the next period and the commander's has not.
  const isMissedAfterDate =
    item.amberStartDate === null && (item.redStartDate ?? date) > date;
  const datedItem = isMissedAfterDate ? {...item, redStartDate: date} : item;
  return {...datedItem, status: getStatusOnDate(datedItem, date)};
}

function countLapses(items: readonly SnapshotItem[]): number {
  return items.filter(item => item.status === 'red').length;
}

function evaluateSnapshot(
  snapshot: BoardSnapshot,
  date: CalendarDate,
  filter: BoardFilter,
): BoardMember {
  const allItems = snapshot.items
    .map(item => evaluateItem(item, date))
    .sort(compareItemsByUrgency);
  const items = filterSnapshotItems(allItems, filter);
  const worst = getWorstStatus(items.map(item => item.status));
  // Deadlines alone do not establish flight currency, so they never make a member green.
  const isUnknown =
    worst === 'green' &&
    filter.itemName === null &&
    items.every(item => item.kind === 'deadline');
  return {
    ...snapshot,
    items,
    worst: isUnknown ? null : worst,
    hiddenLapseCount: countLapses(allItems) - countLapses(items),
  };
}

function compareMembersByUrgency(
  left: BoardSnapshot,
  right: BoardSnapshot,
): number {
  const [leftItem] = left.items;
  const [rightItem] = right.items;
  return (
    Number(left.worst === null) - Number(right.worst === null) ||
    (leftItem && rightItem
      ? compareItemsByUrgency(leftItem, rightItem)
      : right.items.length - left.items.length) ||
    compareStrings(left.initials, right.initials)
  );
}

/**
 * Returns the board evaluated on `date`, today or later, if nobody flies. The uploaded statuses
 * are ignored. A filter omits the members who have no matching item.
 */
export function evaluateBoard(
  {snapshots}: Board,
  date: CalendarDate,
  filter = EMPTY_FILTER,
): BoardEvaluation {
  const isFiltered = filter.airframeName !== null || filter.itemName !== null;
  const members = snapshots
    .map(snapshot => evaluateSnapshot(snapshot, date, filter))
    .filter(member => !isFiltered || member.items.length > 0)
    .sort(compareMembersByUrgency);
  const counts = {red: 0, amber: 0, green: 0, none: 0};
  for (const {worst} of members) {
    counts[worst ?? 'none'] += 1;
  }
  return {members, counts};
}
