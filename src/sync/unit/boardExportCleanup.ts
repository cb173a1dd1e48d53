import type {FileWriter, Unsubscribe} from '@services/types';
import type {Logbook} from '@store/Logbook';
import {selectCommandedUnitId} from './membershipDocuments';

/** Deletes the app's temporary copies of exported boards when the user loses access to the board. */
export function startBoardExportCleanup(
  logbook: Logbook,
  fileWriter: FileWriter,
): Unsubscribe {
  return logbook.store.subscribe((state, previousState) => {
    const previousUnitId = selectCommandedUnitId(previousState);
    if (
      previousUnitId !== null &&
      selectCommandedUnitId(state) !== previousUnitId
    ) {
      // The files are in the app's private cache, which the system also clears.
      fileWriter.deleteTemporaryFiles().catch(() => undefined);
    }
  });
}
