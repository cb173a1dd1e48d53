import {
  compareFlightsNewestFirst,
  compareStrings,
  mapInBatches,
  runSubtask,
  visitInBatches,
  type LogbookRecord,
  type RecordType,
  type Task,
} from '@bladetime/core';
import {PARTITION_BATCH_SIZE, type Partition} from '@db/logbookStorage';
import {getPartitionKey} from '@db/storageKeys';
import type {StoredRecord} from '@db/storedRecord';

type RecordsById = Map<string, StoredRecord>;

/** Flights are newest first; other records keep their insertion order. */
function compareStoredRecords(
  {record: left}: StoredRecord,
  {record: right}: StoredRecord,
): number {
  return 'date' in left && 'date' in right
    ? compareFlightsNewestFirst(left, right)
    : 0;
}

/** The in-memory copy of one record type's partitions, indexed by id. */
export class RecordTable {
  private readonly type: RecordType;
  private readonly partitionsByKey = new Map<string, Partition>();
  private readonly recordsById: RecordsById = new Map();

  constructor(type: RecordType) {
    this.type = type;
  }

  getRecord(id: string): StoredRecord | undefined {
    return this.recordsById.get(id);
  }

  /** Returns every record, tombstones included. */
  listRecords(): StoredRecord[] {
    const partitions = [...this.partitionsByKey.values()].sort((left, right) =>
      compareStrings(right.key, left.key),
    );
    return ([] as StoredRecord[]).concat(
      ...partitions.map(partition => partition.records),
    );
  }

  /** Returns the partitions that storing `updates` would change, without changing the table. */
  *buildChangedPartitions(updates: readonly StoredRecord[]): Task<Partition[]> {
    const copies = yield* runSubtask(this.applyToCopies(updates), 0, 0.5);
    const sortTask = mapInBatches(
      [...copies],
      ([key, records]) => ({
        key,
        type: this.type,
        records: [...records.values()].sort(compareStoredRecords),
      }),
      PARTITION_BATCH_SIZE,
    );
    return yield* runSubtask(sortTask, 0.5, 1);
  }

  replacePartition(partition: Partition): void {
    this.partitionsByKey.set(partition.key, partition);
    for (const stored of partition.records) {
      this.recordsById.set(stored.record.id, stored);
    }
  }

  /** Applies `updates` to copies of their partitions, and returns the copies by partition key. */
  private *applyToCopies(
    updates: readonly StoredRecord[],
  ): Task<Map<string, RecordsById>> {
    const copies = new Map<string, RecordsById>();
    const getPartitionCopy = (record: LogbookRecord) => {
      const key = getPartitionKey(this.type, record);
      const copy =
        copies.get(key) ??
        new Map(
          this.partitionsByKey
            .get(key)
            ?.records.map(stored => [stored.record.id, stored]),
        );
      copies.set(key, copy);
      return copy;
    };

    // One update per id, or a flight updated with two dates would be stored in both months.
    const updatesById = new Map(
      updates.map(update => [update.record.id, update]),
    );
    yield* visitInBatches([...updatesById.values()], update => {
      const {id} = update.record;
      const target = getPartitionCopy(update.record);
      const previous = this.recordsById.get(id);
      const source = previous && getPartitionCopy(previous.record);
      if (source !== target) {
        source?.delete(id);
      }
      target.set(id, update);
    });
    return copies;
  }
}
