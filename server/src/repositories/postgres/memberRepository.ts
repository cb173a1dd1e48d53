import type {MemberRepository} from '../types';
import type {Database} from './database';

export function createMemberRepository(
  transaction: Database,
  userId: string,
): MemberRepository {
  return {
    async findMembership() {
      const row = await transaction
        .selectFrom('memberships')
        .innerJoin('units', 'units.id', 'memberships.unitId')
        .select(['role', 'shareStatus', 'id', 'name', 'joinCode', 'ownerId'])
        .where('userId', '=', userId)
        .executeTakeFirst();
      if (!row) {
        return undefined;
      }
      const {role, shareStatus, ...unit} = row;
      return {unit, role, shareStatus};
    },
    async createMembership(unitId, values) {
      await transaction
        .insertInto('memberships')
        .values({...values, unitId, userId, shareStatus: false})
        .execute();
    },
    async listMembers(unitId) {
      const rows = await transaction
        .selectFrom('memberships')
        .select([
          'userId',
          'initials',
          'rank',
          'role',
          'shareStatus',
          'joinedAt',
        ])
        .where('unitId', '=', unitId)
        .orderBy('joinedAt')
        .orderBy('userId')
        .execute();
      return rows.map(row => ({...row, joinedAt: row.joinedAt.toISOString()}));
    },
    async updateMember(memberId, values) {
      await transaction
        .updateTable('memberships')
        .set(values)
        .where('userId', '=', memberId)
        .execute();
    },
    async deleteMember(memberId) {
      await transaction
        .deleteFrom('memberships')
        .where('userId', '=', memberId)
        .execute();
    },
  };
}
