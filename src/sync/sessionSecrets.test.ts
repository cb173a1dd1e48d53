import {
  createRegisteredDevice,
  restartDevice,
} from '../../dev/testing/createSyncDevice';
import {createTestNetwork} from '../../dev/testing/createTestNetwork';

beforeEach(() => {
  createTestNetwork();
});

it('restores an unconfirmed recovery code after a restart', async () => {
  const device = await createRegisteredDevice();
  const {recoveryCode} = device.syncStore.getState();

  const {syncStore} = await restartDevice(device);

  expect(recoveryCode).toHaveLength(24);
  expect(syncStore.getState()).toMatchObject({
    sessionStatus: 'signedIn',
    recoveryCode,
  });
});

it('deletes a confirmed recovery code and keeps the token', async () => {
  const device = await createRegisteredDevice();

  await device.session.setRecoveryCode(null);

  const {syncStore} = await restartDevice(device);
  expect(syncStore.getState()).toMatchObject({
    sessionStatus: 'signedIn',
    recoveryCode: null,
  });
});
