import {unescapeFormula} from '../csv/formatCsv';
import type {RowContext} from './rowContext';

/** Returns a cell of free text: as it was entered for Bladetime's own CSV, otherwise trimmed. */
export function readText(
  cells: readonly string[],
  columnIndex: number | undefined,
  {isVerbatim}: RowContext,
): string {
  const cell = columnIndex === undefined ? undefined : cells[columnIndex];
  if (!cell) {
    return '';
  }
  return isVerbatim ? unescapeFormula(cell) : cell.trim();
}
