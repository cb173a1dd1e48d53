import type {CalendarDate} from '../../calendar';
import type {Flight} from '../../records';
import {runSubtask, type Task} from '../../task';
import type {ImportTable} from '../file/readImportTable';
import type {ImportOptions} from '../importOptions';
import {getImportHashDate} from '../rows/importCandidate';
import {parseImportRows, type ParsedImport} from '../rows/parseImportRows';
import {deriveFlightIds} from './deriveFlightIds';
import {matchStoredFlights, type ImportMatches} from './matchStoredFlights';

export interface ImportPreview extends ParsedImport, ImportMatches {}

/** Parses every row of `table` and compares the flights with the logbook's live flights. */
export function* previewImport(
  table: ImportTable,
  options: ImportOptions,
  {today, flights}: {today: CalendarDate; flights: readonly Flight[]},
): Task<ImportPreview> {
  const parsedImport = yield* runSubtask(
    parseImportRows(table, options, today),
    0,
    0.7,
  );
  // A row can match only a flight that has the row's date, or had it when it was imported.
  const storedDates = new Set(
    flights.flatMap(({date, importHash}) =>
      importHash ? [date, getImportHashDate(importHash)] : date,
    ),
  );
  const candidates = parsedImport.candidates.filter(({flight}) =>
    storedDates.has(flight.date),
  );

  // Deriving an id is slow, and only a row whose hash a flight carries can have that flight's id.
  const storedHashes = new Set(flights.map(flight => flight.importHash));
  const knownCandidates = candidates.filter(candidate =>
    storedHashes.has(candidate.importHash),
  );
  const flightIds = yield* runSubtask(
    deriveFlightIds(knownCandidates),
    0.7,
    0.9,
  );
  const matches = yield* runSubtask(
    matchStoredFlights(candidates, flightIds, flights),
    0.9,
    1,
  );
  return {...parsedImport, ...matches};
}
