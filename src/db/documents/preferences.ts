export type AppearancePreference = 'system' | 'light' | 'dark';

export interface Preferences {
  appearance: AppearancePreference;
  areRemindersEnabled: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  areRemindersEnabled: false,
};
