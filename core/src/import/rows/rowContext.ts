import type {CalendarDate, DateRange} from '../../calendar';
import {getFlightDateLimits} from '../../records';
import {visitInBatches, type Task} from '../../task';
import {
  buildColumnLayout,
  readCell,
  type ColumnLayout,
} from '../columns/columnLayout';
import type {ImportTable} from '../file/readImportTable';
import type {ImportOptions} from '../importOptions';
import {detectDateOrder, type AmbiguousDate} from '../values/detectDateOrder';
import {parseDate, type DateOrder, type ParsedDate} from '../values/parseDate';
import {AirframeResolver} from './AirframeResolver';
import {HoursReader} from './HoursReader';

/** The file-wide values that parsing one row reads. */
export interface RowContext extends ColumnLayout {
  table: ImportTable;
  options: ImportOptions;
  /** Bladetime's own CSV states every field, so nothing is inferred from it. */
  isVerbatim: boolean;
  dateLimits: DateRange;
  datesByText: ReadonlyMap<string, ParsedDate | null>;
  dateOrder: DateOrder;
  ambiguousDate: AmbiguousDate | null;
  /** Empty unless the file names several people. */
  people: string[];
  hoursReader: HoursReader;
  airframeResolver: AirframeResolver;
}

/** Returns the key by which names are compared. */
export function getPersonKey(name: string): string {
  return name.toUpperCase().replace(/[\s.,]/g, '');
}

export function* buildRowContext(
  table: ImportTable,
  options: ImportOptions,
  today: CalendarDate,
): Task<RowContext> {
  const layout = buildColumnLayout(options.mapping);
  const {columns} = layout;
  const datesByText = new Map<string, ParsedDate | null>();
  const peopleByKey = new Map<string, string>();

  yield* visitInBatches(table.rows, ({cells}) => {
    const dateText = readCell(cells, columns.date);
    if (!datesByText.has(dateText)) {
      datesByText.set(dateText, parseDate(dateText));
    }
    const person = readCell(cells, columns.person);
    if (person && datesByText.get(dateText)) {
      peopleByKey.set(getPersonKey(person), person);
    }
  });

  const {dateOrder, ambiguousDate} = detectDateOrder(datesByText);
  const isVerbatim = table.format.name === 'bladetime';
  return {
    ...layout,
    table,
    options,
    isVerbatim,
    dateLimits: getFlightDateLimits(today),
    datesByText,
    dateOrder: ambiguousDate ? (options.dateOrder ?? dateOrder) : dateOrder,
    ambiguousDate,
    people: peopleByKey.size > 1 ? [...peopleByKey.values()] : [],
    hoursReader: new HoursReader(table.headers),
    airframeResolver: new AirframeResolver(options, isVerbatim),
  };
}
