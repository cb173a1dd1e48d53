import {sql} from 'kysely';
import type {UnitRepository} from '../types';
import type {Database} from './database';
import {setLookupKey} from './transactions';

export function createUnitRepository(transaction: Database): UnitRepository {
  return {
    // A row lock needs the update policy, which only the owner passes.
    async lockUnit(unitId) {
      await sql`select pg_advisory_xact_lock(hashtextextended(${unitId}, 0))`.execute(
        transaction,
      );
    },
    async findUnitByJoinCode(joinCode) {
      await setLookupKey(transaction, joinCode);
      return transaction
        .selectFrom('units')
        .selectAll()
        .where('joinCode', '=', joinCode)
        .executeTakeFirst();
    },
    async createUnit(unit) {
      await transaction.insertInto('units').values(unit).execute();
    },
    async updateUnit(unitId, values) {
      await transaction
        .updateTable('units')
        .set(values)
        .where('id', '=', unitId)
        .execute();
    },
    async deleteUnit(unitId) {
      await transaction.deleteFrom('units').where('id', '=', unitId).execute();
    },
  };
}
