import {groupByKey} from '../../collections';
import {
  sumDurations,
  TIME_CATEGORIES,
  type DurationTenths,
  type Flight,
} from '../../records';
import {runSubtask, visitInBatches, type Task} from '../../task';
import {
  computeImportHash,
  type ImportCandidate,
  type ImportedFlight,
} from '../rows/importCandidate';
import type {FlightIds} from './deriveFlightIds';

export type DuplicateReason = 'sameId' | 'sameHash' | 'sameDaySum';

/** A date and airframe for which the file and the logbook have different hours. */
export interface DayConflict extends Pick<Flight, 'date' | 'airframeId'> {
  /** Changes with `storedFlights`, so that a choice never applies to a flight that the user did not see. */
  key: string;
  candidates: readonly ImportCandidate[];
  storedFlights: readonly Flight[];
}

export interface ImportMatches {
  duplicates: ReadonlyMap<ImportCandidate, DuplicateReason>;
  conflicts: readonly DayConflict[];
}

/** Each step moves candidates into `duplicates` and removes the flights that they matched. */
interface MatchState {
  candidates: readonly ImportCandidate[];
  duplicates: Map<ImportCandidate, DuplicateReason>;
  unmatchedFlightsById: Map<string, Flight>;
}

export function getDayKey({date, airframeId}: ImportedFlight): string {
  return `${date}|${airframeId}`;
}

function hasEqualHours(left: DurationTenths, right: DurationTenths): boolean {
  return TIME_CATEGORIES.every(category => left[category] === right[category]);
}

function matchById(state: MatchState, flightIds: FlightIds): void {
  flightIds.forEach((id, candidate) => {
    if (state.unmatchedFlightsById.delete(id)) {
      state.duplicates.set(candidate, 'sameId');
    }
  });
}

function* matchByHash({
  candidates,
  duplicates,
  unmatchedFlightsById,
}: MatchState): Task<void> {
  const candidatesByHash = groupByKey(
    candidates.filter(candidate => !duplicates.has(candidate)),
    candidate => candidate.importHash,
  );

  function markDuplicates(
    getHash: (flight: Flight) => string | null,
    {requiresEqualHours}: {requiresEqualHours: boolean},
  ): Task<void> {
    return visitInBatches([...unmatchedFlightsById.values()], flight => {
      const group = candidatesByHash.get(getHash(flight) ?? '') ?? [];
      const match = group.find(
        candidate =>
          !requiresEqualHours ||
          hasEqualHours(candidate.flight.durationTenths, flight.durationTenths),
      );
      if (match) {
        group.splice(group.indexOf(match), 1);
        duplicates.set(match, 'sameHash');
        unmatchedFlightsById.delete(flight.id);
      }
    });
  }

  yield* runSubtask(
    markDuplicates(computeImportHash, {requiresEqualHours: true}),
    0,
    0.4,
  );
  yield* runSubtask(
    markDuplicates(computeImportHash, {requiresEqualHours: false}),
    0.4,
    0.8,
  );
  // An imported flight that was edited since still matches the row that it came from.
  yield* runSubtask(
    markDuplicates(flight => flight.importHash, {requiresEqualHours: false}),
    0.8,
    1,
  );
}

function* matchByDay({
  candidates,
  duplicates,
  unmatchedFlightsById,
}: MatchState): Task<DayConflict[]> {
  const flightsByDay = groupByKey(unmatchedFlightsById.values(), getDayKey);
  const candidatesByDay = groupByKey(
    candidates.filter(candidate => !duplicates.has(candidate)),
    candidate => getDayKey(candidate.flight),
  );

  const conflicts: DayConflict[] = [];
  yield* visitInBatches([...candidatesByDay], ([dayKey, dayCandidates]) => {
    const storedFlights = flightsByDay.get(dayKey);
    if (!storedFlights?.[0]) {
      return;
    }
    const fileSum = sumDurations(dayCandidates.map(({flight}) => flight));
    if (hasEqualHours(fileSum, sumDurations(storedFlights))) {
      dayCandidates.forEach(candidate =>
        duplicates.set(candidate, 'sameDaySum'),
      );
    } else {
      const {date, airframeId} = storedFlights[0];
      const key = storedFlights
        .map(({id, updatedAt}) => `${id}@${updatedAt}`)
        .sort()
        .join();
      conflicts.push({
        key,
        date,
        airframeId,
        candidates: dayCandidates,
        storedFlights,
      });
    }
  });
  return conflicts;
}

/**
 * Compares candidates with live flights: by id, then by hash, then by each day's sums. A stored
 * flight matches once, and candidates are never compared with each other.
 */
export function* matchStoredFlights(
  candidates: readonly ImportCandidate[],
  flightIds: FlightIds,
  storedFlights: readonly Flight[],
): Task<ImportMatches> {
  const state: MatchState = {
    candidates,
    duplicates: new Map(),
    unmatchedFlightsById: new Map(
      storedFlights.map(flight => [flight.id, flight]),
    ),
  };
  matchById(state, flightIds);
  yield* runSubtask(matchByHash(state), 0, 0.6);
  const conflicts = yield* runSubtask(matchByDay(state), 0.6, 1);
  return {duplicates: state.duplicates, conflicts};
}
