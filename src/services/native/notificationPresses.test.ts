import notifee, {EventType} from 'react-native-notify-kit';
import {observeNotificationPresses} from './notificationPresses';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const PRESS_DETAIL = {notification: {id: 'first', data: {payload: 'rule-1'}}};

let subscribeToPress;

async function collectPayloads() {
  const payloads = [];
  subscribeToPress(payload => payloads.push(payload));
  await jest.advanceTimersByTimeAsync(0);
  return payloads;
}

function emitEvent(registrationName, type = EventType.PRESS) {
  const [handleEvent] = notifee[registrationName].mock.lastCall;
  return handleEvent({type, detail: PRESS_DETAIL});
}

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
  subscribeToPress = observeNotificationPresses();
});

describe('subscribeToPress', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a press from %s',
    async registrationName => {
      const payloads = await collectPayloads();

      await emitEvent(registrationName);

      expect(payloads).toEqual(['rule-1']);
    },
  );

  it('reports a launch press whose event preceded the subscription', async () => {
    notifee.getInitialNotification.mockResolvedValue(PRESS_DETAIL);
    await emitEvent('onBackgroundEvent');

    expect(await collectPayloads()).toEqual(['rule-1']);
  });

  it('reports a press once when it is also the initial notification', async () => {
    notifee.getInitialNotification.mockResolvedValue(PRESS_DETAIL);
    const payloads = await collectPayloads();

    await emitEvent('onForegroundEvent');

    expect(payloads).toEqual(['rule-1']);
  });

  it('ignores a delivery event', async () => {
    const payloads = await collectPayloads();

    await emitEvent('onForegroundEvent', EventType.DELIVERED);

    expect(payloads).toEqual([]);
  });

  it('reports nothing after unsubscribe', async () => {
    const listener = jest.fn();
    const unsubscribe = subscribeToPress(listener);

    unsubscribe();
    await emitEvent('onForegroundEvent');

    expect(listener).not.toHaveBeenCalled();
  });
});
