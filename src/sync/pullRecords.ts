import {buildPullRequest} from '@api/syncRequests';
import type {PullResponse} from '@bladetime/core';
import {mergePulledRecord} from './mergeRecords';
import type {SyncContext} from './syncContext';
import {mergeMembership} from './unit/membershipDocuments';

function storePage(
  {connection, logbook}: SyncContext,
  {changes, cursor, hasMore, membership}: PullResponse,
): Promise<void> {
  return connection.commitTransaction((state, account) => ({
    entries: changes.flatMap(change => {
      const {type, record} = change;
      const stored = mergePulledRecord(
        logbook.getStoredRecord(type, record.id),
        change,
      );
      return stored ? [{type, stored}] : [];
    }),
    documents: {
      account: {
        ...account,
        cursor,
        lastSyncedAt: hasMore
          ? account.lastSyncedAt
          : logbook.clock.getNow().toISOString(),
      },
      ...mergeMembership(state, membership, {
        hasRemoteChanges: changes.length > 0,
      }),
    },
  }));
}

/** Pulls every change after the cursor. Each page is stored with its cursor in one write. */
export async function pullRecords(context: SyncContext): Promise<void> {
  const {connection, batchSize, reportProgress} = context;
  let recordCount = 0;
  let page: PullResponse;
  do {
    page = await connection.sendRequest(
      buildPullRequest({
        since: connection.getAccount().cursor,
        limit: batchSize,
      }),
    );
    await storePage(context, page);
    recordCount += page.changes.length;
    if (page.hasMore) {
      reportProgress({phase: 'pull', recordCount});
    }
  } while (page.hasMore);
}
