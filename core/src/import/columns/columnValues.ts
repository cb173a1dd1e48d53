import type {ImportTable} from '../file/readImportTable';
import {parseConditionSymbol} from '../values/armySymbols';
import {readCell} from './columnLayout';
import {
  findHeaderField,
  hasCategoryColumns,
  remapColumn,
  type ColumnMapping,
} from './columnMapping';

const SAMPLE_ROW_COUNT = 200;

/** Whole numbers are left out, because they are usually counts of landings or approaches. */
const FRACTIONAL_HOURS = /^\d?[.,:]\d\d?$/;

/** Returns a column's distinct non-blank values in the first rows. */
export function sampleColumnValues(
  {rows}: ImportTable,
  columnIndex: number,
): string[] {
  const values = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({cells}) => readCell(cells, columnIndex));
  return [...new Set(values)].filter(Boolean);
}

/** Returns the index of the first unmapped column with an unknown header and matching values, or -1. */
function findUnknownColumn(
  table: ImportTable,
  mapping: ColumnMapping,
  isMatch: (values: string[]) => boolean,
): number {
  return table.headers.findIndex(
    (header, index) =>
      mapping[index] === null &&
      !findHeaderField(header) &&
      isMatch(sampleColumnValues(table, index)),
  );
}

/** A lone letter proves nothing: a column of N can mean "no". */
function areConditionSymbols(values: string[]): boolean {
  return values.join('').length > 1 && values.every(parseConditionSymbol);
}

/** Maps a column of conditions by its values. Left unmapped, every hour would be counted as day. */
export function inferConditionColumn(
  table: ImportTable,
  mapping: ColumnMapping,
): ColumnMapping {
  if (mapping.includes('condition') || hasCategoryColumns(mapping)) {
    return mapping;
  }
  const columnIndex = findUnknownColumn(table, mapping, areConditionSymbols);
  return columnIndex === -1
    ? mapping
    : remapColumn(mapping, columnIndex, 'condition');
}

/** Returns the first unknown header of a hand-made spreadsheet whose column looks like hours. */
export function findUnmappedHoursHeader(
  table: ImportTable,
  mapping: ColumnMapping,
): string | undefined {
  if (table.format.name !== 'spreadsheet') {
    return undefined;
  }
  const columnIndex = findUnknownColumn(table, mapping, values =>
    values.some(value => FRACTIONAL_HOURS.test(value)),
  );
  return table.headers[columnIndex] || undefined;
}
