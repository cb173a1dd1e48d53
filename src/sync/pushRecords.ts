import {parseResponse} from '@api/apiClient';
import {ApiError} from '@api/ApiError';
import {buildPushRequest, type PushRequest} from '@api/syncRequests';
import {
  MAX_PUSH_BODY_BYTES,
  recordChangeSchema,
  splitIntoChunks,
  type PushResult,
} from '@bladetime/core';
import type {StoredEntry, StoredRecord} from '@db/storedRecord';
import {mergeDivergedRecord} from './mergeRecords';
import type {SyncContext} from './syncContext';
import {selectUnsyncedEntries} from './syncEntries';

// A UTF-16 code unit takes at most 3 bytes in UTF-8, which keeps a batch under the body limit.
const MAX_BATCH_JSON_LENGTH = MAX_PUSH_BODY_BYTES / 3;

interface Batch {
  entries: readonly StoredEntry[];
  request: PushRequest;
}

/** Serializes each batch when it is due, and halves one whose body is too long. */
function* generateBatches(
  pendingEntries: readonly StoredEntry[],
  batchSize: number,
): Generator<Batch> {
  for (const entries of splitIntoChunks(pendingEntries, batchSize)) {
    const request = buildPushRequest(entries);
    if (request.body.length > MAX_BATCH_JSON_LENGTH && entries.length > 1) {
      yield* generateBatches(entries, Math.ceil(entries.length / 2));
    } else {
      yield {entries, request};
    }
  }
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
  {entries, request}: Batch,
): Promise<void> {
  const {results, previousCursor, cursor} =
    await connection.sendRequest(request);

  await connection.commitTransaction((_state, account) => ({
    entries: entries.flatMap((sentEntry, index) => {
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
  let recordCount = 0;
  for (const batch of generateBatches(pending, context.batchSize)) {
    if (batch.entries.length < pending.length) {
      context.reportProgress({
        phase: 'push',
        recordCount,
        totalCount: pending.length,
      });
    }
    await pushBatch(context, batch);
    recordCount += batch.entries.length;
  }
}
