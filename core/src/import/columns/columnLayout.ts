import {TIME_CATEGORIES, type TimeCategory} from '../../records';
import {IMPORT_FIELDS, type ImportField} from './columnAliases';
import {findColumns, type ColumnMapping} from './columnMapping';

/** The column index of each mapped field. */
export type ColumnIndexes = Partial<Record<ImportField, number>>;

export interface ColumnLayout {
  columns: ColumnIndexes;
  /** The duty, condition, hours and seat columns of each group. Empty when hours are by category. */
  conditionGroups: ColumnIndexes[];
  /** The time categories that have a column of their own. */
  mappedCategories: TimeCategory[];
}

export function buildColumnLayout(mapping: ColumnMapping): ColumnLayout {
  const dutyColumns = findColumns(mapping, 'dutyPosition');
  const totalColumns = findColumns(mapping, 'total');
  const seatColumns = findColumns(mapping, 'seat');
  // A single duty or seat column applies to every group.
  const selectColumn = (columns: number[], groupIndex: number) =>
    columns[columns.length === 1 ? 0 : groupIndex];

  return {
    columns: Object.fromEntries(
      IMPORT_FIELDS.map(field => [field, findColumns(mapping, field)[0]]),
    ),
    conditionGroups: findColumns(mapping, 'condition').map(
      (condition, groupIndex) => ({
        condition,
        total: totalColumns[groupIndex],
        dutyPosition: selectColumn(dutyColumns, groupIndex),
        seat: selectColumn(seatColumns, groupIndex),
      }),
    ),
    mappedCategories: TIME_CATEGORIES.filter(field => mapping.includes(field)),
  };
}

/** Returns the trimmed cell; an unmapped field or a cell past the row's end is empty. */
export function readCell(
  cells: readonly string[],
  columnIndex: number | undefined,
): string {
  return columnIndex === undefined ? '' : (cells[columnIndex]?.trim() ?? '');
}
