import type {
  CreateUnitRequest,
  JoinUnitRequest,
  UnitRole,
} from '@bladetime/core';
import {randomUUID} from 'node:crypto';
import {ApiError} from '../ApiError';
import type {Unit, UserTransaction} from '../repositories/types';
import {lockMembership} from './locks';
import {requireMembership} from './unitAccess';
import {generateUnusedJoinCode} from './unitAdministration';

async function assertNotInUnit({members}: UserTransaction): Promise<void> {
  if (await members.findMembership()) {
    throw new ApiError('alreadyInUnit', 'The caller is already in a unit');
  }
}

function buildMember(
  role: UnitRole,
  {initials = '', rank = null}: CreateUnitRequest | JoinUnitRequest,
  now: Date,
) {
  return {role, initials, rank, joinedAt: now.toISOString()};
}

export async function createUnit(
  transaction: UserTransaction,
  request: CreateUnitRequest,
  now: Date,
): Promise<Unit> {
  const {userId, units, members} = transaction;
  await assertNotInUnit(transaction);
  const unit = {
    id: randomUUID(),
    name: request.name,
    joinCode: await generateUnusedJoinCode(units),
    ownerId: userId,
  };
  await units.createUnit(unit);
  await members.createMembership(
    unit.id,
    buildMember('commander', request, now),
  );
  return unit;
}

/** Returns undefined when no unit has `request.code`. */
export async function joinUnit(
  transaction: UserTransaction,
  request: JoinUnitRequest,
  now: Date,
): Promise<Unit | undefined> {
  const {units, members} = transaction;
  await assertNotInUnit(transaction);
  const unit = await units.findUnitByJoinCode(request.code);
  if (!unit) {
    return undefined;
  }
  await units.lockUnit(unit.id);
  // The owner may have replaced the code or disbanded the unit before the lock was granted.
  if ((await units.findUnitByJoinCode(request.code))?.id !== unit.id) {
    return undefined;
  }
  await members.createMembership(unit.id, buildMember('member', request, now));
  return unit;
}

export async function leaveUnit(transaction: UserTransaction): Promise<void> {
  const {userId, units, members} = transaction;
  const {unit} = requireMembership(await lockMembership(transaction));
  if (unit.ownerId !== userId) {
    return members.deleteMember(userId);
  }
  if ((await members.listMembers(unit.id)).length > 1) {
    throw new ApiError(
      'ownerCannotLeave',
      'The owner must transfer ownership or disband the unit',
    );
  }
  return units.deleteUnit(unit.id);
}
