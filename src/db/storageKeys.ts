import {
  getMonthKey,
  RECORD_TYPES,
  type LogbookRecord,
  type RecordType,
} from '@bladetime/core';

export const FORMAT_VERSION_KEY = 'formatVersion';

/** Flights are partitioned by month, so that a save rewrites one small value. */
export function getPartitionKey(
  type: RecordType,
  record: LogbookRecord,
): string {
  return 'date' in record
    ? `records/${type}/${getMonthKey(record.date)}`
    : `records/${type}`;
}

/** Returns undefined when `key` is not a partition key. */
export function getPartitionType(key: string): RecordType | undefined {
  const [namespace, typeName] = key.split('/');
  return namespace === 'records'
    ? RECORD_TYPES.find(type => type === typeName)
    : undefined;
}

export function getDocumentKey(name: string): string {
  return `documents/${name}`;
}
