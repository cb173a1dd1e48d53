import {saveFlight} from '@store/flightActions';
import {buildFlight} from '../../dev/testing/builders';
import {
  createRegisteredDevice,
  createSyncDevice,
  restartDevice,
  waitForSync,
} from '../../dev/testing/createSyncDevice';
import {
  createTestNetwork,
  PULL_ROUTE,
  PUSH_ROUTE,
} from '../../dev/testing/createTestNetwork';

let network;
let device;

async function advanceTime(durationMs) {
  device.clock.advanceTime(durationMs);
  await waitForSync(device);
}

beforeEach(async () => {
  network = createTestNetwork();
  device = await createRegisteredDevice();
  network.requests = [];
});

it('syncs at launch', async () => {
  await restartDevice(device);

  expect(network.listRoutes()).toEqual([PULL_ROUTE]);
});

it('syncs every 5 minutes', async () => {
  await advanceTime(299_999);
  expect(network.listRoutes()).toEqual([]);

  await advanceTime(1);
  await advanceTime(300_000);
  expect(network.listRoutes()).toEqual([PULL_ROUTE, PULL_ROUTE]);
});

it('syncs once, a second after consecutive saves', async () => {
  await saveFlight(device.logbook, buildFlight());
  await saveFlight(device.logbook, buildFlight());

  await advanceTime(1000);
  await advanceTime(60_000);

  expect(network.listRoutes()).toEqual([PUSH_ROUTE, PULL_ROUTE]);
});

it.each([
  ['reconnects', {isAirplaneMode: true}, {isAirplaneMode: false}],
  ['returns to the foreground', {isForeground: false}, {isForeground: true}],
])(
  'sends nothing until the device %s',
  async (_description, inactiveState, activeState) => {
    await saveFlight(device.logbook, buildFlight());
    device.deviceStore.setState(inactiveState);
    await advanceTime(900_000);
    expect(network.listRoutes()).toEqual([]);

    device.deviceStore.setState(activeState);
    await waitForSync(device);
    expect(network.listRoutes()).toEqual([PUSH_ROUTE, PULL_ROUTE]);
  },
);

it('makes no request while signed out', async () => {
  device = await createSyncDevice();

  await saveFlight(device.logbook, buildFlight());
  device.deviceStore.setState({isAirplaneMode: true, isForeground: false});
  device.deviceStore.setState({isAirplaneMode: false, isForeground: true});
  await advanceTime(900_000);
  await device.syncEngine.requestSync();

  expect(network.listRoutes()).toEqual([]);
});
