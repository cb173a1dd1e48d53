import type {ImportTable} from '../file/readImportTable';
import {readCell} from './columnLayout';
import {findHeaderField, type ColumnMapping} from './columnMapping';

const SAMPLE_ROW_COUNT = 200;

/** Whole numbers are left out, because they are usually counts of landings or approaches. */
const FRACTIONAL_HOURS = /^\d?[.,:]\d\d?$/;

/** Returns the first unknown header of a hand-made spreadsheet whose column looks like hours. */
export function findUnmappedHoursHeader(
  {format, headers, rows}: ImportTable,
  mapping: ColumnMapping,
): string | undefined {
  const sampleRows =
    format.name === 'spreadsheet' ? rows.slice(0, SAMPLE_ROW_COUNT) : [];
  return headers.find(
    (header, index) =>
      header !== '' &&
      mapping[index] === null &&
      !findHeaderField(header) &&
      sampleRows.some(({cells}) =>
        FRACTIONAL_HOURS.test(readCell(cells, index)),
      ),
  );
}
