import {RECORD_TYPES, type RecordChange} from '@bladetime/core';
import type {Random} from '../sample/random';
import {
  buildDeadline,
  buildFlight,
  buildOpeningTotal,
  buildRule,
} from '../testing/builders';
import type {Simulation, Step} from './simulationState';

/** In several months, so that edits move flights between storage partitions. */
function pickDate(random: Random): string {
  return `2026-0${random.getInteger(1, 4)}-1${random.getInteger(0, 9)}`;
}

function buildEditedFields(
  {type, record}: RecordChange,
  {random, stepIndex}: Simulation,
) {
  const text = `Step ${stepIndex}`;
  if (type === 'profile') {
    return {rank: text};
  }
  if (random.getBoolean(0.2)) {
    return {deleted: true};
  }
  switch (type) {
    case 'flight':
      return {date: pickDate(random), remarks: text};
    case 'openingTotal':
      return {durationTenths: {...record.durationTenths, day: stepIndex}};
    default:
      return {name: text};
  }
}

export const addRecord: Step = async (
  {random, editLog, stepIndex},
  {index, app},
) => {
  const label = `STEP${stepIndex}`;
  const change: RecordChange = random.getBoolean(0.6)
    ? {
        type: 'flight',
        record: buildFlight({date: pickDate(random), tail: label}),
      }
    : random.pickItem<RecordChange>([
        {type: 'minimumRule', record: buildRule()},
        {type: 'deadline', record: buildDeadline()},
        {type: 'openingTotal', record: buildOpeningTotal({airframeId: label})},
      ]);
  await app.logbook.saveEdit(() => ({drafts: [change]}));
  editLog.recordEdit(index, change);
};

export const openEditor: Step = ({random}, device) => {
  const {storedRecords, account} = device.app.logbook.getState();
  // The first sync replaces the profile with the account's, and with it any earlier edit.
  const types = RECORD_TYPES.filter(
    type => type !== 'profile' || account?.lastSyncedAt,
  );
  const changes = types.flatMap(type =>
    storedRecords[type].flatMap(({record}) =>
      record.deleted ? [] : [{type, record} as RecordChange],
    ),
  );
  device.openChange = changes.length > 0 ? random.pickItem(changes) : null;
};

/** Edits or deletes the open record, which a pull may have replaced since it was opened. */
export const submitEditor: Step = async (simulation, device) => {
  const {openChange} = device;
  if (!openChange) {
    return;
  }
  const record = {
    ...openChange.record,
    ...buildEditedFields(openChange, simulation),
  };
  const change = {type: openChange.type, record} as RecordChange;
  await device.app.logbook.saveEdit(() => ({drafts: [change]}));
  simulation.editLog.recordEdit(device.index, change, openChange.record);
  device.openChange = null;
};

export const editRecord: Step = async (simulation, device) => {
  await openEditor(simulation, device);
  await submitEditor(simulation, device);
};
