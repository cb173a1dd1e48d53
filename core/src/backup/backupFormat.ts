import {utf8toString, utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {z} from 'zod';
import {importJobSchema} from '../import';
import {getRecordKey, recordChangeSchema, timestampSchema} from '../records';

const FORMAT_NAME = 'bladetime-backup';
const FORMAT_VERSION = 1;
/** `format` is the first property, so a truncated backup is still recognized by these bytes. */
const SIGNATURE_BYTE_COUNT = 100;

/** Several times the size of a 30,000-flight backup. */
export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().min(1),
});

const backupSchema = z.object({
  createdAt: timestampSchema,
  /** Every record, tombstones included. */
  records: z
    .array(recordChangeSchema)
    .refine(
      records =>
        new Set(records.map(({type, record}) => getRecordKey(type, record.id)))
          .size === records.length,
      'records must not repeat a type and id',
    ),
  importJobs: z.array(importJobSchema).readonly(),
});

export type Backup = z.infer<typeof backupSchema>;
type BackupErrorCode = 'unreadable' | 'notBackup' | 'damaged' | 'newerFormat';

export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function formatBackup({createdAt, records, importJobs}: Backup): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    createdAt,
    records,
    importJobs,
  });
}

/** Returns undefined when `bytes` is not UTF-8 JSON. */
function parseJson(bytes: Uint8Array): unknown {
  try {
    // `trimStart` removes a byte-order mark, which `JSON.parse` rejects.
    return JSON.parse(utf8toString(bytes).trimStart());
  } catch {
    return undefined;
  }
}

/** Validates the whole file. Throws a `BackupError`. */
export function parseBackup(bytes: Uint8Array): Backup {
  const json = parseJson(bytes);
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    const prefix = utf8toStringLoose(bytes.subarray(0, SIGNATURE_BYTE_COUNT));
    throw new BackupError(
      prefix.includes(`"${FORMAT_NAME}"`) ? 'damaged' : 'notBackup',
      `bytes must be a JSON object with format "${FORMAT_NAME}" and a formatVersion`,
    );
  }
  if (header.data.formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      'newerFormat',
      `formatVersion must be at most ${FORMAT_VERSION}, received ${header.data.formatVersion}`,
    );
  }
  const backup = backupSchema.safeParse(json);
  if (!backup.success) {
    throw new BackupError('damaged', z.prettifyError(backup.error));
  }
  return backup.data;
}
