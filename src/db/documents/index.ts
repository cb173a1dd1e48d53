import type {ImportJob} from '@bladetime/core';
import type {AccountDocument} from './account';
import {DEFAULT_PREFERENCES, type Preferences} from './preferences';
import {DEFAULT_UNIT_DOCUMENTS, type UnitDocuments} from './unit';

/** Values that stay on this device: one storage key each, never synced. */
export interface Documents extends UnitDocuments {
  preferences: Preferences;
  account: AccountDocument | null;
  importJobs: readonly ImportJob[];
}

export const DEFAULT_DOCUMENTS: Documents = {
  preferences: DEFAULT_PREFERENCES,
  account: null,
  importJobs: [],
  ...DEFAULT_UNIT_DOCUMENTS,
};
