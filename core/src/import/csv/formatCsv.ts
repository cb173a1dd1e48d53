import Papa from 'papaparse';

// Without a byte-order mark, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';

// Leading apostrophes are part of the pattern so that `unescapeFormula` is an exact inverse.
const FORMULA_PREFIX = /^['\s]*[=+\-@\t\r]/;

/** Returns CSV text. A cell that a spreadsheet would evaluate is prefixed with an apostrophe. */
export function formatCsv(rows: readonly (readonly string[])[]): string {
  const text = Papa.unparse([...rows], {escapeFormulae: FORMULA_PREFIX});
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

/** Removes the apostrophe that `formatCsv` added. */
export function unescapeFormula(cell: string): string {
  return cell[0] === "'" && FORMULA_PREFIX.test(cell) ? cell.slice(1) : cell;
}
