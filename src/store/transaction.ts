import {
  groupByKey,
  runSubtask,
  type RecordType,
  type Task,
} from '@bladetime/core';
import type {Documents} from '@db/documents';
import {serializeLogbook, type Partition} from '@db/logbookStorage';
import type {StorageValues} from '@db/migrations';
import type {StoredEntry} from '@db/storedRecord';
import type {LogbookState} from './logbookState';
import type {RecordTable} from './RecordTable';

export interface Transaction {
  entries?: readonly StoredEntry[];
  documents?: Partial<Documents>;
}

/** Builds a write from the state that it applies to. A large one is built by a task. */
export type Builder<Result> = (state: LogbookState) => Result | Task<Result>;

type GetTable = (type: RecordType) => RecordTable;

interface PreparedWrite {
  partitions: Partition[];
  documents: Partial<Documents>;
  values: StorageValues;
}

export function* runBuilder<Result extends object>(
  build: Builder<Result>,
  state: LogbookState,
): Task<Result> {
  const result = build(state);
  // A Task is an iterator; an Edit or a Transaction has no `next` property.
  return 'next' in result ? yield* result : result;
}

function* buildChangedPartitions(
  entries: readonly StoredEntry[],
  getTable: GetTable,
): Task<Partition[]> {
  const partitions: Partition[] = [];
  let completedCount = 0;
  for (const [type, typeEntries] of groupByKey(entries, entry => entry.type)) {
    const updates = typeEntries.map(entry => entry.stored);
    const typePartitions = yield* runSubtask(
      getTable(type).buildChangedPartitions(updates),
      completedCount / entries.length,
      (completedCount + updates.length) / entries.length,
    );
    partitions.push(...typePartitions);
    completedCount += updates.length;
  }
  return partitions;
}

/** Does all the work of a write that changes neither storage nor memory. */
export function* prepareWrite(
  transactionTask: Task<Transaction>,
  getTable: GetTable,
): Task<PreparedWrite> {
  const {entries = [], documents = {}} = yield* runSubtask(
    transactionTask,
    0,
    0.7,
  );
  const partitions = yield* runSubtask(
    buildChangedPartitions(entries, getTable),
    0.7,
    0.85,
  );
  const values = yield* runSubtask(
    serializeLogbook(partitions, documents),
    0.85,
    1,
  );
  return {partitions, documents, values};
}
