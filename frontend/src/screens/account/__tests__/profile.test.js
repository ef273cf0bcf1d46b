import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { buildDriver, DRIVER_ID, NOW } from '../../../__tests__/support/builders';
import { FakeApiError } from '../../../__tests__/support/fakeApi';
import { fillField, pressButton, pressControl, renderApp } from '../../../__tests__/support/renderApp';

const CACHE_KEY = `queryCache:${DRIVER_ID}`;

async function renderProfile({ user = buildDriver(), routes } = {}) {
  const app = await renderApp({ user, routes: { 'PATCH /me': ({ body }) => ({ ...user, ...body }), ...routes } });
  await pressControl('tab', 'Profile');
  return app;
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

test('shows a changed name after saving', async () => {
  await renderProfile();
  await pressButton('Edit');
  await fillField('Full name', 'Ġużeppi Borg');

  await pressButton('Save');

  expect(await screen.findByText('Ġużeppi Borg')).toBeOnTheScreen();
});

test('asks before leaving a changed form', async () => {
  await renderProfile();
  await pressButton('Edit');
  await fillField('Full name', 'Luca');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows a saved vehicle with its plate in upper case', async () => {
  await renderProfile({ routes: { 'PUT /me/vehicle': ({ body }) => body } });
  await pressButton(/Mercedes V-Class/);
  await fillField('Number plate', ' abc  123');

  await pressButton('Save vehicle');

  expect(await screen.findByText(/ABC 123/)).toBeOnTheScreen();
});

test('saves the WhatsApp opt-in', async () => {
  await renderProfile();

  await pressControl('switch', 'WhatsApp reminders');

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('offers no WhatsApp opt-in when the backend cannot send messages', async () => {
  await renderProfile({ user: buildDriver({ isWhatsappAvailable: false }) });

  await screen.findByText('Language');

  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});

test('switches the app to Turkish', async () => {
  await renderProfile();
  await pressButton(/Language/);

  await pressControl('radio', 'Türkçe');

  expect(await screen.findByRole('tab', { name: 'Takvim' })).toBeOnTheScreen();
});

test('saves the chosen language in the profile', async () => {
  const { api } = await renderProfile();
  await pressButton(/Language/);

  await pressControl('radio', 'Türkçe');

  await waitFor(() => expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { language: 'tr' } }]));
});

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

describe('data deletion', () => {
  const routes = {
    'GET /me/deletion-status': { openPostingCount: 0, unfinishedJobCount: 2, hasUnsettledMoney: false },
    'DELETE /me': buildDriver({ deletionRequestedAt: NOW }),
  };

  test('says what must finish first', async () => {
    await renderProfile({ routes });

    await pressButton('Request data deletion');

    expect(await screen.findByText('2 jobs must finish first')).toBeOnTheScreen();
  });

  test('leads a driver who is owed money to the bank account form', async () => {
    await renderProfile({ routes: { 'GET /me/deletion-status': { needsPayoutAccount: true } } });
    await pressButton('Request data deletion');

    await pressButton(/Add your bank account first/);

    expect(await screen.findByLabelText('IBAN')).toBeOnTheScreen();
  });

  test('explains the sign-out that follows the request', async () => {
    const { api } = await renderProfile({ routes });
    await pressButton('Request data deletion');
    await pressButton('Delete my data');
    await screen.findByText('Deletion requested');
    api.routes['GET /me/earnings'] = () => Promise.reject(new FakeApiError(401, 'unauthenticated'));

    await pressControl('tab', 'Earnings');

    expect(await screen.findByText('You’re signed out, and your data is being deleted.')).toBeOnTheScreen();
  });

  test('shows a confirmed request as pending', async () => {
    await renderProfile({ routes });
    await pressButton('Request data deletion');

    await pressButton('Delete my data');

    expect(await screen.findByText('Deletion requested')).toBeOnTheScreen();
  });
});
