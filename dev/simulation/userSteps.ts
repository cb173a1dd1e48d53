import {buildLoginRequest} from '@api/accountRequests';
import type {Flight} from '@bladetime/core';
import {saveFlight} from '@store/flightActions';
import {
  getConflictVersion,
  resolveConflicts,
  type ConflictSide,
} from '@sync/conflictActions';
import {selectUnsyncedEntries} from '@sync/syncEntries';
import type {Random} from '../sample/random';
import {buildFlight} from '../testing/builders';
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

/** In several months, so that edits move flights between storage partitions. */
function pickDate(random: Random): string {
  return `2026-0${random.getInteger(1, 4)}-1${random.getInteger(0, 9)}`;
}

export const addFlight: Step = async (
  {random, editLog, stepIndex},
  {index, app},
) => {
  const flight = buildFlight({
    date: pickDate(random),
    tail: `STEP-${stepIndex}`,
    editIds: [],
  });
  await saveFlight(app.logbook, flight);
  editLog.recordEdit(index, flight);
};

export const openEditor: Step = ({random}, device) => {
  const {flights} = device.app.logbook.getState();
  device.openFlight = flights.length > 0 ? random.pickItem(flights) : null;
};

/** Edits or deletes the open flight, which a pull may have replaced since it was opened. */
export const submitEditor: Step = async (
  {random, editLog, stepIndex},
  device,
) => {
  const {openFlight} = device;
  if (!openFlight) {
    return;
  }
  const flight = random.getBoolean(0.2)
    ? {...openFlight, deleted: true}
    : {...openFlight, date: pickDate(random), remarks: `Step ${stepIndex}`};
  await saveFlight(device.app.logbook, flight);
  editLog.recordEdit(device.index, flight, openFlight);
  device.openFlight = null;
};

export const editFlight: Step = async (simulation, device) => {
  await openEditor(simulation, device);
  await submitEditor(simulation, device);
};

export const importFlights: Step = async (
  {random, editLog},
  {index, app: {logbook}},
) => {
  const lines = IMPORT_ROWS.slice(
    0,
    random.getInteger(1, IMPORT_ROWS.length),
  ).map(({date, tail}) => `${date},UH-60M,${tail},1.5`);
  const previousFlights = new Map(
    logbook
      .getState()
      .storedRecords.flight.map(({record}) => [record.id, record]),
  );
  await importFile(logbook, [IMPORT_HEADER, ...lines].join('\n'), {
    today: '2027-01-08',
  });
  for (const flight of logbook.getState().flights) {
    if (flight !== previousFlights.get(flight.id)) {
      editLog.recordEdit(index, flight, previousFlights.get(flight.id));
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
        getConflictVersion(conflict, keptSide) as Flight,
        getConflictVersion(conflict, droppedSide) as Flight,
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
