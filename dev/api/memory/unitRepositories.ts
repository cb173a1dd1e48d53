import type {
  MemberRepository,
  SnapshotRepository,
  UnitRepository,
} from '../../../server/src/repositories/types';
import {deleteRows, updateRow, type Tables} from './tables';

function listMembershipRows({membershipsByUserId}: Tables, unitId: string) {
  return [...membershipsByUserId.values()].filter(row => row.unitId === unitId);
}

export function createUnitRepository({
  unitsById,
  membershipsByUserId,
}: Tables): UnitRepository {
  return {
    // In-memory transactions already run one at a time.
    lockUnit: async () => {},
    findUnitByJoinCode: async joinCode =>
      [...unitsById.values()].find(unit => unit.joinCode === joinCode),
    async createUnit(unit) {
      unitsById.set(unit.id, unit);
    },
    updateUnit: async (unitId, values) => updateRow(unitsById, unitId, values),
    async deleteUnit(unitId) {
      unitsById.delete(unitId);
      deleteRows(membershipsByUserId, row => row.unitId === unitId);
    },
  };
}

export function createMemberRepository(
  tables: Tables,
  userId: string,
): MemberRepository {
  const {unitsById, membershipsByUserId} = tables;
  return {
    async findMembership() {
      const row = membershipsByUserId.get(userId);
      const unit = row && unitsById.get(row.unitId);
      return (
        unit && {
          unit,
          role: row.member.role,
          shareStatus: row.member.shareStatus,
        }
      );
    },
    async createMembership(unitId, values) {
      const member = {...values, userId, shareStatus: false};
      membershipsByUserId.set(userId, {unitId, member});
    },
    listMembers: async unitId =>
      listMembershipRows(tables, unitId).map(row => row.member),
    async updateMember(memberId, values) {
      const row = membershipsByUserId.get(memberId);
      if (row) {
        row.member = {...row.member, ...values};
      }
    },
    async deleteMember(memberId) {
      membershipsByUserId.delete(memberId);
    },
  };
}

export function createSnapshotRepository(
  tables: Tables,
  userId: string,
): SnapshotRepository {
  return {
    saveSnapshot: async (_unitId, snapshot, receivedAt) =>
      updateRow(tables.membershipsByUserId, userId, {
        snapshot: {...snapshot, userId, receivedAt: receivedAt.toISOString()},
      }),
    deleteSnapshot: async () =>
      updateRow(tables.membershipsByUserId, userId, {snapshot: undefined}),
    listSnapshots: async unitId =>
      listMembershipRows(tables, unitId).flatMap(row => row.snapshot ?? []),
  };
}
