import {NativeModules} from 'react-native';

// The library's JavaScript runs against a mock of its native module, because it makes the requests.
const getCurrentState = jest.fn();
NativeModules.RNCNetInfo = {
  getCurrentState,
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
global.fetch = jest.fn(async () => ({status: 204}));

async function subscribeWithState(isConnected) {
  getCurrentState.mockResolvedValue({type: 'wifi', isConnected});
  const listener = jest.fn();
  jest.isolateModules(() => {
    require('./connectivity').createConnectivity().subscribe(listener);
  });
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

describe('connectivity', () => {
  it.each([
    [true, true],
    [false, false],
    [true, null],
  ])(
    'reports %s when isConnected is %s',
    async (expectedIsOnline, isConnected) => {
      expect(await subscribeWithState(isConnected)).toHaveBeenLastCalledWith(
        expectedIsOnline,
      );
    },
  );

  it('makes no reachability request', async () => {
    await subscribeWithState(true);

    expect(fetch).not.toHaveBeenCalled();
  });
});
