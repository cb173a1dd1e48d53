import Papa from 'papaparse';
import type {Task} from '../../task';
import {parseDate} from '../values/parseDate';

const MAX_BATCH_LINE_COUNT = 512;

export interface CsvRow {
  /** The 1-based line of the file on which the row starts. */
  line: number;
  cells: string[];
  hasUnmatchedQuote: boolean;
}

export function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

/** Two stray quotes, such as ditto marks, make the rows between them one valid cell. */
function containsQuotedRow(
  cells: readonly string[],
  delimiter: string,
): boolean {
  const lines = cells.join(delimiter).split('\n', 2);
  return (
    lines.length === 2 &&
    lines
      .map(line => line.split(delimiter))
      .every(
        lineCells =>
          lineCells.length === cells.length && lineCells.some(parseDate),
      )
  );
}

function parseBatch(text: string, delimiter: string) {
  const {data, errors} = Papa.parse<string[]>(text, {delimiter, newline: '\n'});
  const [papaError] = errors;
  const row = text.includes('"')
    ? data
        .slice(0, papaError?.row)
        .findIndex(cells => containsQuotedRow(cells, delimiter))
    : -1;
  return {
    data,
    quoteError: row === -1 ? papaError : {code: 'InvalidQuotes', row},
  };
}

/**
 * Returns the non-blank rows from `startIndex` on. A line with an unmatched quote becomes a row of
 * its own, because Papa would otherwise merge the lines after it into one cell.
 */
export function* parseCsvLines(
  lines: readonly string[],
  delimiter: string,
  startIndex: number,
  maxRowCount = Infinity,
): Task<CsvRow[]> {
  const rows: CsvRow[] = [];
  let lineIndex = startIndex;
  let batchLineCount = MAX_BATCH_LINE_COUNT;

  while (lineIndex < lines.length && rows.length < maxRowCount) {
    const endIndex = lineIndex + batchLineCount;
    const {data, quoteError} = parseBatch(
      lines.slice(lineIndex, endIndex).join('\n'),
      delimiter,
    );

    for (const cells of data.slice(0, quoteError?.row)) {
      if (cells.some(hasText)) {
        rows.push({line: lineIndex + 1, cells, hasUnmatchedQuote: false});
      }
      const hasQuotedCell = lines[lineIndex]?.includes('"');
      lineIndex += hasQuotedCell ? cells.join('').split('\n').length : 1;
    }

    if (!quoteError) {
      lineIndex = endIndex;
      batchLineCount = Math.min(batchLineCount * 2, MAX_BATCH_LINE_COUNT);
    } else if (quoteError.code === 'MissingQuotes' && endIndex < lines.length) {
      // The batch ended inside a multi-line cell. The next one starts at that row.
      batchLineCount *= quoteError.row === 0 ? 2 : 1;
    } else {
      const cells = lines[lineIndex]?.split(delimiter) ?? [];
      rows.push({line: lineIndex + 1, cells, hasUnmatchedQuote: true});
      lineIndex += 1;
      // Keeps the cost linear when many lines are malformed.
      batchLineCount = 1;
    }
    yield Math.min(lineIndex / lines.length, 1);
  }
  return rows;
}
