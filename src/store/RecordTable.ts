import {
  compareFlightsNewestFirst,
  compareStrings,
  type LogbookRecord,
  type RecordType,
} from '@bladetime/core';
import type {Partition} from '@db/logbookStorage';
import {getPartitionKey} from '@db/storageKeys';
import type {StoredRecord} from '@db/storedRecord';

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
  private readonly recordsById = new Map<string, StoredRecord>();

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
  buildChangedPartitions(updates: readonly StoredRecord[]): Partition[] {
    const changedRecords = new Map<string, Map<string, StoredRecord>>();
    const getPartitionCopy = (record: LogbookRecord) => {
      const key = getPartitionKey(this.type, record);
      const copy =
        changedRecords.get(key) ??
        new Map(
          this.partitionsByKey
            .get(key)
            ?.records.map(stored => [stored.record.id, stored]),
        );
      changedRecords.set(key, copy);
      return copy;
    };

    // One update per id, or a flight updated with two dates would be stored in both months.
    const updatesById = new Map(
      updates.map(update => [update.record.id, update]),
    );
    for (const [id, update] of updatesById) {
      const target = getPartitionCopy(update.record);
      const previous = this.recordsById.get(id);
      const source = previous && getPartitionCopy(previous.record);
      if (source !== target) {
        source?.delete(id);
      }
      target.set(id, update);
    }

    return [...changedRecords].map(([key, records]) => ({
      key,
      type: this.type,
      records: [...records.values()].sort(compareStoredRecords),
    }));
  }

  replacePartition(partition: Partition): void {
    this.partitionsByKey.set(partition.key, partition);
    for (const stored of partition.records) {
      this.recordsById.set(stored.record.id, stored);
    }
  }
}
