import {buildPullRequest} from '@api/syncRequests';
import type {Membership, PullResponse} from '@bladetime/core';
import type {UnitDocument} from '@db/documents/unit';
import {mergePulledRecord} from './mergeRecords';
import type {SyncContext} from './syncContext';

/** Keeps the other fields of `unit` for as long as the user stays in the same unit. */
function mergeMembership(
  unit: UnitDocument | null,
  membership: Membership | null,
): UnitDocument | null {
  if (!membership) {
    return null;
  }
  return unit?.membership.unit.id === membership.unit.id
    ? {...unit, membership}
    : {membership, isStopSharingPending: false};
}

function storePage(
  {connection, logbook}: SyncContext,
  {changes, cursor, hasMore, membership}: PullResponse,
): Promise<void> {
  return connection.commitTransaction(({unit}, account) => ({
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
      unit: mergeMembership(unit, membership),
    },
  }));
}

/** Pulls every change after the cursor. Each page is stored with its cursor in one write. */
export async function pullRecords(context: SyncContext): Promise<void> {
  const {connection, reportProgress} = context;
  let recordCount = 0;
  let page: PullResponse;
  do {
    page = await connection.sendRequest(
      buildPullRequest(connection.getAccount().cursor),
    );
    await storePage(context, page);
    recordCount += page.changes.length;
    if (page.hasMore) {
      reportProgress({phase: 'pull', recordCount});
    }
  } while (page.hasMore);
}
