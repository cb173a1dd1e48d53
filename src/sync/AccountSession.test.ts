import {
  buildLoginRequest,
  buildLogoutRequest,
  buildRegisterRequest,
} from '@api/accountRequests';
import {saveFlight} from '@store/flightActions';
import {z} from 'zod';
import {buildFlight, buildProfile} from '../../dev/testing/builders';
import {
  createDevicePair,
  createRegisteredDevice,
  createSyncDevice,
  launchRuntime,
  restartDevice,
  signInDevice,
  syncDevices,
  TEST_CREDENTIALS,
  TEST_SERVER_URL,
  waitForSync,
} from '../../dev/testing/createSyncDevice';
import {createTestDevice} from '../../dev/testing/createTestDevice';
import {
  buildMemoryServer,
  createTestNetwork,
  PULL_ROUTE,
  PUSH_ROUTE,
} from '../../dev/testing/createTestNetwork';
import {AccountMismatchError} from './AccountSession';

const OTHER_CREDENTIALS = {
  email: 'other@example.com',
  password: 'other-password',
};
const flight = buildFlight({mission: 'Own flight'});
let network;

const listMissions = ({logbook}) =>
  logbook.getState().flights.map(({mission}) => mission);

async function createUnit(device) {
  await device.session.getConnection().sendRequest({
    method: 'POST',
    path: '/units',
    body: {name: 'B Company'},
    responseSchema: z.unknown(),
  });
  await syncDevices(device);
}

beforeEach(() => {
  network = createTestNetwork();
});

describe('signIn', () => {
  it("uses the account's profile, even after an interrupted first sync", async () => {
    await createRegisteredDevice({profile: buildProfile({initials: 'ACC'})});
    const device = await createSyncDevice({
      profile: buildProfile({initials: 'NEW'}),
    });
    network.interceptOnce(PUSH_ROUTE, () =>
      Promise.reject(new Error('Request lost')),
    );

    const {logbook} = await restartDevice(await signInDevice(device));

    expect(logbook.getState().storedRecords.profile).toMatchObject([
      {syncState: 'synced', record: {initials: 'ACC'}},
    ]);
  });

  it('leaves the logbook unchanged when the password is rejected', async () => {
    const device = await createSyncDevice({flights: [flight]});
    const storedValues = [...device.storage.values];

    await expect(signInDevice(device)).rejects.toMatchObject({
      code: 'invalidCredentials',
    });

    expect([...device.storage.values]).toEqual(storedValues);
  });

  it('uploads every record to a server that was restored from a backup', async () => {
    const device = await createRegisteredDevice({flights: [flight]});
    await saveFlight(device.logbook, {...flight, mission: 'Edited'});
    await saveFlight(
      device.logbook,
      buildFlight({date: '2027-01-08', mission: 'Added'}),
    );
    await syncDevices(device);
    network.server = buildMemoryServer();
    const staleDevice = await createRegisteredDevice({flights: [flight]});

    await syncDevices(device);
    await signInDevice(device);
    await syncDevices(staleDevice);

    expect(listMissions(staleDevice)).toEqual(['Added', 'Edited']);
  });

  it('rejects an http address in a release build', async () => {
    const device = await createSyncDevice();
    device.services.server.isHttpAllowed = false;

    await expect(
      signInDevice(device, undefined, 'http://sync.test'),
    ).rejects.toThrow('address must be an https URL');

    expect(network.requests).toEqual([]);
  });

  it("never sends one server's token to another", async () => {
    const device = await createRegisteredDevice();
    device.services.keychain.setToken = () =>
      Promise.reject(new Error('Keychain failed'));

    await expect(
      signInDevice(device, undefined, 'https://other.test'),
    ).rejects.toThrow('Keychain failed');
    await restartDevice(device);

    const requests = network.requests.filter(
      ({serverUrl}) => serverUrl === 'https://other.test',
    );
    expect(requests.map(({options}) => options.headers.Authorization)).toEqual([
      undefined,
    ]);
  });
});

