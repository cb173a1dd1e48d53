import {buildLoginRequest} from '@api/accountRequests';
import {
  getConflictVersion,
  resolveConflicts,
  type ConflictSide,
} from '@sync/conflictActions';
import {selectUnsyncedEntries} from '@sync/syncEntries';
import {importFile} from '../testing/importFile';
import type {Step} from './simulationState';

const IMPORT_HEADER = 'Date,Aircraft,Tail,Day';

/** A flight's tail identifies it through every edit. The last two rows are equal sorties on one day. */
export const IMPORT_ROWS = [
  {date: '2026-09-01', tail: 'IMPORT-1'},
  {date: '2026-10-02', tail: 'IMPORT-2'},
  {date: '2026-10-03', tail: 'IMPORT-3'},
  {date: '2026-10-03', tail: 'IMPORT-3'},
];

export const importFlights: Step = async (
  {random, editLog},
  {index, app: {logbook}},
) => {
  const lines = IMPORT_ROWS.slice(
    0,
    random.getInteger(1, IMPORT_ROWS.length),
  ).map(({date, tail}) => `${date},UH-60M,${tail},1.5`);
  const previousRecords = logbook.getState().storedRecords;
  await importFile(logbook, [IMPORT_HEADER, ...lines].join('\n'), {
    today: '2027-01-08',
  });
  // An import also restores its airframe if that was deleted.
  for (const type of ['airframe', 'flight'] as const) {
    for (const {record} of logbook.getState().storedRecords[type]) {
      const previous = previousRecords[type].find(
        stored => stored.record.id === record.id,
      );
      if (record !== previous?.record) {
        editLog.recordEdit(index, {type, record}, previous?.record);
      }
    }
  }
};

/** Returns a step that keeps the version on `keptSide` of each conflict. */
export function createChoiceStep(keptSide: ConflictSide): Step {
  const droppedSide = keptSide === 'local' ? 'server' : 'local';
  return async ({editLog}, {index, app: {logbook}}) => {
    const {conflicts} = selectUnsyncedEntries(logbook.getState());
    await resolveConflicts(logbook, conflicts, keptSide);
    for (const conflict of conflicts) {
      editLog.recordEdit(
        index,
        {type: conflict.type, record: getConflictVersion(conflict, keptSide)},
        getConflictVersion(conflict, droppedSide),
      );
    }
  };
}

/** Not awaited: a later step decides the outcome of the request, and it may be a failure. */
export const signIn: Step = ({credentials}, {app, serverUrl}) => {
  if (app.syncStore.getState().sessionStatus !== 'signedIn') {
    app.session
      .signIn(serverUrl, buildLoginRequest(credentials))
      .catch(() => undefined);
  }
};

export const signOut: Step = (_simulation, {app}) => {
  if (app.syncStore.getState().sessionStatus === 'signedIn') {
    void app.session.signOut();
  }
};
