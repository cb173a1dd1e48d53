import {
  deriveFlightIds,
  mapInBatches,
  matchStoredFlights,
  planImport,
  runSubtask,
  summarizeCandidates,
  type DraftChange,
  type ImportCandidate,
  type ImportDecisions,
  type ImportPlan,
  type ImportSourceType,
  type ImportTotals,
  type ParsedImport,
  type RejectedRow,
  type ImportJob,
  type Task,
  type TaskRunner,
} from '@bladetime/core';
import {v4 as generateUuid} from 'uuid';
import {buildMissingAirframeDrafts} from './airframeDrafts';
import {buildFlightTombstone, toFlightChange} from './flightActions';
import type {Edit, Logbook} from './Logbook';

interface ImportRequest {
  fileName: string;
  sourceType: ImportSourceType;
  parsedImport: ParsedImport;
  decisions: ImportDecisions;
}

export interface ImportResult {
  job: ImportJob;
  plan: ImportPlan;
  totals: ImportTotals;
  rejectedRows: readonly RejectedRow[];
}

function buildFlightDraft(
  {flight, importHash}: ImportCandidate,
  id: string,
  job: ImportJob,
): DraftChange {
  const source = job.sourceType === 'form2408' ? 'import2408' : 'importRecords';
  return toFlightChange({
    ...flight,
    id,
    source,
    importHash,
    importJobId: job.id,
  });
}

function* buildImportEdit(
  logbook: Logbook,
  request: ImportRequest,
): Task<{edit: Edit; result: ImportResult}> {
  const {fileName, sourceType, decisions} = request;
  const {candidates, rejectedRows} = request.parsedImport;
  const {flights, importJobs} = logbook.getState();
  const flightIds = yield* runSubtask(deriveFlightIds(candidates), 0, 0.7);
  const matches = yield* runSubtask(
    matchStoredFlights(candidates, flightIds, flights),
    0.7,
    0.9,
  );
  const plan = planImport(candidates, matches, decisions);
  const totals = summarizeCandidates(plan.addedCandidates);
  const airframeDrafts = buildMissingAirframeDrafts(
    logbook,
    totals.airframeNames.values(),
  );

  const job: ImportJob = {
    id: generateUuid(),
    sourceType,
    fileName,
    rowsTotal:
      plan.importedRowCount + plan.duplicateRowCount + rejectedRows.length,
    rowsImported: plan.importedRowCount,
    rowsDuplicate: plan.duplicateRowCount,
    rowsError: rejectedRows.length,
    replacedFlightIds: plan.replacedFlights.map(flight => flight.id),
    addedAirframeIds: airframeDrafts.map(draft => draft.record.id),
    createdAt: logbook.clock.getNow().toISOString(),
  };
  const draftsTask = mapInBatches(plan.addedCandidates, candidate => {
    const isIdInUse = matches.duplicates.get(candidate) === 'sameId';
    const derivedId = isIdInUse ? undefined : flightIds.get(candidate);
    return buildFlightDraft(candidate, derivedId ?? generateUuid(), job);
  });
  const flightDrafts = yield* runSubtask(draftsTask, 0.9, 0.95);
  const tombstoneDrafts = yield* runSubtask(
    mapInBatches(plan.replacedFlights, buildFlightTombstone),
    0.95,
    1,
  );

  return {
    edit: {
      drafts: [...airframeDrafts, ...tombstoneDrafts, ...flightDrafts],
      documents:
        flightDrafts.length > 0 ? {importJobs: [job, ...importJobs]} : {},
    },
    result: {job, plan, totals, rejectedRows},
  };
}

/**
 * Saves the flights, their new airframes and the job in one write. Duplicates are found again
 * inside that write, because a sync can change the logbook after the preview.
 */
export async function commitImport(
  logbook: Logbook,
  request: ImportRequest,
  runTask?: TaskRunner,
): Promise<ImportResult> {
  let result: ImportResult | undefined;
  await logbook.saveEdit(function* () {
    const importEdit = yield* buildImportEdit(logbook, request);
    result = importEdit.result;
    return importEdit.edit;
  }, runTask);
  if (!result) {
    throw new Error('saveEdit resolved without calling buildEdit');
  }
  return result;
}
