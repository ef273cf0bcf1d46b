import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { getDeviceLanguage, i18n } from '../i18n';
import { createStore } from '../services/createStore';
import { useOnForeground } from './useOnForeground';

const STORAGE_KEY = 'languagePreference';

/** The preference that follows the phone's language. Any other preference is a Language. */
export const DEVICE_LANGUAGE = 'device';

const preferenceStore = createStore(DEVICE_LANGUAGE);

async function applyPreference(preference) {
  preferenceStore.setValue(preference);
  const language = preference === DEVICE_LANGUAGE ? getDeviceLanguage() : preference;
  if (language !== i18n.language) {
    await i18n.changeLanguage(language);
  }
}

export async function saveLanguagePreference(preference) {
  await AsyncStorage.setItem(STORAGE_KEY, preference);
  await applyPreference(preference);
}

export function useLanguagePreference() {
  return useSyncExternalStore(preferenceStore.subscribe, preferenceStore.getValue);
}

/** Applies the stored preference, and returns true once that is done. */
export function useLanguageRestoration() {
  const [isRestored, setIsRestored] = useState(false);

  // Android changes its language without restarting the app.
  useOnForeground(() => applyPreference(preferenceStore.getValue()));
  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY)
      .then((preference) => applyPreference(preference ?? DEVICE_LANGUAGE))
      .finally(() => setIsRestored(true));
  }, []);

  return isRestored;
}
