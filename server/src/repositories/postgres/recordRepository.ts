import type {RecordChange} from '@bladetime/core';
import {sql} from 'kysely';
import type {RecordRepository, StoredChange} from '../types';
import type {Database} from './database';

export function createRecordRepository(
  transaction: Database,
  userId: string,
): RecordRepository {
  const selectRecords = () =>
    transaction
      .selectFrom('records')
      .select(['type', 'record'])
      .where('userId', '=', userId);

  return {
    findRecords: ids =>
      selectRecords()
        .where('id', '=', sql<string>`any(${ids})`)
        .$castTo<RecordChange>()
        .execute(),
    listRecords({since, limit, type}) {
      const query = type
        ? selectRecords().where('type', '=', type)
        : selectRecords();
      return query
        .select('writtenAt')
        .where('writtenAt', '>', since)
        .orderBy('writtenAt')
        .limit(limit)
        .$castTo<StoredChange>()
        .execute();
    },
    async writeRecords(changes, cursor) {
      const rows = changes.map(({type, record, writtenAt}) => ({
        id: record.id,
        type,
        written_at: writtenAt,
        record,
      }));
      await sql`
        with upsert as (
          insert into records (user_id, id, type, written_at, record)
          select ${userId}, id, type, written_at, record
          from json_to_recordset(${JSON.stringify(rows)})
            as (id text, type text, written_at bigint, record json)
          on conflict (user_id, id, type)
            do update set written_at = excluded.written_at, record = excluded.record
        )
        update accounts set cursor = ${cursor} where id = ${userId}
      `.execute(transaction);
    },
  };
}
