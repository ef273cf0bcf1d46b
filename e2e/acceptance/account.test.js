import { fillField, pressButton, pressControl } from '@kerbline/frontend/src/__tests__/support/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { createAcceptanceContext, launchApp } from './support';

const context = createAcceptanceContext();

async function submitIban(iban) {
  await launchApp(context, { user: context.driver });
  await pressControl('tab', 'Earnings');
  await pressButton(/Add your bank account/);
  await fillField('IBAN', iban);
  await pressButton('Save bank account');
}

function waitForResetToken(email) {
  return waitFor(async () => {
    const { mail } = await context.backend.fetchGatewayLog();
    return /token=([\w-]+)/.exec(mail.find(({ to }) => to === email).text)[1];
  });
}

test('10. an IBAN that fails mod-97 gets an inline error and is not saved', async () => {
  await submitIban('MT84 MALT 0110 0001 2345 MTLC AST0 07S');

  expect(await screen.findByText(/Check this IBAN/)).toBeOnTheScreen();
  await expect(
    context.backend.sendRequest('GET', '/me/payout-account', { user: context.driver }),
  ).rejects.toMatchObject({ status: 404 });
});

test('10. a valid IBAN is saved and shown masked', async () => {
  await submitIban('mt84 malt 0110 0001 2345 mtlc ast0 01s');

  expect(await screen.findByRole('button', { name: /IBAN •••• 001S/ })).toBeOnTheScreen();
});

test('11. the password from a reset email signs in', async () => {
  const { email } = context.driver;
  await launchApp(context);
  await pressButton('Forgot password?');
  await fillField('Email', email);
  await pressButton('Send reset link');
  await launchApp(context, { link: `reset-password?token=${await waitForResetToken(email)}` });
  await fillField('New password', 'a-new-password');
  await pressButton('Save new password');

  await fillField('Email', email);
  await fillField('Password', 'a-new-password');
  await pressButton('Sign in');

  expect(await screen.findByText('Job pool')).toBeOnTheScreen();
});
