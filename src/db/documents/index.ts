import type {AccountDocument} from './account';
import type {ImportJob} from './importJobs';
import {DEFAULT_PREFERENCES, type Preferences} from './preferences';
import type {UnitDocument} from './unit';

/** Values that stay on this device: one storage key each, never synced. */
export interface Documents {
  preferences: Preferences;
  account: AccountDocument | null;
  importJobs: readonly ImportJob[];
  unit: UnitDocument | null;
}

export const DEFAULT_DOCUMENTS: Documents = {
  preferences: DEFAULT_PREFERENCES,
  account: null,
  importJobs: [],
  unit: null,
};
