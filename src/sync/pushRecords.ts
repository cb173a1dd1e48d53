import {parseResponse} from '@api/apiClient';
import {ApiError} from '@api/ApiError';
import {buildPushRequest} from '@api/syncRequests';
import {
  MAX_PUSH_BODY_BYTES,
  recordChangeSchema,
  type PushResult,
} from '@bladetime/core';
import type {StoredEntry, StoredRecord} from '@db/storedRecord';
import {mergeDivergedRecord} from './mergeRecords';
import type {SyncContext} from './syncContext';
import {selectUnsyncedEntries} from './syncEntries';

// A UTF-16 code unit takes at most 3 bytes in UTF-8, which keeps a batch under the body limit.
const MAX_BATCH_JSON_LENGTH = MAX_PUSH_BODY_BYTES / 3;

function splitIntoBatches(
  entries: readonly StoredEntry[],
  batchSize: number,
): StoredEntry[][] {
  const batches: StoredEntry[][] = [];
  let batchJsonLength = 0;
  for (const entry of entries) {
    const jsonLength = JSON.stringify(entry).length;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < batchSize &&
      batchJsonLength + jsonLength <= MAX_BATCH_JSON_LENGTH
    ) {
      batch.push(entry);
      batchJsonLength += jsonLength;
    } else {
      batches.push([entry]);
      batchJsonLength = jsonLength;
    }
  }
  return batches;
}

function applyPushResult(
  {type, stored: {record}}: StoredEntry,
  result: PushResult | undefined,
): StoredRecord {
  if (result?.outcome === 'rejected') {
    return {record, syncState: 'rejected', rejectionMessage: result.message};
  }
  if (result?.type !== type || result.id !== record.id) {
    throw new ApiError(
      'invalidResponse',
      `results has no entry for ${type} ${record.id}`,
    );
  }
  if (!result.record) {
    return {record, syncState: 'synced'};
  }
  const serverChange = parseResponse(recordChangeSchema, result);
  return result.outcome === 'conflict'
    ? mergeDivergedRecord(record, serverChange)
    : {record: serverChange.record, syncState: 'synced'};
}

async function pushBatch(
  {connection, logbook}: SyncContext,
  batch: readonly StoredEntry[],
): Promise<void> {
  const {results, previousCursor, cursor} = await connection.sendRequest(
    buildPushRequest(batch),
  );

  await connection.commitTransaction((_state, account) => ({
    entries: batch.flatMap((sentEntry, index) => {
      const {type, stored} = sentEntry;
      const isEditedSinceSent =
        logbook.getStoredRecord(type, stored.record.id)?.record !==
        stored.record;
      return isEditedSinceSent
        ? []
        : [{type, stored: applyPushResult(sentEntry, results[index])}];
    }),
    documents:
      account.cursor === previousCursor ? {account: {...account, cursor}} : {},
  }));
}

/** Pushes the records that are pending now. One saved during the push waits for the next run. */
export async function pushRecords(context: SyncContext): Promise<void> {
  const {pending} = selectUnsyncedEntries(context.logbook.getState());
  const batches = splitIntoBatches(pending, context.batchSize);
  let recordCount = 0;
  for (const batch of batches) {
    if (batches.length > 1) {
      context.reportProgress({
        phase: 'push',
        recordCount,
        totalCount: pending.length,
      });
    }
    await pushBatch(context, batch);
    recordCount += batch.length;
  }
}
