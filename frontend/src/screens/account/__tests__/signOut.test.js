import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { DRIVER_ID } from '../../../__tests__/support/builders';
import { pressButton } from '../../../__tests__/support/renderApp';
import { renderProfile } from './support/renderProfile';

const CACHE_KEY = `queryCache:${DRIVER_ID}`;

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

test('clears the token on an offline sign-out', async () => {
  const { api, adapters } = await renderProfile();
  api.isReachable = false;

  await signOut();

  expect(await adapters.tokenStore.readSession()).toBeNull();
});

test('revokes the session with its token on sign-out', async () => {
  const { api } = await renderProfile();

  await signOut();

  expect(api.getRequests('POST /auth/logout')[0].headers.Authorization).toBe(`Bearer token-of-${DRIVER_ID}`);
});

test("erases the account's cache on sign-out", async () => {
  await renderProfile();
  await waitFor(async () => expect(await AsyncStorage.getItem(CACHE_KEY)).not.toBeNull());

  await signOut();

  expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
});
