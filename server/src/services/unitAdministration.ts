import type {RosterMember, UnitRole} from '@bladetime/core';
import {ApiError} from '../ApiError';
import type {UnitRepository, UserTransaction} from '../repositories/types';
import {generateJoinCode} from '../security/secrets';
import {lockMembership} from './locks';
import {lockOwnedUnit, requireCommander} from './unitAccess';

interface MemberKey {
  unitId: string;
  userId: string;
}

export async function generateUnusedJoinCode(
  units: UnitRepository,
): Promise<string> {
  const joinCode = generateJoinCode();
  return (await units.findUnitByJoinCode(joinCode))
    ? generateUnusedJoinCode(units)
    : joinCode;
}

/** Checks that the caller owns the unit and that `userId` is another of its members. */
async function lockOtherMember(
  transaction: UserTransaction,
  {unitId, userId}: MemberKey,
): Promise<void> {
  await lockOwnedUnit(transaction, unitId);
  if (userId === transaction.userId) {
    throw new ApiError('ownerCannotLeave', 'userId must not be the owner');
  }
  const members = await transaction.members.listMembers(unitId);
  if (!members.some(member => member.userId === userId)) {
    throw new ApiError('notFound', 'userId is not a member of this unit');
  }
}

export async function listRoster(
  transaction: UserTransaction,
  unitId: string,
): Promise<RosterMember[]> {
  const {ownerId} = await requireCommander(transaction, unitId);
  const members = await transaction.members.listMembers(unitId);
  return members.map(member => ({
    ...member,
    isOwner: member.userId === ownerId,
  }));
}

export async function setMemberRole(
  transaction: UserTransaction,
  member: MemberKey,
  role: UnitRole,
): Promise<void> {
  await lockOtherMember(transaction, member);
  await transaction.members.updateMember(member.userId, {role});
}

export async function removeMember(
  transaction: UserTransaction,
  member: MemberKey,
): Promise<void> {
  await lockOtherMember(transaction, member);
  await transaction.members.deleteMember(member.userId);
}

export async function replaceJoinCode(
  transaction: UserTransaction,
  unitId: string,
): Promise<string> {
  await lockOwnedUnit(transaction, unitId);
  const joinCode = await generateUnusedJoinCode(transaction.units);
  await transaction.units.updateUnit(unitId, {joinCode});
  return joinCode;
}

/** The new owner becomes a commander, and the previous owner remains one. */
export async function transferOwnership(
  transaction: UserTransaction,
  member: MemberKey,
): Promise<void> {
  await setMemberRole(transaction, member, 'commander');
  await transaction.units.updateUnit(member.unitId, {ownerId: member.userId});
}

export async function disbandUnit(
  transaction: UserTransaction,
  unitId: string,
): Promise<void> {
  await lockOwnedUnit(transaction, unitId);
  await transaction.units.deleteUnit(unitId);
}

/** Passes a unit that the caller owns to the commander who joined first, or disbands it. */
export async function releaseOwnership(
  transaction: UserTransaction,
): Promise<void> {
  const {userId, units, members} = transaction;
  const unit = (await lockMembership(transaction))?.unit;
  if (unit?.ownerId !== userId) {
    return;
  }
  const successor = (await members.listMembers(unit.id)).find(
    member => member.role === 'commander' && member.userId !== userId,
  );
  await (successor
    ? units.updateUnit(unit.id, {ownerId: successor.userId})
    : units.deleteUnit(unit.id));
}
