import {readCell} from '../columns/columnLayout';
import {parseHours} from '../values/parseHours';
import {RowError} from './RowError';

/** Reads the hours cells of one file, parsing each distinct text once. */
export class HoursReader {
  /** How many of the cells read so far were rounded to a tenth. */
  roundedCount = 0;
  private readonly cache = new Map<string, ReturnType<typeof parseHours>>();
  private readonly headers: readonly string[];

  constructor(headers: readonly string[]) {
    this.headers = headers;
  }

  /** Returns null for a blank cell or an unmapped field. Throws a `RowError` for other text. */
  readTenths(
    cells: readonly string[],
    columnIndex: number | undefined,
  ): number | null {
    const cell = columnIndex === undefined ? undefined : cells[columnIndex];
    if (!cell) {
      return null;
    }
    let hours = this.cache.get(cell);
    if (!hours) {
      hours = parseHours(cell.trim());
      this.cache.set(cell, hours);
    }
    if (hours === 'invalid') {
      const header = readCell(this.headers, columnIndex);
      throw new RowError({code: 'hoursInvalid', text: cell.trim(), header});
    }
    if (hours === 'blank') {
      return null;
    }
    if (hours.isRounded) {
      this.roundedCount += 1;
    }
    return hours.tenths;
  }
}
