import {saveDeadline} from '@store/deadlineActions';
import {saveFlight} from '@store/flightActions';
import {millisecondsInDay} from 'date-fns/constants';
import {buildDeadline, buildFlight} from '../../../dev/testing/builders';
import {
  createSyncDevice,
  restartDevice,
  signInDevice,
  syncDevices,
  waitForSync,
} from '../../../dev/testing/createSyncDevice';
import {
  createTestNetwork,
  PULL_ROUTE,
  PUSH_ROUTE,
} from '../../../dev/testing/createTestNetwork';
import {
  createUnitDevices,
  fetchSnapshots,
  getMembership,
} from '../../../dev/testing/createUnitDevices';
import {selectPendingCount} from '../syncEntries';

const UPLOAD_ROUTE = 'PUT /units/snapshot';
const STOP_SHARING_ROUTE = 'DELETE /units/snapshot';

let network, owner, member, unit, memberId;

beforeEach(async () => {
  network = createTestNetwork();
  ({owner, member, unit, memberId} = await createUnitDevices());
  network.requests = [];
});

function logFlight({logbook}, overrides) {
  return saveFlight(logbook, buildFlight(overrides));
}

async function setAirplaneMode(device, isAirplaneMode) {
  device.deviceStore.setState({isAirplaneMode});
  await waitForSync(device);
}

describe('uploadSnapshot', () => {
  it('adds no request to an idle sync, even after a restart', async () => {
    await restartDevice(member);

    expect(network.listRoutes()).toEqual([PULL_ROUTE]);
  });

  it('uploads after the pull when the content changed', async () => {
    await logFlight(member, {durationTenths: {nvg: 5}});
    await syncDevices(member);

    expect(network.listRoutes()).toEqual([
      PUSH_ROUTE,
      PULL_ROUTE,
      UPLOAD_ROUTE,
    ]);
    expect(await fetchSnapshots(owner)).toMatchObject([
      {items: [{completedAmount: 15}]},
    ]);
  });

  it('uploads nothing for a flight that changes no item', async () => {
    await logFlight(member, {durationTenths: {day: 5}});
    await syncDevices(member);

    expect(network.listRoutes()).toEqual([PUSH_ROUTE, PULL_ROUTE]);
  });

  it('uploads unchanged content once a day', async () => {
    await setAirplaneMode(member, true);
    member.clock.advanceTime(millisecondsInDay);
    await setAirplaneMode(member, false);
    await syncDevices(member);

    expect(network.listRoutes()).toEqual([
      PULL_ROUTE,
      UPLOAD_ROUTE,
      PULL_ROUTE,
    ]);
  });

  it('uploads unchanged content when sharing is turned off and on at once', async () => {
    await member.unitActions.stopSharing();
    await member.unitActions.startSharing();
    await waitForSync(member);

    expect(await fetchSnapshots(owner)).toHaveLength(1);
  });

  it('uploads reverted content after a lost response', async () => {
    const flight = buildFlight({durationTenths: {nvg: 5}});
    network.interceptOnce(UPLOAD_ROUTE, async request => {
      await network.deliverRequest(request);
      throw new Error('Connection reset');
    });
    await logFlight(member, flight);
    await syncDevices(member);

    await logFlight(member, {...flight, editIds: undefined, deleted: true});
    await syncDevices(member);

    expect(await fetchSnapshots(owner)).toMatchObject([
      {items: [{completedAmount: 10}]},
    ]);
  });

  it.each([
    ['staleCursor', otherDevice => logFlight(otherDevice)],
    ['sharingDisabled', otherDevice => otherDevice.unitActions.stopSharing()],
    ['notInUnit', () => owner.unitActions.removeMember(unit.id, memberId)],
  ])('sets no syncError for %s', async (expectedCode, applyChange) => {
    const otherDevice = await signInDevice(await createSyncDevice());
    let response;
    network.interceptOnce(UPLOAD_ROUTE, async request => {
      await applyChange(otherDevice);
      await syncDevices(otherDevice);
      response = await network.deliverRequest(request);
      return response;
    });

    await logFlight(member, {durationTenths: {nvg: 5}});
    await syncDevices(member);

    expect(JSON.parse(response.body).code).toBe(expectedCode);
    expect(member.syncStore.getState().syncError).toBeNull();
  });

  it('omits a deadline that is private in the other version of a conflict', async () => {
    await saveDeadline(member.logbook, buildDeadline());
    await syncDevices(member);
    const otherDevice = await signInDevice(await createSyncDevice());
    const [deadline] = member.logbook.getState().deadlines;

    await saveDeadline(otherDevice.logbook, {...deadline, isPrivate: true});
    await saveDeadline(member.logbook, {...deadline, dueDate: '2027-09-30'});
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
    await logFlight(member, {durationTenths: {nvg: 5}});

    await setAirplaneMode(member, false);

    expect(network.listRoutes()).toEqual([
      STOP_SHARING_ROUTE,
      PUSH_ROUTE,
      PULL_ROUTE,
    ]);
    expect(selectPendingCount(member.logbook.getState())).toBe(0);
    expect(await fetchSnapshots(owner)).toEqual([]);
  });

  it('is sent at the sign-in that follows a 401', async () => {
    network.interceptOnce(STOP_SHARING_ROUTE, async () => ({
      statusCode: 401,
      body: '',
    }));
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
