import type {Notifications} from '@services/types';
import notifee, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';

/** Must run at startup: Android delivers background events before any component mounts. */
export function observeNotificationPresses(): Notifications['subscribeToPress'] {
  const listeners = new Set<(payload: string) => void>();
  // One press can arrive both as an event and as the initial notification.
  const reportedIds = new Set<Notification['id']>();

  function reportPress({id, data}: Notification) {
    const payload = data?.payload;
    // A press with no listener is read later through getInitialNotification.
    if (
      typeof payload !== 'string' ||
      listeners.size === 0 ||
      reportedIds.has(id)
    ) {
      return;
    }
    reportedIds.add(id);
    listeners.forEach(listener => listener(payload));
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS && detail.notification) {
      reportPress(detail.notification);
    }
  }

  async function reportInitialPress() {
    const initialPress = await notifee.getInitialNotification();
    if (initialPress) {
      reportPress(initialPress.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return function subscribeToPress(listener) {
    listeners.add(listener);
    void reportInitialPress();
    return () => listeners.delete(listener);
  };
}
