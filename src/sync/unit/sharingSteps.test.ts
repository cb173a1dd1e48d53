import {buildDeadline, buildFlight} from '../../../dev/testing/builders';
import {
  createSyncDevice,
  restartDevice,
  signInDevice,
  syncDevices,
  waitForSync,
} from '../../../dev/testing/createSyncDevice';
import {createTestNetwork} from '../../../dev/testing/createTestNetwork';
import {
  createUnitDevices,
  fetchSnapshots,
  getMembership,
} from '../../../dev/testing/createUnitDevices';
import {selectPendingCount} from '../syncEntries';

const PULL = 'GET /sync/pull';
const PUSH = 'POST /sync/push';
const UPLOAD = 'PUT /units/snapshot';
const STOP = 'DELETE /units/snapshot';

let network, owner, member, unit, memberId;

beforeEach(async () => {
  network = createTestNetwork();
  ({owner, member, unit, memberId} = await createUnitDevices());
  network.requests.length = 0;
});

function saveFlight(device, overrides) {
  return device.logbook.saveEdit(() => ({
    drafts: [{type: 'flight', record: buildFlight(overrides)}],
  }));
}

function saveDeadline(device, record) {
  return device.logbook.saveEdit(() => ({
    drafts: [{type: 'deadline', record}],
  }));
}

async function setAirplaneMode(device, isAirplaneMode) {
  device.deviceStore.setState({isAirplaneMode});
  await waitForSync(device);
}

describe('uploadSnapshot', () => {
  it('adds no request to an idle sync, even after a restart', async () => {
    await restartDevice(member);

    expect(network.listRoutes()).toEqual([PULL]);
  });

  it('uploads after the pull when the content changed', async () => {
    await saveFlight(member, {durationTenths: {nvg: 5}});
    await syncDevices(member);

    expect(network.listRoutes()).toEqual([PUSH, PULL, UPLOAD]);
    expect(await fetchSnapshots(owner)).toMatchObject([
      {items: [{completedAmount: 15}]},
    ]);
  });

  it('uploads nothing for a flight that changes no item', async () => {
    await saveFlight(member, {durationTenths: {day: 5}});
    await syncDevices(member);

    expect(network.listRoutes()).toEqual([PUSH, PULL]);
  });

  it('uploads unchanged content once a day', async () => {
    await setAirplaneMode(member, true);
    member.clock.advanceTime(24 * 3_600_000);
    await setAirplaneMode(member, false);
    await syncDevices(member);

    expect(network.listRoutes()).toEqual([PULL, UPLOAD, PULL]);
  });

  it('uploads unchanged content when sharing is turned off and on at once', async () => {
    await member.unitActions.stopSharing();
    await member.unitActions.startSharing();
    await waitForSync(member);

    expect(await fetchSnapshots(owner)).toHaveLength(1);
  });

  it('uploads reverted content after a lost response', async () => {
    const flight = buildFlight({durationTenths: {nvg: 5}});
    network.interceptOnce(UPLOAD, async request => {
      await network.deliverRequest(request);
      throw new Error('Connection reset');
    });
    await saveFlight(member, flight);
    await syncDevices(member);

    await saveFlight(member, {...flight, editIds: undefined, deleted: true});
    await syncDevices(member);

    expect(await fetchSnapshots(owner)).toMatchObject([
      {items: [{completedAmount: 10}]},
    ]);
  });

  it.each([
    ['staleCursor', otherDevice => saveFlight(otherDevice)],
    ['sharingDisabled', otherDevice => otherDevice.unitActions.stopSharing()],
    ['notInUnit', () => owner.unitActions.removeMember(unit.id, memberId)],
  ])('sets no syncError for %s', async (expectedCode, applyChange) => {
    const otherDevice = await signInDevice(await createSyncDevice());
    let response;
    network.interceptOnce(UPLOAD, async request => {
      await applyChange(otherDevice);
      await syncDevices(otherDevice);
      response = await network.deliverRequest(request);
      return response;
    });

    await saveFlight(member, {durationTenths: {nvg: 5}});
    await syncDevices(member);

    expect(JSON.parse(response.body).code).toBe(expectedCode);
    expect(member.syncStore.getState().syncError).toBeNull();
  });

  it('omits a deadline that is private in the other version of a conflict', async () => {
    await saveDeadline(member, buildDeadline());
    await syncDevices(member);
    const otherDevice = await signInDevice(await createSyncDevice());
    const [deadline] = member.logbook.getState().deadlines;

    await saveDeadline(otherDevice, {...deadline, isPrivate: true});
    await saveDeadline(member, {...deadline, dueDate: '2027-09-30'});
    await syncDevices(otherDevice, member);

    expect(await fetchSnapshots(owner)).toMatchObject([
      {items: [{name: 'NVG'}]},
    ]);
  });

  it('shares nothing after leaving and joining again', async () => {
    await member.unitActions.leaveUnit();
    await member.unitActions.joinUnit({code: unit.joinCode});
    await waitForSync(member);

    expect(getMembership(member).shareStatus).toBe(false);
    expect(await fetchSnapshots(owner)).toEqual([]);
  });
});

describe('turning sharing off while offline', () => {
  beforeEach(async () => {
    await setAirplaneMode(member, true);
    await member.unitActions.stopSharing();
  });

  it('is one pending change, also after a restart', async () => {
    const {logbook} = await restartDevice(member);

    expect(selectPendingCount(logbook.getState())).toBe(1);
  });

  it('is sent before pending records', async () => {
    await saveFlight(member, {durationTenths: {nvg: 5}});

    await setAirplaneMode(member, false);

    expect(network.listRoutes()).toEqual([STOP, PUSH, PULL]);
    expect(selectPendingCount(member.logbook.getState())).toBe(0);
    expect(await fetchSnapshots(owner)).toEqual([]);
  });

  it('is sent at the sign-in that follows a 401', async () => {
    network.interceptOnce(STOP, async () => ({statusCode: 401, body: ''}));
    await setAirplaneMode(member, false);
    expect(member.syncStore.getState().sessionStatus).toBe('expired');

    await signInDevice(await restartDevice(member));

    expect(await fetchSnapshots(owner)).toEqual([]);
  });

  it('cannot be reverted until there is a connection', async () => {
    await expect(member.unitActions.startSharing()).rejects.toMatchObject({
      code: 'offline',
    });

    expect(member.logbook.getState().isStopSharingPending).toBe(true);
  });
});
