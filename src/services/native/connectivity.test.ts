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

async function subscribeWithState(state) {
  getCurrentState.mockResolvedValue(state);
  const listener = jest.fn();
  jest.isolateModules(() => {
    require('./connectivity').createConnectivity().subscribe(listener);
  });
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

describe('connectivity', () => {
  it.each([
    [true, {type: 'wifi', isConnected: true}],
    [false, {type: 'none', isConnected: false}],
    [true, {type: 'unknown', isConnected: false}],
  ])('reports %s for the native state %j', async (expectedIsOnline, state) => {
    expect(await subscribeWithState(state)).toHaveBeenLastCalledWith(
      expectedIsOnline,
    );
  });

  it('makes no reachability request', async () => {
    await subscribeWithState({type: 'wifi', isConnected: true});

    expect(fetch).not.toHaveBeenCalled();
  });
});
