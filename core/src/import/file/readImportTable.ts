import {utf8toString} from '@exodus/bytes/utf8.js';
import {completeTask, type Task} from '../../task';
import {detectFileFormat, type FileFormat} from '../columns/fileFormats';
import {parseCsvLines, type CsvRow} from '../csv/parseCsvLines';
import {ImportFileError} from './ImportFileError';
import {locateTable} from './locateTable';
import {readAircraftTable} from './readAircraftTable';
import {splitHeader} from './splitHeader';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const MAX_ROW_COUNT = 50_000;

export interface ImportTable {
  format: FileFormat;
  /** Empty strings when the file has no header. */
  headers: readonly string[];
  /** The non-blank rows under the header. */
  rows: readonly CsvRow[];
  /** Airframe names by upper-case tail number, from a table above the header. */
  airframesByTail: ReadonlyMap<string, string>;
}

/** Throws an `ImportFileError`, so that an oversized file need not be read into memory. */
export function assertImportFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ImportFileError(
      'tooLarge',
      `sizeBytes must be at most ${MAX_FILE_BYTES}, received ${sizeBytes}`,
    );
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes);
  } catch {
    throw new ImportFileError('notText', 'bytes must be valid UTF-8');
  }
}

function splitLines(text: string): string[] {
  // A PDF, or UTF-16 with no byte-order mark, can also be valid UTF-8.
  if (text.includes('\0') || text.startsWith('%PDF-')) {
    throw new ImportFileError('notText', 'text must not be binary data');
  }
  return text.replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n');
}

/** Finds the flight table in a CSV file. Throws an `ImportFileError` when the file is refused. */
export function* readImportTable(bytes: Uint8Array): Task<ImportTable> {
  assertImportFileSize(bytes.length);
  const lines = splitLines(decodeText(bytes));
  const location = locateTable(lines);
  if (!location) {
    throw new ImportFileError(
      'noRows',
      'lines must contain a header or a flight row',
    );
  }

  const {delimiter, startIndex, hasHeader} = location;
  // Two header lines and one row over the limit are enough to refuse the file.
  const tableRows = yield* parseCsvLines(
    lines,
    delimiter,
    startIndex,
    MAX_ROW_COUNT + 3,
  );
  const {headers, rows} = hasHeader
    ? splitHeader(tableRows)
    : {headers: tableRows[0]?.cells.map(() => '') ?? [], rows: tableRows};
  if (rows.length === 0 || rows.length > MAX_ROW_COUNT) {
    throw new ImportFileError(
      rows.length === 0 ? 'noRows' : 'tooManyRows',
      `rows.length must be between 1 and ${MAX_ROW_COUNT}, received ${rows.length}`,
    );
  }

  const preambleRows = completeTask(
    parseCsvLines(lines.slice(0, startIndex), delimiter, 0),
  );
  return {
    format: detectFileFormat(headers),
    headers,
    rows,
    airframesByTail: readAircraftTable(preambleRows),
  };
}
