import type {ImportField} from '../columns/columnAliases';
import {findHeaderField} from '../columns/columnMapping';
import {hasText} from '../csv/parseCsvLines';
import {parseDate} from '../values/parseDate';
import {parseHours} from '../values/parseHours';

const DELIMITERS = ['\t', ';', ',', '|'];

/** ForeFlight's aircraft table and a report's summary can put hundreds of lines above the header. */
const MAX_PREAMBLE_LINE_COUNT = 2000;

/** A line with this many known headers ends the search, unless a better one follows closely. */
const CONFIDENT_FIELD_COUNT = 3;
const LOOKAHEAD_LINE_COUNT = 10;

interface TableLocation {
  delimiter: string;
  /** The index of the header line, or of the first row when there is no header. */
  startIndex: number;
  hasHeader: boolean;
}

function splitLine(line: string, delimiter: string): string[] {
  return line
    .replaceAll('"', '')
    .split(delimiter)
    .filter(hasText)
    .map(cell => cell.trim());
}

/** Returns 0 when a cell is a date, as in the title `Date:, 8 Jan 2027`, or `requiredField` is absent. */
export function countHeaderFields(
  cells: readonly string[],
  requiredField: ImportField,
): number {
  const fields = new Set(cells.map(findHeaderField));
  fields.delete(undefined);
  const isHeader =
    cells.length > 1 && fields.has(requiredField) && !cells.some(parseDate);
  return isHeader ? fields.size : 0;
}

function locateKnownHeader(
  lines: readonly string[],
  requiredField: ImportField,
): TableLocation | null {
  let location: TableLocation | null = null;
  let maxFieldCount = 0;
  let endIndex = lines.length;

  for (let lineIndex = 0; lineIndex < endIndex; lineIndex++) {
    for (const delimiter of DELIMITERS) {
      const fieldCount = countHeaderFields(
        splitLine(lines[lineIndex] ?? '', delimiter),
        requiredField,
      );
      if (fieldCount > maxFieldCount) {
        maxFieldCount = fieldCount;
        location = {delimiter, startIndex: lineIndex, hasHeader: true};
        if (fieldCount >= CONFIDENT_FIELD_COUNT) {
          endIndex = lineIndex + LOOKAHEAD_LINE_COUNT;
        }
      }
    }
  }
  return location;
}

function isHoursCell(cell: string): boolean {
  const hours = parseHours(cell);
  return hours !== 'blank' && hours !== 'invalid' && !parseDate(cell);
}

function isFlightRow(cells: readonly string[]): boolean {
  return cells.some(parseDate) && cells.some(isHoursCell);
}

/** Finds the first line with a date and hours, and takes the line above it as the header. */
function locateFirstFlight(lines: readonly string[]): TableLocation | null {
  let previousIndex = -1;
  for (const [lineIndex, line] of lines.entries()) {
    const delimiter = DELIMITERS.find(candidate =>
      isFlightRow(splitLine(line, candidate)),
    );
    if (delimiter) {
      const headers = splitLine(lines[previousIndex] ?? '', delimiter);
      const hasHeader = headers.length > 1;
      return {
        delimiter,
        startIndex: hasHeader ? previousIndex : lineIndex,
        hasHeader,
      };
    }
    if (/[^\s,;|]/.test(line)) {
      previousIndex = lineIndex;
    }
  }
  return null;
}

/** Finds the flight table and its delimiter, below any titles. */
export function locateTable(lines: readonly string[]): TableLocation | null {
  const firstLines = lines.slice(0, MAX_PREAMBLE_LINE_COUNT);
  return (
    locateKnownHeader(firstLines, 'date') ??
    locateFirstFlight(firstLines) ??
    locateKnownHeader(firstLines, 'airframe')
  );
}
