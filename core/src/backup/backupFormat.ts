import type {RecordChange} from '../records';

export const BACKUP_FORMAT = 'bladetime-backup';
export const BACKUP_FORMAT_VERSION = 1;

export interface Backup {
  /** ISO 8601. */
  createdAt: string;
  /** Every record, tombstones included. */
  records: readonly RecordChange[];
  importJobs: readonly {id: string}[];
}

export function formatBackup({createdAt, records, importJobs}: Backup): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt,
    records,
    importJobs,
  });
}
