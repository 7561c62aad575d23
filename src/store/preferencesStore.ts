import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getDeviceLanguage, type Language } from '../i18n/languages';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** Preferences belong to the device, so sign-out keeps this key. */
const PREFERENCES_STORAGE_KEY = 'preferences';

interface PreferencesState {
  language: Language;
  theme: ThemePreference;
  /** The receipt code of the latest deletion request made on this device. */
  deletionReceipt: string | null;
  setLanguage: (language: Language) => void;
  setTheme: (theme: ThemePreference) => void;
  setDeletionReceipt: (deletionReceipt: string | null) => void;
}

export const usePreferencesStore = create<PreferencesState>()(
  persist(
    set => ({
      language: getDeviceLanguage(),
      theme: 'system',
      deletionReceipt: null,
      setLanguage: language => set({ language }),
      setTheme: theme => set({ theme }),
      setDeletionReceipt: deletionReceipt => set({ deletionReceipt }),
    }),
    {
      name: PREFERENCES_STORAGE_KEY,
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);
