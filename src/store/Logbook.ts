import {
  completeTask,
  groupByKey,
  mapInBatches,
  mergeEditIds,
  runSubtask,
  type DraftChange,
  type LogbookRecord,
  type RecordType,
  type Task,
  type TaskRunner,
} from '@bladetime/core';
import type {Documents} from '@db/documents';
import {readLogbook, writeValues, type Partition} from '@db/logbookStorage';
import {StorageError} from '@db/StorageError';
import type {StoredEntry, StoredRecordOf} from '@db/storedRecord';
import type {Clock, KeyValueStorage} from '@services/types';
import {v4 as generateUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import {
  deriveLiveRecords,
  INITIAL_STATE,
  selectInitialSyncState,
  type LogbookState,
} from './logbookState';
import {createOperationQueue} from './operationQueue';
import {RecordTable} from './RecordTable';
import {
  prepareWrite,
  runBuilder,
  type Builder,
  type Transaction,
} from './transaction';

export interface Edit {
  drafts: readonly DraftChange[];
  documents?: Partial<Documents>;
}

/**
 * The logbook in memory. Writes run one at a time, each is atomic, and memory changes only after
 * storage has. A large write passes a `runTask` that pauses between slices; later writes wait
 * for it, so the state that it is built from cannot change.
 */
export class Logbook {
  readonly store = createStore<LogbookState>(() => INITIAL_STATE);
  readonly clock: Clock;
  private readonly storage: KeyValueStorage;
  private readonly tables = new Map<RecordType, RecordTable>();
  private readonly enqueueOperation = createOperationQueue();

  constructor({storage, clock}: {storage: KeyValueStorage; clock: Clock}) {
    this.storage = storage;
    this.clock = clock;
  }

  getState(): LogbookState {
    return this.store.getState();
  }

  /** Also returns a tombstone. */
  getStoredRecord<Type extends RecordType>(
    type: Type,
    id: string,
  ): StoredRecordOf<Type> | undefined {
    return this.getTable(type).getRecord(id) as
      StoredRecordOf<Type> | undefined;
  }

  /** Never rejects: a failure sets `status`, which blocks every write. */
  load(): Promise<void> {
    return this.enqueueOperation(async () => {
      this.resetMemory('loading');
      try {
        const {partitions, documents} = await readLogbook(this.storage);
        this.updateMemory(partitions, {...documents, status: 'ready'});
      } catch (error) {
        const isNewerFormat =
          error instanceof StorageError && error.code === 'newerFormat';
        this.resetMemory(isNewerFormat ? 'newerFormat' : 'unreadable');
      }
    });
  }

  /** Saves a user's edit: each draft becomes a new version of its record. */
  saveEdit(buildEdit: Builder<Edit>, runTask?: TaskRunner): Promise<void> {
    return this.commitTransaction(
      state => this.buildEditTransaction(buildEdit, state),
      runTask,
    );
  }

  /** Stores entries and documents exactly as given. Rejects with a `StorageError`. */
  commitTransaction(
    buildTransaction: Builder<Transaction>,
    runTask: TaskRunner = completeTask,
  ): Promise<void> {
    return this.enqueueOperation(async () => {
      const state = this.getState();
      if (state.status !== 'ready') {
        throw new StorageError(
          'writeFailed',
          `status must be ready to write, received ${state.status}`,
        );
      }
      const {partitions, documents, values} = await runTask(
        prepareWrite(runBuilder(buildTransaction, state), type =>
          this.getTable(type),
        ),
      );
      if (partitions.length > 0 || Object.keys(documents).length > 0) {
        await writeValues(this.storage, values);
        this.updateMemory(partitions, documents);
      }
    });
  }

  /** Deletes every record and document from this device, leaving no tombstones. */
  eraseAll(): Promise<void> {
    return this.enqueueOperation(async () => {
      await this.storage.clear();
      this.resetMemory('ready');
    });
  }

  private *buildEditTransaction(
    buildEdit: Builder<Edit>,
    state: LogbookState,
  ): Task<Transaction> {
    const {drafts, documents} = yield* runSubtask(
      runBuilder(buildEdit, state),
      0,
      0.9,
    );
    const editId = generateUuid();
    const updatedAt = this.clock.getNow().toISOString();
    const syncState = selectInitialSyncState(state);
    const entriesTask = mapInBatches(drafts, (draft): StoredEntry => {
      const record: LogbookRecord = {
        ...draft.record,
        deleted: draft.record.deleted ?? false,
        editIds: [...this.getBaseEditIds(draft), editId],
        updatedAt,
      };
      return {type: draft.type, stored: {record, syncState}};
    });
    return {entries: yield* runSubtask(entriesTask, 0.9, 1), documents};
  }

  /**
   * A pull can replace a record while its editor is open. The save then extends the version that
   * was opened, so that the server reports a conflict instead of losing the pulled edit.
   */
  private getBaseEditIds({type, record}: DraftChange): string[] {
    const stored = this.getStoredRecord(type, record.id);
    const isLocalVersion =
      stored?.syncState === 'local' || stored?.syncState === 'pending';
    if (isLocalVersion) {
      return mergeEditIds(stored.record, {editIds: record.editIds ?? []});
    }
    return record.editIds ?? stored?.record.editIds ?? [];
  }

  private getTable(type: RecordType): RecordTable {
    const table = this.tables.get(type) ?? new RecordTable(type);
    this.tables.set(type, table);
    return table;
  }

  private updateMemory(
    partitions: readonly Partition[],
    values: Partial<LogbookState>,
  ): void {
    const storedRecords = {...this.getState().storedRecords};
    const update = {...values};
    for (const [type, typePartitions] of groupByKey(
      partitions,
      partition => partition.type,
    )) {
      const table = this.getTable(type);
      typePartitions.forEach(partition => table.replacePartition(partition));
      Object.assign(storedRecords, {[type]: table.listRecords()});
      Object.assign(
        update,
        {storedRecords},
        deriveLiveRecords(type, storedRecords, this.getState()),
      );
    }
    this.store.setState(update);
  }

  private resetMemory(status: LogbookState['status']): void {
    this.tables.clear();
    this.store.setState({...INITIAL_STATE, status});
  }
}
