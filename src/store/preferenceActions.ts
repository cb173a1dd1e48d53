import type {Preferences} from '@db/documents/preferences';
import type {Logbook} from './Logbook';

export function updatePreferences(
  logbook: Logbook,
  changes: Partial<Preferences>,
): Promise<void> {
  return logbook.commitTransaction(({preferences}) => ({
    documents: {preferences: {...preferences, ...changes}},
  }));
}
