import { screen } from '@testing-library/react-native';
import { createFakeAccountsApi } from '../../../../../dev/fakes/accountsApi';
import { fillField, pressButton, renderApp } from '../../../__tests__/support/renderApp';

const ACCOUNT = { email: 'luke@example.com', password: 'old-password' };

test('sends the link to the email that was typed on Sign in', async () => {
  const { routes, mails } = createFakeAccountsApi([ACCOUNT]);
  await renderApp({ routes });
  await fillField('Email', ACCOUNT.email);
  await pressButton('Forgot password?');

  await pressButton('Send reset link');

  await screen.findByText('Check your email');
  expect(mails).toMatchObject([{ to: ACCOUNT.email }]);
});

test('offers a new link when the token has expired', async () => {
  await renderApp({ routes: createFakeAccountsApi([ACCOUNT]).routes, link: 'reset-password?token=expired' });
  await fillField('New password', 'new-password');
  await pressButton('Save new password');

  await pressButton('Send a new link');

  expect(await screen.findByText('Reset your password')).toBeOnTheScreen();
});
