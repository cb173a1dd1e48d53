import {getHeaderKey} from '../columns/columnAliases';
import {readCell} from '../columns/columnLayout';
import type {CsvRow} from '../csv/parseCsvLines';

/** Returns the type codes of ForeFlight's aircraft table by upper-case aircraft id. */
export function readAircraftTable(
  preambleRows: readonly CsvRow[],
): Map<string, string> {
  const airframesByTail = new Map<string, string>();
  let columns: {tail: number; airframe: number} | undefined;

  for (const {cells} of preambleRows) {
    if (columns) {
      airframesByTail.set(
        readCell(cells, columns.tail).toUpperCase(),
        readCell(cells, columns.airframe),
      );
    } else {
      const headerKeys = cells.map(getHeaderKey);
      const tail = headerKeys.indexOf('aircraftid');
      const airframe = headerKeys.indexOf('typecode');
      columns = tail >= 0 && airframe >= 0 ? {tail, airframe} : undefined;
    }
  }
  airframesByTail.delete('');
  return airframesByTail;
}
