import {buildLoginRequest, buildRegisterRequest} from '@api/accountRequests';
import {setImmediate} from 'node:timers/promises';
import {createRuntime, startRuntime} from '../../src/runtime';
import {createTestDevice, type TestDevice} from './createTestDevice';
import {seedStorage, type LogbookSeed} from './createTestLogbook';

export const TEST_SERVER_URL = 'https://sync.test';
export const TEST_CREDENTIALS = {
  email: 'jrt@example.com',
  password: 'correct-password',
};

/** Resolves once every chain of promises has run. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** Starts the app's runtime on `device`, without React. Calling it again after `stopRuntime` is a restart. */
export async function launchRuntime(device: TestDevice) {
  const runtime = createRuntime(device.services);
  const stopRuntime = startRuntime(runtime);
  await flushPromises();
  return {...device, ...runtime, stopRuntime};
}

export type SyncDevice = Awaited<ReturnType<typeof launchRuntime>>;

/** Returns a running device that is signed out. */
export async function createSyncDevice(
  seed: LogbookSeed = {},
): Promise<SyncDevice> {
  const device = createTestDevice();
  await seedStorage(device.storage, seed);
  return launchRuntime(device);
}

/** Resolves when the run in progress, if any, has ended. It starts none. */
export async function waitForSync({syncStore}: SyncDevice): Promise<void> {
  while (syncStore.getState().isSyncing) {
    await new Promise<void>(resolve => {
      const unsubscribe = syncStore.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}

/** Signs in, by default to the test account, and waits for the sync that follows. */
export async function signInDevice(
  device: SyncDevice,
  request = buildLoginRequest(TEST_CREDENTIALS),
  serverUrl = TEST_SERVER_URL,
): Promise<SyncDevice> {
  await device.session.signIn(serverUrl, request);
  await waitForSync(device);
  return device;
}

/** Creates an account from a device that holds `seed`, and uploads it. */
export async function createRegisteredDevice(
  seed?: LogbookSeed,
  credentials = TEST_CREDENTIALS,
): Promise<SyncDevice> {
  return signInDevice(
    await createSyncDevice(seed),
    buildRegisterRequest(credentials),
  );
}

/** Returns two synced devices of one account. */
export async function createDevicePair(
  seed: LogbookSeed,
): Promise<[SyncDevice, SyncDevice]> {
  return [
    await createRegisteredDevice(seed),
    await signInDevice(await createSyncDevice()),
  ];
}

export async function restartDevice(device: SyncDevice): Promise<SyncDevice> {
  device.stopRuntime();
  const restartedDevice = await launchRuntime(device);
  await waitForSync(restartedDevice);
  return restartedDevice;
}

/** Syncs each device in turn. */
export async function syncDevices(...devices: SyncDevice[]): Promise<void> {
  for (const device of devices) {
    await device.syncEngine.requestSync();
  }
}
