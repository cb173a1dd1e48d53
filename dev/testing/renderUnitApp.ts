import type {Board, UnitRole} from '@bladetime/core';
import {buildProfile} from './builders';
import type {TestDevice} from './createTestDevice';
import type {LogbookSeed} from './createTestLogbook';
import {renderApp} from './renderApp';

const SYNCED_AT = new Date('2027-01-07T18:30').toISOString();

interface UnitAppOptions extends LogbookSeed {
  role: UnitRole;
  board?: Board;
  shareStatus?: boolean;
}

/** Launches the app in airplane mode, signed in and in a unit. A commander is its owner. */
export function renderUnitApp({
  role,
  board,
  shareStatus = false,
  ...seed
}: UnitAppOptions): Promise<TestDevice> {
  const isOwner = role === 'commander';
  const unit = {
    id: 'unit',
    name: 'B Company',
    joinCode: isOwner ? 'K7M4QX' : null,
  };
  return renderApp(
    {
      ...seed,
      profile: buildProfile(),
      syncState: 'synced',
      documents: {
        account: {
          userId: 'user',
          email: 'jrt@example.com',
          serverUrl: 'https://sync.test',
          cursor: 1,
          lastSyncedAt: SYNCED_AT,
        },
        unit: {
          membership: {unit, role, isOwner, shareStatus},
          uploadedSnapshotKey: null,
        },
        unitBoard: board ? {...board, fetchedAt: SYNCED_AT} : null,
      },
    },
    {deviceState: {keychainToken: 'token', isAirplaneMode: true}},
  );
}
