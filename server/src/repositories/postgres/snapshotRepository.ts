import type {SnapshotRepository} from '../types';
import type {Database} from './database';

export function createSnapshotRepository(
  transaction: Database,
  userId: string,
): SnapshotRepository {
  return {
    async saveSnapshot(unitId, snapshot, receivedAt) {
      const values = {unitId, snapshot: JSON.stringify(snapshot), receivedAt};
      await transaction
        .insertInto('snapshots')
        .values({...values, userId})
        .onConflict(conflict => conflict.column('userId').doUpdateSet(values))
        .execute();
    },
    async deleteSnapshot() {
      await transaction
        .deleteFrom('snapshots')
        .where('userId', '=', userId)
        .execute();
    },
    async listSnapshots(unitId) {
      const rows = await transaction
        .selectFrom('snapshots')
        .select(['userId', 'snapshot', 'receivedAt'])
        .where('unitId', '=', unitId)
        .execute();
      return rows.map(row => ({
        ...row.snapshot,
        userId: row.userId,
        receivedAt: row.receivedAt.toISOString(),
      }));
    },
  };
}
