import { screen } from '@testing-library/react-native';
import { createFakeAccountsApi } from '../../../../../dev/fakes/accountsApi';
import { fillField, pressButton, pressControl, renderApp } from '../../../__tests__/support/renderApp';

async function openFilledForm(initialAccounts) {
  const accountsApi = createFakeAccountsApi(initialAccounts);
  await renderApp({ routes: accountsApi.routes });
  await pressButton('Create an account');
  await fillField('Full name', 'Luke Borg');
  await fillField('Phone', '7900 0142');
  await fillField('Email', 'luke@example.com');
  await fillField('Password', 'correct-horse');
  return accountsApi;
}

async function findTabNames() {
  const tabs = await screen.findAllByRole('tab', {
    name: /^(Pool|Calendar|Earnings|Posted|New job|Notifications|Profile)$/,
  });
  return tabs.map((tab) => tab.props.accessibilityLabel);
}

test("opens the driver's tabs for a new driver", async () => {
  await openFilledForm();

  await pressButton('Create account');

  expect(await findTabNames()).toEqual(['Pool', 'Calendar', 'Earnings', 'Posted', 'Profile']);
});

test("opens the agency's tabs for a new agency", async () => {
  await openFilledForm();
  await pressControl('radio', 'Agency');
  await fillField('Company name', 'Lantern Bay Transfers');

  await pressButton('Create account');

  expect(await findTabNames()).toEqual(['Posted', 'New job', 'Notifications', 'Profile']);
});

test('requires a company name of an agency', async () => {
  const { accounts } = await openFilledForm();
  await pressControl('radio', 'Agency');

  await pressButton('Create account');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(accounts).toEqual([]);
});

test('reads a national phone number in the selected country', async () => {
  const { accounts } = await openFilledForm();
  await pressButton('Code: +356');
  await fillField('Country or code', 'turkiye');
  await pressButton(/Türkiye/);
  await fillField('Phone', '0532 123 45 67');

  await pressButton('Create account');

  await findTabNames();
  expect(accounts[0].user.phone).toBe('+905321234567');
});

test('shows a registered email as an error of its field', async () => {
  await openFilledForm([{ email: 'luke@example.com', password: 'other-password' }]);

  await pressButton('Create account');

  expect(await screen.findByText(/This email already has an account/)).toBeOnTheScreen();
});

test('asks before leaving a filled form', async () => {
  await openFilledForm();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
