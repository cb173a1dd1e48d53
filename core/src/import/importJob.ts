import {z} from 'zod';
import {recordIdSchema, timestampSchema} from '../records';
import {IMPORT_SOURCE_TYPES} from './columns/fileFormats';

const rowCountSchema = z.int().min(0);

export const importJobSchema = z.object({
  id: recordIdSchema,
  sourceType: z.enum(IMPORT_SOURCE_TYPES),
  fileName: z.string(),
  rowsTotal: rowCountSchema,
  rowsImported: rowCountSchema,
  rowsDuplicate: rowCountSchema,
  rowsError: rowCountSchema,
  /** The flights that the import deleted in favor of the file's. Undo restores them. */
  replacedFlightIds: z.array(recordIdSchema).readonly(),
  addedAirframeIds: z.array(recordIdSchema).readonly(),
  createdAt: timestampSchema,
});

/** One confirmed import. Its flights carry `id` as their `importJobId`. */
export type ImportJob = z.infer<typeof importJobSchema>;