describe('signIn to another account', () => {
  const switchAccount = (device, credentials) =>
    device.session.signIn(TEST_SERVER_URL, buildLoginRequest(credentials), {
      canEraseLogbook: true,
    });
  let device;
  let otherDevice;

  beforeEach(async () => {
    otherDevice = await createRegisteredDevice(
      {flights: [buildFlight({mission: 'Other flight'})]},
      OTHER_CREDENTIALS,
    );
    device = await createRegisteredDevice({flights: [flight]});
    await device.session.signOut();
    device = await restartDevice(device);
    network.requests = [];
  });

  it('sends nothing without canEraseLogbook', async () => {
    await expect(
      signInDevice(device, buildLoginRequest(OTHER_CREDENTIALS)),
    ).rejects.toThrow(AccountMismatchError);

    expect(network.requests).toEqual([]);
  });

  it('erases the logbook and uploads none of it', async () => {
    await switchAccount(device, OTHER_CREDENTIALS);
    await waitForSync(device);
    await syncDevices(otherDevice);

    expect([device, otherDevice].map(listMissions)).toEqual([
      ['Other flight'],
      ['Other flight'],
    ]);
  });

  it('erases nothing when the password is rejected', async () => {
    await expect(
      switchAccount(device, {...OTHER_CREDENTIALS, password: 'wrong'}),
    ).rejects.toMatchObject({code: 'invalidCredentials'});

    expect(listMissions(device)).toEqual(['Own flight']);
  });
});

it('discards a token that has no account', async () => {
  const device = await launchRuntime(
    createTestDevice({deviceState: {keychainToken: 'before-reinstall'}}),
  );

  expect(device.deviceStore.getState().keychainToken).toBeNull();
  expect(network.requests).toEqual([]);
});

it('signs out on a 401, keeping the logbook and erasing the unit', async () => {
  const device = await createRegisteredDevice({flights: [flight]});
  await createUnit(device);
  await device.session.getConnection().sendRequest(buildLogoutRequest());

  await syncDevices(device);

  expect(device.syncStore.getState().sessionStatus).toBe('expired');
  expect(device.deviceStore.getState().keychainToken).toBeNull();
  expect(device.logbook.getState()).toMatchObject({
    flights: [{mission: 'Own flight'}],
    account: {email: 'jrt@example.com'},
    unit: null,
  });
});

it('stores the membership that a pull returns', async () => {
  const device = await createRegisteredDevice();

  await createUnit(device);

  expect(device.logbook.getState().unit.membership.unit.name).toBe('B Company');
});

it.each(['signOut', 'deleteAllData'])(
  'drops a response that arrives after %s',
  async method => {
    const [firstDevice, secondDevice] = await createDevicePair({});
    await saveFlight(firstDevice.logbook, flight);
    await syncDevices(firstDevice);
    network.interceptOnce(PULL_ROUTE, async request => {
      const response = await network.deliverRequest(request);
      await secondDevice.session[method]();
      return response;
    });

    await syncDevices(secondDevice);

    expect(listMissions(await restartDevice(secondDevice))).toEqual([]);
  },
);

it('erases storage, the token and temporary files in deleteAllData', async () => {
  const device = await createRegisteredDevice({flights: [flight]});
  const deleteFiles = jest.spyOn(
    device.services.fileWriter,
    'deleteTemporaryFiles',
  );

  await device.session.deleteAllData();

  expect(device.storage.values.size).toBe(0);
  expect(device.deviceStore.getState().keychainToken).toBeNull();
  expect(deleteFiles).toHaveBeenCalledTimes(1);
});

it('uploads a kept logbook to another account after deleteAccount', async () => {
  const device = await createRegisteredDevice({flights: [flight]});

  await device.session.deleteAccount(TEST_CREDENTIALS.password, {
    shouldKeepLogbook: true,
  });
  await signInDevice(device, buildRegisterRequest(OTHER_CREDENTIALS));

  const otherDevice = await signInDevice(
    await createSyncDevice(),
    buildLoginRequest(OTHER_CREDENTIALS),
  );
  expect(listMissions(otherDevice)).toEqual(['Own flight']);
});
