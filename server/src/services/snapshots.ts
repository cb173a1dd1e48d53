import type {Board, SnapshotRequest} from '@bladetime/core';
import {ApiError} from '../ApiError';
import type {StoredMembership, UserTransaction} from '../repositories/types';
import {lockMembership} from './locks';
import {requireCommander, requireMembership} from './unitAccess';

/** Returns the updated membership, or undefined when the caller is in no unit. */
export async function setShareStatus(
  transaction: UserTransaction,
  shareStatus: boolean,
): Promise<StoredMembership | undefined> {
  const membership = await lockMembership(transaction);
  if (!membership) {
    return undefined;
  }
  await transaction.members.updateMember(transaction.userId, {shareStatus});
  if (!shareStatus) {
    await transaction.snapshots.deleteSnapshot();
  }
  return {...membership, shareStatus};
}

/** `latestCursor` must have been read under the account lock that `transaction` holds. */
export async function uploadSnapshot(
  transaction: UserTransaction,
  {cursor, ...snapshot}: SnapshotRequest,
  {latestCursor, now}: {latestCursor: number; now: Date},
): Promise<void> {
  const {userId, members, snapshots} = transaction;
  const membership = requireMembership(await lockMembership(transaction));
  if (!membership.shareStatus) {
    throw new ApiError('sharingDisabled', 'shareStatus is false');
  }
  if (cursor !== latestCursor) {
    throw new ApiError(
      'staleCursor',
      `cursor must be ${latestCursor}, received ${cursor}`,
    );
  }
  await snapshots.saveSnapshot(membership.unit.id, snapshot, now);
  await members.updateMember(userId, {
    initials: snapshot.initials,
    rank: snapshot.rank,
  });
}

export async function readBoard(
  transaction: UserTransaction,
  unitId: string,
): Promise<Board> {
  await requireCommander(transaction, unitId);
  const members = await transaction.members.listMembers(unitId);
  const snapshots = await transaction.snapshots.listSnapshots(unitId);
  return {memberCount: members.length, snapshots};
}
