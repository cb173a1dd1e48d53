import {
  createSyncDevice,
  signInDevice,
  syncDevices,
  waitForSync,
} from '../../../dev/testing/createSyncDevice';
import {createTestNetwork} from '../../../dev/testing/createTestNetwork';
import {
  createUnitDevices,
  getMembership,
} from '../../../dev/testing/createUnitDevices';

let owner, member, unit, memberId;

beforeEach(async () => {
  createTestNetwork();
  ({owner, member, unit, memberId} = await createUnitDevices());
});

it('accepts only the new code after a replacement', async () => {
  await member.unitActions.leaveUnit();

  await owner.unitActions.replaceJoinCode(unit);

  await expect(
    member.unitActions.joinUnit({code: unit.joinCode}),
  ).rejects.toMatchObject({code: 'codeNotFound'});
  await member.unitActions.joinUnit({code: getMembership(owner).unit.joinCode});
  expect(getMembership(member).unit.name).toBe('B Company');
});

it('lets the owner leave after a transfer of ownership', async () => {
  await owner.unitActions.transferOwnership(unit.id, memberId);
  await owner.unitActions.leaveUnit();
  await syncDevices(owner, member);

  expect(owner.logbook.getState()).toMatchObject({
    unit: null,
    formerUnitName: null,
  });
  expect(getMembership(member)).toMatchObject({
    role: 'commander',
    isOwner: true,
  });
});

it('loads the membership when another device has already joined', async () => {
  await member.unitActions.leaveUnit();
  const otherDevice = await signInDevice(await createSyncDevice());
  await member.unitActions.joinUnit({code: unit.joinCode});

  await expect(
    otherDevice.unitActions.joinUnit({code: unit.joinCode}),
  ).rejects.toMatchObject({code: 'alreadyInUnit'});
  await waitForSync(otherDevice);

  expect(getMembership(otherDevice).unit.name).toBe('B Company');
});
