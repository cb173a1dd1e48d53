import type {Board, UnitRole} from '@bladetime/core';
import {buildProfile} from './builders';
import type {TestDevice} from './createTestDevice';
import type {LogbookSeed} from './createTestLogbook';
import {renderApp} from './renderApp';
import {TEST_ACCOUNT} from './renderSignedInApp';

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
        account: TEST_ACCOUNT,
        unit: {
          membership: {unit, role, isOwner, shareStatus},
          uploadedSnapshotKey: null,
        },
        unitBoard: board
          ? {...board, fetchedAt: TEST_ACCOUNT.lastSyncedAt}
          : null,
      },
    },
    {deviceState: {keychainToken: 'token', isAirplaneMode: true}},
  );
}
