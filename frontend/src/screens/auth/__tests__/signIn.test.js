import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createFakeAccountsApi } from '../../../../../dev/fakes/accountsApi';
import { buildDriver } from '../../../__tests__/support/builders';
import { FakeApiError } from '../../../__tests__/support/fakeApi';
import { fillField, pressButton, renderApp } from '../../../__tests__/support/renderApp';

const ACCOUNT = { email: 'luke@example.com', password: 'correct-horse' };

function renderSignIn() {
  return renderApp({ routes: createFakeAccountsApi([ACCOUNT]).routes });
}

async function submitCredentials({ email, password }) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

test('opens the tabs for an email typed in any letter case', async () => {
  await renderSignIn();

  await submitCredentials({ ...ACCOUNT, email: ' Luke@Example.com ' });

  expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
});

test('shows an error after a wrong password', async () => {
  await renderSignIn();

  await submitCredentials({ ...ACCOUNT, password: 'wrong-password' });

  expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();
});

test('keeps the email after a wrong password', async () => {
  await renderSignIn();

  await submitCredentials({ ...ACCOUNT, password: 'wrong-password' });

  await screen.findByText(/email and password don’t match/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(ACCOUNT.email);
});

test('shows an inline error for an invalid email without sending a request', async () => {
  const { api } = await renderSignIn();

  await submitCredentials({ ...ACCOUNT, email: 'luke' });

  expect(await screen.findByText('Enter an email like name@example.com.')).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test('stores no session when the backend is unreachable', async () => {
  const { api, adapters } = await renderSignIn();
  api.isReachable = false;

  await submitCredentials(ACCOUNT);

  expect(await screen.findByText(/Can’t reach Kerbline/)).toBeOnTheScreen();
  expect(await adapters.tokenStore.readSession()).toBeNull();
});

test('keeps the token out of AsyncStorage', async () => {
  const user = buildDriver();
  await renderApp({ routes: { 'POST /auth/login': { token: 'secret-token', user }, 'GET /me': user } });

  await submitCredentials(ACCOUNT);

  await waitFor(async () => expect(await AsyncStorage.getItem(`queryCache:${user.id}`)).toContain(user.displayName));
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('secret-token');
});

test('clears the token and returns to Sign in after a 401', async () => {
  const rejectToken = () => Promise.reject(new FakeApiError(401, 'unauthenticated'));

  const { adapters } = await renderApp({ user: buildDriver(), routes: { 'GET /me': rejectToken } });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await adapters.tokenStore.readSession()).toBeNull();
});
