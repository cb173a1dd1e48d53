import {
  groupByKey,
  RECORD_TYPES,
  type Flight,
  type RecordChange,
} from '@bladetime/core';
import type {StoredRecord} from '@db/storedRecord';
import {selectUnsyncedEntries} from '@sync/syncEntries';
import assert from 'node:assert/strict';
import type {SimulatedDevice, Simulation} from './simulationState';
import {IMPORT_ROWS} from './userSteps';

export function assertStepInvariants({
  network,
  devices,
  editLog,
}: Simulation): void {
  network.assertOneRequestPerDevice();
  for (const {app} of devices) {
    for (const {type, stored} of selectUnsyncedEntries(app.logbook.getState())
      .conflicts) {
      editLog.assertConflictIsPossible(type, stored.record.id);
    }
  }
}

function assertDeviceMatchesServer(
  {index, app}: SimulatedDevice,
  serverChanges: readonly RecordChange[],
): void {
  const {storedRecords} = app.logbook.getState();
  assert.deepEqual(
    RECORD_TYPES.flatMap(type =>
      storedRecords[type].map(stored => serializeStoredRecord(stored)),
    ).sort(),
    serverChanges
      .map(({record}) => serializeStoredRecord({record, syncState: 'synced'}))
      .sort(),
    `device ${index} must hold the server's records, all synced`,
  );
}

function serializeStoredRecord({record, syncState}: StoredRecord): string {
  return JSON.stringify([syncState, Object.entries(record).sort()]);
}

function assertNoDuplicateFlight(flights: readonly Flight[]): void {
  for (const [tail, copies] of groupByKey(flights, flight => flight.tail)) {
    const maxCount = Math.max(
      1,
      IMPORT_ROWS.filter(row => row.tail === tail).length,
    );
    assert.ok(
      copies.length <= maxCount,
      `tail ${tail} must have at most ${maxCount} flight(s), found ${copies.length}`,
    );
  }
}

export function assertFinalInvariants(
  {devices, editLog}: Simulation,
  serverChanges: readonly RecordChange[],
): void {
  const flights = serverChanges.flatMap(({type, record}) =>
    type === 'flight' ? [record] : [],
  );
  devices.forEach(device => assertDeviceMatchesServer(device, serverChanges));
  editLog.assertNoEditIsLost(serverChanges);
  assertNoDuplicateFlight(flights);
}
