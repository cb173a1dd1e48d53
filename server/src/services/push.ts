import {
  decideMerge,
  getRecordKey,
  recordChangeSchema,
  type PushResponse,
  type PushResult,
  type RecordChange,
} from '@bladetime/core';
import {z} from 'zod';
import type {Dependencies} from '../dependencies';
import {runWithAccountLock} from './locks';

/** `editIds` is a record's only unbounded field, so this bounds the size of a pull. */
const MAX_EDIT_ID_COUNT = 5000;

const recordIdentitySchema = z.object({id: z.string()}).catch({id: ''});

interface PushedChange {
  type: string;
  record?: unknown;
}
type Rejection = Extract<PushResult, {outcome: 'rejected'}>;

function rejectChange(
  {type, record}: PushedChange,
  message: string,
): Rejection {
  const {id} = recordIdentitySchema.parse(record);
  return {type, id, outcome: 'rejected', message};
}

function validateChange(change: PushedChange): RecordChange | Rejection {
  const {data, error} = recordChangeSchema.safeParse(change);
  if (error) {
    const [issue] = error.issues;
    return rejectChange(change, `${issue?.path.join('.')}: ${issue?.message}`);
  }
  return data.record.editIds.length > MAX_EDIT_ID_COUNT
    ? rejectChange(
        change,
        `record.editIds must have at most ${MAX_EDIT_ID_COUNT} items`,
      )
    : data;
}

/** Merges in order, so a record that appears twice is compared with its earlier version. */
function mergeChanges(
  changes: (RecordChange | Rejection)[],
  storedChanges: RecordChange[],
): {results: PushResult[]; writes: RecordChange[]} {
  const storedByKey = new Map(
    storedChanges.map(({type, record}) => [
      getRecordKey(type, record.id),
      record,
    ]),
  );
  const writesByKey = new Map<string, RecordChange>();

  const results = changes.map((change): PushResult => {
    if ('outcome' in change) {
      return change;
    }
    const {type, record} = change;
    const key = getRecordKey(type, record.id);
    const serverRecord = writesByKey.get(key)?.record ?? storedByKey.get(key);
    const decision = decideMerge(record, serverRecord);
    if (serverRecord && decision !== 'writeIncoming') {
      const outcome = decision === 'conflict' ? 'conflict' : 'accepted';
      return {type, id: record.id, outcome, record: serverRecord};
    }
    writesByKey.set(key, change);
    return {type, id: record.id, outcome: 'accepted'};
  });
  return {results, writes: [...writesByKey.values()]};
}

export function pushChanges(
  dependencies: Dependencies,
  userId: string,
  pushedChanges: PushedChange[],
): Promise<PushResponse> {
  const changes = pushedChanges.map(validateChange);
  const ids = changes.flatMap(change =>
    'outcome' in change ? [] : change.record.id,
  );
  return runWithAccountLock(
    dependencies,
    userId,
    async ({records}, {cursor: previousCursor}) => {
      const storedChanges = await records.findRecords(ids);
      const {results, writes} = mergeChanges(changes, storedChanges);
      if (writes.length === 0) {
        return {results, previousCursor, cursor: previousCursor};
      }
      const nowMicroseconds = dependencies.clock.getNow().getTime() * 1000;
      const firstWrittenAt = Math.max(nowMicroseconds, previousCursor + 1);
      const cursor = firstWrittenAt + writes.length - 1;
      await records.writeRecords(
        writes.map((change, index) => ({
          writtenAt: firstWrittenAt + index,
          ...change,
        })),
        cursor,
      );
      return {results, previousCursor, cursor};
    },
  );
}
