import {getHeaderKey} from '../columns/columnAliases';
import {readCell} from '../columns/columnLayout';
import {findHeaderField} from '../columns/columnMapping';
import {hasText, type CsvRow} from '../csv/parseCsvLines';
import {FORM_2408_GROUP} from '../csv/templates';

/** Under these headings, Day and Night are counts and not hours. */
const COUNT_HEADING = /land|ldg|take.?off|t\/o|approach/i;

function isSubheader(cells: readonly string[]): boolean {
  const fields = new Set(cells.map(findHeaderField).filter(Boolean));
  return fields.size > 1 && !fields.has('date') && !/\d/.test(cells.join(''));
}

/** A spreadsheet saves a merged heading in the first of its columns, and leaves the others blank. */
function mergeSubheader(
  headings: readonly string[],
  subheaders: readonly string[],
): string[] {
  const length = Math.max(headings.length, subheaders.length);
  let spanningHeading = '';
  return Array.from({length}, (_value, index) => {
    const heading = readCell(headings, index);
    const subheader = readCell(subheaders, index);
    spanningHeading = heading || spanningHeading;
    if (subheader === '') {
      return heading;
    }
    const joinedHeader = `${spanningHeading} ${subheader}`.trim();
    const needsHeading =
      findHeaderField(joinedHeader) ||
      findHeaderField(subheader) === 'total' ||
      findHeaderField(spanningHeading) === 'simulator' ||
      COUNT_HEADING.test(spanningHeading);
    return needsHeading ? joinedHeader : subheader;
  });
}

function countUsedCells(cells: readonly string[]): number {
  return cells.map(hasText).lastIndexOf(true) + 1;
}

/** Adds headers for the DA Form 2408-12 groups that rows have beyond those of the template. */
function extendGroupHeaders(
  headers: string[],
  rows: readonly CsvRow[],
): string[] {
  const extendedHeaders = headers.slice(0, countUsedCells(headers));
  const lastGroup = extendedHeaders.slice(-FORM_2408_GROUP.length);
  if (getHeaderKey(lastGroup.join()) !== getHeaderKey(FORM_2408_GROUP.join())) {
    return headers;
  }
  for (const {cells} of rows) {
    const cellCount = countUsedCells(cells);
    while (extendedHeaders.length < cellCount) {
      extendedHeaders.push(...FORM_2408_GROUP);
    }
  }
  return extendedHeaders;
}

/** Separates a header of one or two lines from the rows under it. */
export function splitHeader(tableRows: readonly CsvRow[]): {
  headers: string[];
  rows: CsvRow[];
} {
  const headers = tableRows[0]?.cells.map(cell => cell.trim()) ?? [];
  const secondCells = tableRows[1]?.cells ?? [];
  if (isSubheader(secondCells)) {
    return {
      headers: mergeSubheader(headers, secondCells),
      rows: tableRows.slice(2),
    };
  }
  const rows = tableRows.slice(1);
  return {headers: extendGroupHeaders(headers, rows), rows};
}
