import type {Membership} from '@bladetime/core';
import {NO_UNIT_DOCUMENTS, type UnitDocuments} from '@db/documents/unit';
import type {Connection} from '../Connection';

/** Returns the id of the unit whose board the user may read. */
export function selectCommandedUnitId({unit}: UnitDocuments): string | null {
  return unit?.membership.role === 'commander' ? unit.membership.unit.id : null;
}

/**
 * Returns the documents to write when the server reports `membership`. `hasRemoteChanges` means
 * that another device has synced, and so may have replaced the snapshot.
 */
export function mergeMembership(
  {unit}: UnitDocuments,
  membership: Membership | null,
  {hasRemoteChanges = false} = {},
): Partial<UnitDocuments> {
  if (!membership) {
    return unit
      ? {...NO_UNIT_DOCUMENTS, formerUnitName: unit.membership.unit.name}
      : {};
  }
  if (unit?.membership.unit.id !== membership.unit.id) {
    return {
      ...NO_UNIT_DOCUMENTS,
      unit: {membership, uploadedSnapshotKey: null},
    };
  }
  const isSnapshotKnown = membership.shareStatus && !hasRemoteChanges;
  return {
    unit: {
      membership,
      uploadedSnapshotKey: isSnapshotKnown ? unit.uploadedSnapshotKey : null,
    },
    ...(membership.role !== 'commander' && {unitBoard: null}),
  };
}

export function storeMembership(
  connection: Connection,
  membership: Membership | null,
): Promise<void> {
  return connection.commitTransaction(state => ({
    documents: mergeMembership(state, membership),
  }));
}

/** Returns the documents to write when the server has confirmed `changes` to the membership. */
export function updateMembership(
  state: UnitDocuments,
  changes: Partial<Membership>,
): Partial<UnitDocuments> {
  return state.unit
    ? mergeMembership(state, {...state.unit.membership, ...changes})
    : {};
}
