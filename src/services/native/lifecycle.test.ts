import {AppState} from 'react-native';
import {lifecycle} from './lifecycle';

function collectChanges(initialState, nextStates) {
  const changes = [];
  AppState.currentState = initialState;
  lifecycle.subscribe(isForeground => changes.push(isForeground));
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  nextStates.forEach(state => handleChange(state));
  return changes;
}

describe('lifecycle', () => {
  it('reports leaving and entering the foreground once each', () => {
    expect(
      collectChanges('active', [
        'inactive',
        'background',
        'inactive',
        'active',
      ]),
    ).toEqual([false, true]);
  });

  it('ignores a temporary inactive state', () => {
    expect(collectChanges('active', ['inactive', 'active'])).toEqual([]);
  });

  it('reports the foreground after a launch in the background', () => {
    expect(collectChanges('background', ['active'])).toEqual([true]);
  });

  it('removes its AppState listener on unsubscribe', () => {
    const remove = jest.fn();
    AppState.addEventListener.mockReturnValueOnce({remove});
    const unsubscribe = lifecycle.subscribe(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
