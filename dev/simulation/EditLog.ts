import {
  getRecordKey,
  type LogbookRecord,
  type RecordChange,
  type RecordType,
} from '@bladetime/core';
import assert from 'node:assert/strict';

interface RecordHistory {
  deviceIndexes: Set<number>;
  savedContents: Set<string>;
  /** Contents that a user saw and then edited, deleted or chose against. */
  replacedContents: Set<string>;
}

/** Every simulated edit writes a unique value to one of these fields. */
const CONTENT_FIELDS = ['remarks', 'name', 'rank', 'durationTenths', 'day'];

function getContent(record: LogbookRecord): string {
  return record.deleted ? 'deleted' : JSON.stringify(record, CONTENT_FIELDS);
}

/** What the users did, by content. It reads no `editIds`, so it is independent of the code under test. */
export class EditLog {
  private readonly historiesByKey = new Map<string, RecordHistory>();

  recordEdit(
    deviceIndex: number,
    {type, record}: {type: RecordType; record: LogbookRecord},
    replacedRecord?: LogbookRecord,
  ): void {
    const history = this.getHistory(getRecordKey(type, record.id));
    history.deviceIndexes.add(deviceIndex);
    history.savedContents.add(getContent(record));
    if (replacedRecord) {
      history.replacedContents.add(getContent(replacedRecord));
    }
  }

  assertConflictIsPossible(type: RecordType, id: string): void {
    const key = getRecordKey(type, id);
    const {deviceIndexes, savedContents} = this.getHistory(key);
    assert.ok(
      deviceIndexes.size > 1 && savedContents.size > 1,
      `${key} is in conflict, but ${deviceIndexes.size} device(s) saved ${savedContents.size} content(s)`,
    );
  }

  /** Each saved content must be the final one, unless a user replaced it. */
  assertNoEditIsLost(finalChanges: readonly RecordChange[]): void {
    const finalContents = new Map(
      finalChanges.map(({type, record}) => [
        getRecordKey(type, record.id),
        getContent(record),
      ]),
    );
    for (const [key, {savedContents, replacedContents}] of this
      .historiesByKey) {
      assert.ok(finalContents.has(key), `${key} is lost`);
      for (const content of savedContents) {
        assert.ok(
          content === finalContents.get(key) || replacedContents.has(content),
          `${key} lost the edit ${content}`,
        );
      }
    }
  }

  private getHistory(key: string): RecordHistory {
    const history = this.historiesByKey.get(key) ?? {
      deviceIndexes: new Set(),
      savedContents: new Set(),
      replacedContents: new Set(),
    };
    this.historiesByKey.set(key, history);
    return history;
  }
}
