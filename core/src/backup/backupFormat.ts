import {utf8toString, utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {z} from 'zod';
import {importJobSchema} from '../import';
import {
  getRecordKey,
  recordChangeSchema,
  timestampSchema,
  type RecordChange,
} from '../records';
import {mapInBatches, type Task} from '../task';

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

/** `records` are validated separately, in batches. */
const envelopeSchema = z.object({
  createdAt: timestampSchema,
  records: z.array(z.unknown()),
  importJobs: z.array(importJobSchema).readonly(),
});

export interface Backup extends z.infer<typeof envelopeSchema> {
  /** Every record, tombstones included. */
  records: RecordChange[];
}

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

function parseContent<Output>(
  schema: z.ZodType<Output>,
  json: unknown,
): Output {
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new BackupError('damaged', z.prettifyError(result.error));
  }
  return result.data;
}

function parseRecords(values: readonly unknown[]): Task<RecordChange[]> {
  const recordKeys = new Set<string>();
  return mapInBatches(values, value => {
    const change = parseContent(recordChangeSchema, value);
    const recordKey = getRecordKey(change.type, change.record.id);
    if (recordKeys.has(recordKey)) {
      throw new BackupError(
        'damaged',
        `records must not repeat a type and id, received ${recordKey} twice`,
      );
    }
    recordKeys.add(recordKey);
    return change;
  });
}

/** Validates the whole file. Throws a `BackupError`. */
export function* parseBackup(bytes: Uint8Array): Task<Backup> {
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
  const envelope = parseContent(envelopeSchema, json);
  return {...envelope, records: yield* parseRecords(envelope.records)};
}
