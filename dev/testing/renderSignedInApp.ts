import type {StoredEntry} from '@db/storedRecord';
import {buildProfile} from './builders';
import {createTestDevice, type TestDevice} from './createTestDevice';
import {loadLogbook, seedLogbook} from './createTestLogbook';
import {launchApp} from './renderApp';

export const TEST_ACCOUNT = {
  userId: 'user',
  email: 'jrt@example.com',
  serverUrl: 'https://sync.test',
  cursor: 1,
  lastSyncedAt: new Date('2027-01-07T18:30').toISOString(),
};

/** Launches the app signed in and in airplane mode, so that `entries` keep their sync states. */
export async function renderSignedInApp(
  entries: StoredEntry[] = [],
): Promise<TestDevice> {
  const device = createTestDevice({
    deviceState: {keychainToken: 'token', isAirplaneMode: true},
  });
  const logbook = await loadLogbook(device.storage);
  await seedLogbook(logbook, {
    profile: buildProfile(),
    syncState: 'synced',
    documents: {account: TEST_ACCOUNT},
  });
  await logbook.commitTransaction(() => ({entries}));
  await launchApp(device);
  return device;
}
