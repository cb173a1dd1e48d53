import {
  getDayKey,
  mapInBatches,
  type Airframe,
  type Flight,
  type ImportJob,
  type Task,
  type TaskRunner,
} from '@bladetime/core';
import {buildAirframeTombstone} from './airframeDrafts';
import {buildFlightTombstone, toFlightChange} from './flightActions';
import type {Edit, Logbook} from './Logbook';
import type {LogbookState} from './logbookState';

/** Returns the flights that `job` replaced and that are still deleted. */
function listReplacedFlights(logbook: Logbook, job: ImportJob): Flight[] {
  return job.replacedFlightIds.flatMap(id => {
    const flight = logbook.getStoredRecord('flight', id)?.record;
    return flight?.deleted ? [flight] : [];
  });
}

/**
 * Where a later job replaced the undone job's flights in turn, restoring the originals would double
 * that day. They are reassigned to the later job, which restores them when it is undone.
 */
function reassignReplacedFlights(
  logbook: Logbook,
  undoneJob: ImportJob,
): {importJobs: ImportJob[]; restoredFlights: Flight[]} {
  let restoredFlights = listReplacedFlights(logbook, undoneJob);
  const isFromUndoneJob = (flight: Flight) =>
    flight.importJobId === undoneJob.id;
  const importJobs: ImportJob[] = [];

  for (const job of logbook.getState().importJobs) {
    if (job.id !== undoneJob.id) {
      const replacedFlights = listReplacedFlights(logbook, job);
      const dayKeys = new Set(
        replacedFlights.filter(isFromUndoneJob).map(getDayKey),
      );
      const replacedFlightIds = [
        ...replacedFlights.filter(flight => !isFromUndoneJob(flight)),
        ...restoredFlights.filter(flight => dayKeys.has(getDayKey(flight))),
      ].map(flight => flight.id);
      importJobs.push({...job, replacedFlightIds});
      restoredFlights = restoredFlights.filter(
        flight => !dayKeys.has(getDayKey(flight)),
      );
    }
  }
  return {importJobs, restoredFlights};
}

function listUnusedAirframes(
  state: LogbookState,
  job: ImportJob,
  remainingFlights: readonly Flight[],
): Airframe[] {
  const usedAirframeIds = new Set([
    ...[...remainingFlights, ...state.rules, ...state.openingTotals].map(
      record => record.airframeId,
    ),
    ...state.rules.flatMap(rule => rule.similarAirframeIds),
  ]);
  return state.airframes.filter(
    ({id}) => job.addedAirframeIds.includes(id) && !usedAirframeIds.has(id),
  );
}

function* buildUndoEdit(logbook: Logbook, job: ImportJob): Task<Edit> {
  const state = logbook.getState();
  const {importJobs, restoredFlights} = reassignReplacedFlights(logbook, job);
  const importedFlights = state.flights.filter(
    flight => flight.importJobId === job.id,
  );
  const unusedAirframes = listUnusedAirframes(state, job, [
    ...state.flights.filter(flight => flight.importJobId !== job.id),
    ...restoredFlights,
  ]);
  const tombstones = yield* mapInBatches(importedFlights, buildFlightTombstone);

  return {
    drafts: [
      ...tombstones,
      ...restoredFlights.map(flight =>
        toFlightChange({...flight, deleted: false}),
      ),
      ...unusedAirframes.map(buildAirframeTombstone),
    ],
    documents: {importJobs},
  };
}

/** Deletes a job with its flights and unused new airframes, and restores the flights that it replaced. */
export function undoImport(
  logbook: Logbook,
  jobId: string,
  runTask?: TaskRunner,
): Promise<void> {
  return logbook.saveEdit(({importJobs}) => {
    const job = importJobs.find(({id}) => id === jobId);
    return job ? buildUndoEdit(logbook, job) : {drafts: []};
  }, runTask);
}
