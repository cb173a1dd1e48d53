import {StorageError} from '@db/StorageError';
import {describeSaveError} from '@hooks/describeSaveError';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useLogbook} from '@hooks/useLogbook';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import type {ReminderError} from '@reminders/reminderStore';
import {updatePreferences} from '@store/preferenceActions';
import {useState} from 'react';
import {useStore} from 'zustand';

export type ReminderSettings = ReturnType<typeof useReminderSettings>;

function describeSettingsError(error: unknown): string {
  return error instanceof StorageError
    ? describeSaveError(error)
    : t('planning.reminders.systemError');
}

export function useReminderSettings() {
  const {services, logbook, reminderStore} = useRuntime();
  const {notifications} = services;
  const isEnabled = useLogbook(state => state.preferences.areRemindersEnabled);
  const schedulerError = useStore(reminderStore, state => state.error);
  const [requestError, setRequestError] = useState<ReminderError | null>(null);

  // Every write of the preference reschedules, also when its value is unchanged.
  async function savePreference(areRemindersEnabled: boolean) {
    await updatePreferences(logbook, {areRemindersEnabled});
    setRequestError(null);
  }

  const toggle = useAsyncAction(async (isOn: boolean) => {
    if (isOn && !(await notifications.requestPermission())) {
      setRequestError('permissionDenied');
    } else {
      await savePreference(isOn);
    }
  }, describeSettingsError);

  // Enabled first, so that reminders start as soon as the user returns with permission.
  const systemSettings = useAsyncAction(async () => {
    await savePreference(true);
    await notifications.openSystemSettings();
  }, describeSettingsError);

  return {
    isEnabled,
    error: isEnabled ? schedulerError : requestError,
    setIsEnabled: toggle.run,
    retryScheduling: () => toggle.run(true),
    openSystemSettings: systemSettings.run,
  };
}
