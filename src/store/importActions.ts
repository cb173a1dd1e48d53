import {
  matchStoredFlights,
  planImport,
  summarizeCandidates,
  type DraftChange,
  type FlightIds,
  type ImportCandidate,
  type ImportDecisions,
  type ImportPlan,
  type ImportSourceType,
  type ImportTotals,
  type ParsedImport,
  type RejectedRow,
  type ImportJob,
} from '@bladetime/core';
import {v4 as generateUuid} from 'uuid';
import {buildMissingAirframeDrafts} from './airframeDrafts';
import {toFlightChange} from './flightActions';
import type {Edit, Logbook} from './Logbook';

interface ImportRequest {
  fileName: string;
  sourceType: ImportSourceType;
  parsedImport: ParsedImport;
  /** The derived id of every candidate. */
  flightIds: FlightIds;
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

function buildImportEdit(
  logbook: Logbook,
  request: ImportRequest,
): {edit: Edit; result: ImportResult} {
  const {fileName, sourceType, flightIds, decisions} = request;
  const {candidates, rejectedRows} = request.parsedImport;
  const {flights, importJobs} = logbook.getState();
  const matches = matchStoredFlights(candidates, flightIds, flights);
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
  const flightDrafts = plan.addedCandidates.map(candidate => {
    const isIdInUse = matches.duplicates.get(candidate) === 'sameId';
    const derivedId = isIdInUse ? undefined : flightIds.get(candidate);
    return buildFlightDraft(candidate, derivedId ?? generateUuid(), job);
  });
  const tombstoneDrafts = plan.replacedFlights.map(flight =>
    toFlightChange({...flight, deleted: true}),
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
): Promise<ImportResult> {
  let result: ImportResult | undefined;
  await logbook.saveEdit(() => {
    const importEdit = buildImportEdit(logbook, request);
    result = importEdit.result;
    return importEdit.edit;
  });
  if (!result) {
    throw new Error('saveEdit resolved without calling buildEdit');
  }
  return result;
}
