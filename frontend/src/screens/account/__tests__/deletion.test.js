import { screen } from '@testing-library/react-native';
import { buildDriver, NOW } from '../../../__tests__/support/builders';
import { FakeApiError } from '../../../__tests__/support/fakeApi';
import { pressButton, pressControl } from '../../../__tests__/support/renderApp';
import { renderProfile } from './support/renderProfile';

const ROUTES = {
  'GET /me/deletion-status': { openPostingCount: 0, unfinishedJobCount: 2, hasUnsettledMoney: false },
  'DELETE /me': buildDriver({ deletionRequestedAt: NOW }),
};

test('says what must finish first', async () => {
  await renderProfile({ routes: ROUTES });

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
  const { api } = await renderProfile({ routes: ROUTES });
  await pressButton('Request data deletion');
  await pressButton('Delete my data');
  await screen.findByText('Deletion requested');
  api.routes['GET /me/earnings'] = () => Promise.reject(new FakeApiError(401, 'unauthenticated'));

  await pressControl('tab', 'Earnings');

  expect(await screen.findByText('You’re signed out, and your data is being deleted.')).toBeOnTheScreen();
});

test('shows a confirmed request as pending', async () => {
  await renderProfile({ routes: ROUTES });
  await pressButton('Request data deletion');

  await pressButton('Delete my data');

  expect(await screen.findByText('Deletion requested')).toBeOnTheScreen();
});
