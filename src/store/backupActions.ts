import {
  compareStrings,
  groupByKey,
  listRestoreWrites,
  mergeEditIds,
  planRestore,
  RECORD_TYPES,
  toRecordChange,
  type Backup,
  type LogbookRecord,
  type RecordChange,
  type RestorePlan,
  type ImportJob,
  type Task,
  type TaskRunner,
} from '@bladetime/core';
import type {StoredEntry} from '@db/storedRecord';
import {v4 as generateUuid} from 'uuid';
import type {Logbook} from './Logbook';
import {selectInitialSyncState, type LogbookState} from './logbookState';

interface RestoreOptions {
  overwritesConflicts?: boolean;
  runTask?: TaskRunner;
}

/** Omits sync states, the account, the cursor, the unit and preferences: they belong to this device. */
export function createBackup(logbook: Logbook): Backup {
  const {storedRecords, importJobs} = logbook.getState();
  return {
    createdAt: logbook.clock.getNow().toISOString(),
    records: RECORD_TYPES.flatMap(type =>
      storedRecords[type].map(({record}) => toRecordChange(type, record)),
    ),
    importJobs,
  };
}

export function previewRestore(
  logbook: Logbook,
  backup: Backup,
): Task<RestorePlan> {
  return planRestore(
    backup.records,
    ({type, record}) => logbook.getStoredRecord(type, record.id)?.record,
  );
}

/** Returns the backup's content as a new edit on top of both versions. */
function buildResolvedRecord(
  logbook: Logbook,
  {type, record}: RecordChange,
): LogbookRecord {
  const localRecord =
    logbook.getStoredRecord(type, record.id)?.record ?? record;
  return {
    ...record,
    editIds: [...mergeEditIds(localRecord, record), generateUuid()],
    updatedAt: logbook.clock.getNow().toISOString(),
  };
}

/** Omits a job of the backup whose flights are all deleted here, because it was undone. */
function mergeImportJobs(
  {importJobs, storedRecords}: LogbookState,
  backup: Backup,
): ImportJob[] {
  const flightsByJobId = groupByKey(
    storedRecords.flight,
    ({record}) => record.importJobId,
  );
  const backupJobs = backup.importJobs.filter(
    job => !flightsByJobId.get(job.id)?.every(({record}) => record.deleted),
  );
  const jobsById = new Map(
    [...backupJobs, ...importJobs].map(job => [job.id, job]),
  );
  return [...jobsById.values()].sort((left, right) =>
    compareStrings(right.createdAt, left.createdAt),
  );
}

/**
 * Merges `backup` in one write and returns the plan that was applied. The plan is computed again
 * inside that write, because a sync can change the logbook after a preview.
 */
export async function restoreBackup(
  logbook: Logbook,
  backup: Backup,
  {overwritesConflicts = false, runTask}: RestoreOptions = {},
): Promise<RestorePlan> {
  let plan: RestorePlan = {};
  await logbook.commitTransaction(function* (state) {
    plan = yield* previewRestore(logbook, backup);
    const syncState = selectInitialSyncState(state);
    const overwrites = (overwritesConflicts ? (plan.conflict ?? []) : []).map(
      change => ({
        type: change.type,
        record: buildResolvedRecord(logbook, change),
      }),
    );
    return {
      entries: [...listRestoreWrites(plan), ...overwrites].map(
        ({type, record}): StoredEntry => ({type, stored: {record, syncState}}),
      ),
      documents: {importJobs: mergeImportJobs(state, backup)},
    };
  }, runTask);
  return plan;
}
