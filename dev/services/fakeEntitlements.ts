import type {Entitlements} from '@services/types';
import type {DeviceStore} from './deviceState';

export function createFakeEntitlements(deviceStore: DeviceStore): Entitlements {
  function requestUnlock(): boolean {
    const {storeResponse} = deviceStore.getState();
    if (storeResponse === 'failure') {
      throw new Error('Store request failed: storeResponse is failure');
    }
    const isUnlocked = storeResponse === 'success';
    deviceStore.setState({isUnlocked});
    return isUnlocked;
  }

  return {
    isUnlocked: async () => deviceStore.getState().isUnlocked,
    purchase: async () => (requestUnlock() ? 'purchased' : 'cancelled'),
    restore: async () => (requestUnlock() ? 'restored' : 'notFound'),
  };
}
