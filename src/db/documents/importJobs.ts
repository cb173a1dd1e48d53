import type {ImportSourceType} from '@bladetime/core';

/** One confirmed import. Its flights carry `id` as their `importJobId`. */
export interface ImportJob {
  id: string;
  sourceType: ImportSourceType;
  fileName: string;
  rowsTotal: number;
  rowsImported: number;
  rowsDuplicate: number;
  rowsError: number;
  /** The flights that the import deleted in favor of the file's. Undo restores them. */
  replacedFlightIds: readonly string[];
  addedAirframeIds: readonly string[];
  createdAt: string;
}
