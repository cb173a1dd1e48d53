import type {RecordChange} from '@bladetime/core';
import {sql} from 'kysely';
import type {RecordRepository} from '../types';
import type {Database} from './database';

export function createRecordRepository(
  transaction: Database,
  userId: string,
): RecordRepository {
  const selectRecords = () =>
    transaction.selectFrom('records').where('userId', '=', userId);

  return {
    findRecords: ids =>
      selectRecords()
        .select(['type', 'record'])
        .where('id', '=', sql<string>`any(${ids})`)
        .$castTo<RecordChange>()
        .execute(),
    listRecords({since, limit, type}) {
      const query = type
        ? selectRecords().where('type', '=', type)
        : selectRecords();
      return query
        .select([
          'type',
          sql<string>`record::text`.as('recordJson'),
          'writtenAt',
        ])
        .where('writtenAt', '>', since)
        .orderBy('writtenAt')
        .limit(limit)
        .execute();
    },
    async writeRecords(changes, cursor) {
      const records = changes.map(change => change.record);
      // One array per column: json_to_recordset would parse each record once more.
      await sql`
        with upsert as (
          insert into records (user_id, id, type, written_at, record)
          select ${userId}, * from rows from (
            unnest(${records.map(record => record.id)}::text[]),
            unnest(${changes.map(change => change.type)}::text[]),
            unnest(${changes.map(change => change.writtenAt)}::bigint[]),
            json_array_elements(${JSON.stringify(records)})
          )
          on conflict (user_id, id, type)
            do update set written_at = excluded.written_at, record = excluded.record
        )
        update accounts set cursor = ${cursor} where id = ${userId}
      `.execute(transaction);
    },
  };
}
