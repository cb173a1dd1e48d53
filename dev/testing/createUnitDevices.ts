import type {Membership} from '@bladetime/core';
import {buildNvgLogbook} from './buildBoard';
import {buildAirframe, buildProfile} from './builders';
import {
  createRegisteredDevice,
  waitForSync,
  type SyncDevice,
} from './createSyncDevice';

const OWNER_CREDENTIALS = {
  email: 'owner@example.com',
  password: 'correct-password',
};

export function getMembership({logbook}: SyncDevice): Membership | undefined {
  return logbook.getState().unit?.membership;
}

/** Returns the idle devices of a unit's owner and of a member who shares a green NVG status. */
export async function createUnitDevices() {
  const owner = await createRegisteredDevice(
    {profile: buildProfile({initials: 'MKD'})},
    OWNER_CREDENTIALS,
  );
  const member = await createRegisteredDevice({
    profile: buildProfile(),
    airframes: [buildAirframe()],
    ...buildNvgLogbook('2027-01-07'),
  });
  await owner.unitActions.createUnit({name: 'B Company'});
  const unit = getMembership(owner)?.unit;
  await member.unitActions.joinUnit({code: unit?.joinCode ?? ''});
  await member.unitActions.startSharing();
  await Promise.all([owner, member].map(waitForSync));
  return {
    owner,
    member,
    unit,
    memberId: member.logbook.getState().account?.userId,
  };
}

export async function fetchSnapshots({boardCache}: SyncDevice) {
  await boardCache.refreshBoard();
  return boardCache.store.getState().board?.snapshots;
}
