import {StorageError} from '@db/StorageError';
import {describeSaveError, useAsyncAction} from '@hooks/useAsyncAction';
import {useLogbook} from '@hooks/useLogbook';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import {updatePreferences} from '@store/preferenceActions';
import {useEffect, useState} from 'react';

export type ReminderSettings = ReturnType<typeof useReminderSettings>;

function describeSettingsError(error: unknown): string {
  return error instanceof StorageError
    ? describeSaveError(error)
    : t('planning.reminders.systemError');
}

export function useReminderSettings() {
  const {services, logbook} = useRuntime();
  const {notifications, lifecycle} = services;
  // Stored preferences can lack this key.
  const isEnabled = useLogbook(state =>
    Boolean(state.preferences.areRemindersEnabled),
  );
  const [isBlocked, setIsBlocked] = useState(false);

  // The permission changes in the system settings, while the app is in the background.
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const checkPermission = () =>
      notifications.hasPermission().then(
        hasPermission => setIsBlocked(!hasPermission),
        () => setIsBlocked(true),
      );
    void checkPermission();
    const unsubscribe = lifecycle.subscribe(checkPermission);
    return () => {
      unsubscribe();
      setIsBlocked(false);
    };
  }, [isEnabled, notifications, lifecycle]);

  const toggle = useAsyncAction(async (isOn: boolean) => {
    const isRefused = isOn && !(await notifications.requestPermission());
    setIsBlocked(isRefused);
    if (!isRefused) {
      await updatePreferences(logbook, {areRemindersEnabled: isOn});
    }
  }, describeSettingsError);

  // Enabled first, so that reminders start as soon as the user returns with permission.
  const systemSettings = useAsyncAction(async () => {
    await updatePreferences(logbook, {areRemindersEnabled: true});
    await notifications.openSystemSettings();
  }, describeSettingsError);

  return {
    isEnabled,
    /** True after a refusal, and while reminders are enabled without permission. */
    isBlocked,
    toggle,
    openSystemSettings: systemSettings.run,
  };
}
