import { buildDriver } from '@kerbline/frontend/src/__tests__/support/builders';
import { FakeApiError } from '@kerbline/frontend/src/__tests__/support/fakeApi';
import { randomUUID } from 'expo-crypto';

/** The account routes for installFakeApi. It keeps users in memory, and logs each reset mail in `mails`. */
export function createFakeAccountsApi(initialAccounts = []) {
  const accounts = [];
  const mails = [];
  const findAccount = (email) => accounts.find(({ user }) => user.email === email);
  const createSession = ({ user }) => ({ token: user.id, user });

  function addAccount({ password, ...fields }) {
    if (findAccount(fields.email)) {
      throw new FakeApiError(409, 'email_taken');
    }
    const account = { password, user: buildDriver({ id: randomUUID(), vehicle: null, ...fields }) };
    accounts.push(account);
    return account;
  }

  function signIn({ email, password }) {
    if (findAccount(email)?.password !== password) {
      throw new FakeApiError(401, 'invalid_credentials');
    }
    return createSession(findAccount(email));
  }

  function sendResetMail({ email }) {
    if (findAccount(email)) {
      mails.push({ to: email, token: randomUUID(), isUsed: false });
    }
  }

  function resetPassword({ token, password }) {
    const mail = mails.find((candidate) => candidate.token === token && !candidate.isUsed);
    if (!mail) {
      throw new FakeApiError(400, 'invalid_reset_token');
    }
    mail.isUsed = true;
    findAccount(mail.to).password = password;
  }

  initialAccounts.forEach(addAccount);
  const routes = {
    'POST /auth/register': ({ body }) => createSession(addAccount(body)),
    'POST /auth/login': ({ body }) => signIn(body),
    'POST /auth/forgot': ({ body }) => sendResetMail(body),
    'POST /auth/reset': ({ body }) => resetPassword(body),
    'GET /me': ({ headers }) => accounts.find(({ user }) => headers.Authorization === `Bearer ${user.id}`).user,
  };
  return { accounts, mails, routes };
}
