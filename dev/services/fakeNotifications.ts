import type {Notifications} from '@services/types';
import {subscribeToKey, type DeviceStore} from './deviceState';

export function createFakeNotifications(
  deviceStore: DeviceStore,
): Notifications {
  return {
    hasPermission: async () => deviceStore.getState().hasNotificationPermission,
    async requestPermission() {
      const {grantsNotificationPermission} = deviceStore.getState();
      deviceStore.setState({
        hasNotificationPermission: grantsNotificationPermission,
      });
      return grantsNotificationPermission;
    },
    async openSystemSettings() {
      // The user leaves the app, allows notifications and returns.
      deviceStore.setState({isForeground: false});
      deviceStore.setState({
        hasNotificationPermission: true,
        grantsNotificationPermission: true,
        isForeground: true,
      });
    },
    replaceSchedule: async scheduledNotifications =>
      deviceStore.setState({scheduledNotifications}),
    subscribeToPress: listener =>
      subscribeToKey(
        deviceStore,
        'pressedNotification',
        notification => notification && listener(notification.payload),
      ),
  };
}
