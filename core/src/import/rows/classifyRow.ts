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

function classifyUndatedRow(
  cells: readonly string[],
  headers: readonly string[],
): RowKind {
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
  return cells.some(cell => /total/i.test(cell)) ? 'subtotal' : 'flight';
}

/** A malformed row is a `flight`, so that parsing it reports the reason. */
export function classifyRow(
  cells: readonly string[],
  context: RowContext,
): RowKind {
  const {columns, datesByText, people, options, table} = context;
  if (!datesByText.get(readCell(cells, columns.date))) {
    const kind = classifyUndatedRow(cells, table.headers);
    if (kind !== 'flight') {
      return kind;
    }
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
