import type {ImportTable} from '../file/readImportTable';
import {parseConditionSymbol} from '../values/armySymbols';
import {readCell} from './columnLayout';
import {
  findHeaderField,
  hasBaseConditionColumns,
  remapColumn,
  type ColumnMapping,
} from './columnMapping';

const SAMPLE_ROW_COUNT = 300;

/** Integers are excluded, because they are usually counts of landings or approaches. */
const FRACTIONAL_HOURS = /^\d?[.,:]\d\d?$/;

/** Returns a column's distinct non-blank values, from rows spread over the whole table. */
export function sampleColumnValues(
  {rows}: ImportTable,
  columnIndex: number,
): string[] {
  const step = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  const values = new Set<string>();
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += step) {
    values.add(readCell(rows[rowIndex]?.cells ?? [], columnIndex));
  }
  return [...values].filter(Boolean);
}

/** One distinct letter is ambiguous: a column of N can mean "no". */
function areConditionSymbols(values: string[]): boolean {
  return values.join('').length > 1 && values.every(parseConditionSymbol);
}

/** Maps a column of conditions by its values. Left unmapped, every hour would be counted as day. */
export function inferConditionColumn(
  table: ImportTable,
  mapping: ColumnMapping,
): ColumnMapping {
  if (mapping.includes('condition') || hasBaseConditionColumns(mapping)) {
    return mapping;
  }
  const columnIndex = table.headers.findIndex(
    (header, index) =>
      mapping[index] === null &&
      !findHeaderField(header) &&
      areConditionSymbols(sampleColumnValues(table, index)),
  );
  return columnIndex === -1
    ? mapping
    : remapColumn(mapping, columnIndex, 'condition');
}

/** Returns the index of the first column that has fractional hours and is not imported, or -1. */
export function findUnmappedHoursColumn(
  table: ImportTable,
  mapping: ColumnMapping,
): number {
  // A logbook app's other columns, such as PIC and cross-country, repeat the total.
  const {name, sourceType} = table.format;
  if (sourceType === 'otherLogbook' && name !== 'spreadsheet') {
    return -1;
  }
  return table.headers.findIndex(
    (header, index) =>
      mapping[index] === null &&
      findHeaderField(header) !== 'total' &&
      sampleColumnValues(table, index).some(value =>
        FRACTIONAL_HOURS.test(value),
      ),
  );
}
