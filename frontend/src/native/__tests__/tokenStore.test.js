import * as SecureStore from 'expo-secure-store';
import { tokenStore } from '../tokenStore';

jest.mock('expo-secure-store', () => {
  const valuesByKey = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => valuesByKey.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => valuesByKey.set(key, value)),
    deleteItemAsync: async (key) => valuesByKey.delete(key),
  };
});

const SESSION = { token: 'secret', userId: 'user-1' };

test('reads the session that it wrote', async () => {
  await tokenStore.writeSession(SESSION);

  expect(await tokenStore.readSession()).toEqual(SESSION);
});

test('reads null after the session is cleared', async () => {
  await tokenStore.writeSession(SESSION);

  await tokenStore.clearSession();

  expect(await tokenStore.readSession()).toBeNull();
});

test('keeps the session readable on a locked iPhone', async () => {
  await tokenStore.writeSession(SESSION);

  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
