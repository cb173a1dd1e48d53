import {utf8fromString} from '@exodus/bytes/utf8.js';
import {parse as parseUuid, v5 as deriveUuid} from 'uuid';
import {TIME_CATEGORIES} from '../../records';
import {visitInBatches, type Task} from '../../task';
import type {ImportCandidate} from '../rows/importCandidate';

// Changing the namespace or the name format would give rows that were imported before new ids.
const FLIGHT_ID_NAMESPACE = parseUuid('6f0c1d7e-52b4-4a39-9c86-3e1b7a40d5f2');

export type FlightIds = ReadonlyMap<ImportCandidate, string>;

/**
 * Derives ids from content, so that two devices that import one file create the same flights.
 * `candidates` must hold all or none of the file's candidates with any one hash, in file order.
 */
export function* deriveFlightIds(
  candidates: readonly ImportCandidate[],
): Task<FlightIds> {
  const flightIds = new Map<ImportCandidate, string>();
  const occurrenceCounts = new Map<string, number>();

  yield* visitInBatches(candidates, candidate => {
    const tenths = TIME_CATEGORIES.map(
      category => candidate.flight.durationTenths[category],
    );
    const contentKey = `${candidate.importHash}|${tenths.join()}`;
    const occurrenceIndex = occurrenceCounts.get(contentKey) ?? 0;
    occurrenceCounts.set(contentKey, occurrenceIndex + 1);
    const name = utf8fromString(`${contentKey}|${occurrenceIndex}`);
    flightIds.set(candidate, deriveUuid(name, FLIGHT_ID_NAMESPACE));
  });
  return flightIds;
}
