import {getHeaderKey} from '../columns/columnAliases';
import {readCell} from '../columns/columnLayout';
import {countHeaderFields} from '../file/locateTable';
import {getPersonKey, type RowContext} from './rowContext';

type RowKind =
  | 'flight'
  | 'subtotal'
  | 'repeatedHeader'
  | 'differentHeader'
  | 'otherPerson'
  | 'personMissing';

const SUBTOTAL_LABEL = /total/i;

/** A flight's remarks, such as "3 total lifts", are not a label. */
function hasSubtotalLabel(
  cells: readonly string[],
  {columns}: RowContext,
): boolean {
  const hasAirframe = readCell(cells, columns.airframe) !== '';
  return cells.some(
    (cell, index) =>
      SUBTOTAL_LABEL.test(cell) && !(hasAirframe && index === columns.remarks),
  );
}

function classifyUndatedRow(
  cells: readonly string[],
  context: RowContext,
): RowKind {
  const {headers} = context.table;
  const isRepeatedHeader =
    headers.some(Boolean) &&
    headers.every(
      (header, index) =>
        getHeaderKey(header) === getHeaderKey(readCell(cells, index)),
    );
  if (isRepeatedHeader) {
    return 'repeatedHeader';
  }
  if (countHeaderFields(cells, 'date') > 1) {
    return 'differentHeader';
  }
  return hasSubtotalLabel(cells, context) ? 'subtotal' : 'flight';
}

/** A malformed row is a `flight`, so that parsing it reports the reason. */
export function classifyRow(
  cells: readonly string[],
  context: RowContext,
): RowKind {
  const {columns, datesByText, people, options} = context;
  if (!datesByText.get(readCell(cells, columns.date))) {
    const kind = classifyUndatedRow(cells, context);
    if (kind !== 'flight') {
      return kind;
    }
  }
  // A month's subtotal can carry that month's last date.
  if (SUBTOTAL_LABEL.test(readCell(cells, columns.airframe))) {
    return 'subtotal';
  }
  if (people.length === 0 || options.includesEveryPerson) {
    return 'flight';
  }
  const personKey = getPersonKey(readCell(cells, columns.person));
  if (personKey === '') {
    return 'personMissing';
  }
  return personKey === getPersonKey(options.person ?? '')
    ? 'flight'
    : 'otherPerson';
}
