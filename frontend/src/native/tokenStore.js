import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'session';

// The location task reads the token while the iPhone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Holds the session, `{ token, userId }`, in the keychain or the Android keystore. */
export const tokenStore = {
  readSession: async () => JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS)),
  writeSession: (session) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(session), OPTIONS),
  clearSession: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
