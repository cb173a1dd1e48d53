import {hasErrorCode} from '@api/ApiError';
import {
  buildStopSharingRequest,
  buildUploadSnapshotRequest,
} from '@api/unitRequests';
import {buildSnapshotContent, toCalendarDate} from '@bladetime/core';
import {selectReadinessItems} from '@store/readinessItems';
import type {SyncContext} from '../syncContext';
import {updateMembership} from './membershipDocuments';
import {omitPrivateConflicts} from './omitPrivateConflicts';

/** The account changed after this run's pull. The next pull delivers that change. */
const OUTDATED_UPLOAD_CODES = [
  'staleCursor',
  'sharingDisabled',
  'notInUnit',
] as const;

export async function sendPendingStopSharing({
  connection,
  logbook,
}: SyncContext): Promise<void> {
  if (!logbook.getState().isStopSharingPending) {
    return;
  }
  await connection.sendRequest(buildStopSharingRequest());
  await connection.commitTransaction(state => ({
    documents: {
      ...updateMembership(state, {shareStatus: false}),
      isStopSharingPending: false,
    },
  }));
}

/** Uploads the status of a sharing member when it has changed, and otherwise once a day. */
export async function uploadSnapshot({
  connection,
  logbook,
}: SyncContext): Promise<void> {
  const state = logbook.getState();
  const {profile, isStopSharingPending} = state;
  if (!profile || !state.unit?.membership.shareStatus || isStopSharingPending) {
    return;
  }
  const now = logbook.clock.getNow();
  const today = toCalendarDate(now);
  const {periodStartMonth} = profile;
  const items = selectReadinessItems(state, {today, periodStartMonth});
  const content = buildSnapshotContent(
    profile,
    omitPrivateConflicts(items, state.storedRecords.deadline),
  );
  const snapshotKey = JSON.stringify([today, content]);
  if (snapshotKey === state.unit.uploadedSnapshotKey) {
    return;
  }

  const storeKey = (uploadedSnapshotKey: string | null) =>
    connection.commitTransaction(({unit}) => ({
      documents: {unit: unit && {...unit, uploadedSnapshotKey}},
    }));
  // If the response is lost, the server may hold either snapshot.
  await storeKey(null);
  try {
    await connection.sendRequest(
      buildUploadSnapshotRequest({
        ...content,
        computedAt: now.toISOString(),
        cursor: connection.getAccount().cursor,
      }),
    );
    await storeKey(snapshotKey);
  } catch (error) {
    if (!OUTDATED_UPLOAD_CODES.some(code => hasErrorCode(error, code))) {
      throw error;
    }
  }
}
