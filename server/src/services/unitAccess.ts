import type {Membership} from '@bladetime/core';
import {ApiError} from '../ApiError';
import type {
  StoredMembership,
  Unit,
  UserTransaction,
} from '../repositories/types';
import {lockMembership} from './locks';

/** Returns the membership as `userId` may see it. */
export function toMembership(
  {unit, role, shareStatus}: StoredMembership,
  userId: string,
): Membership {
  const joinCode = role === 'commander' ? unit.joinCode : null;
  return {
    unit: {id: unit.id, name: unit.name, joinCode},
    role,
    isOwner: unit.ownerId === userId,
    shareStatus,
  };
}

export function requireMembership(
  membership: StoredMembership | undefined,
): StoredMembership {
  if (!membership) {
    throw new ApiError('notInUnit', 'The caller is not in a unit');
  }
  return membership;
}

export async function requireCommander(
  {members}: UserTransaction,
  unitId: string,
): Promise<Unit> {
  const membership = await members.findMembership();
  if (membership?.unit.id !== unitId || membership.role !== 'commander') {
    throw new ApiError(
      'forbidden',
      'The caller is not a commander of this unit',
    );
  }
  return membership.unit;
}

export async function lockOwnedUnit(
  transaction: UserTransaction,
  unitId: string,
): Promise<void> {
  const unit = (await lockMembership(transaction))?.unit;
  if (unit?.id !== unitId || unit.ownerId !== transaction.userId) {
    throw new ApiError('forbidden', 'The caller is not the owner of this unit');
  }
}
