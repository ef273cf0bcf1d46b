import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD, registerAccount, requestPasswordReset, signIn } from '../../__tests__/support/accountBuilders.js';
import { connectToHub } from '../../__tests__/support/hubClient.js';
import { assertError, createTestContext, listRows } from '../../__tests__/support/testContext.js';

const NEW_PASSWORD = 'yeni şifre & 100%';

const context = createTestContext();

function postReset(token) {
  return context.sendRequest('POST', '/auth/reset', { body: { token, password: NEW_PASSWORD } });
}

function submitForm(token, password) {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  return context.sendRequest('POST', '/reset-password', {
    headers,
    body: String(new URLSearchParams({ token, password })),
  });
}

async function createPasswordReset(overrides) {
  const user = await registerAccount(context, overrides);
  await requestPasswordReset(context, ` ${user.email.toUpperCase()}`);
  const [mail] = context.gateways.mail.sentMessages;
  const [, token] = /^https:\/\/api\.example\.com\/reset-password\?token=([\w-]+)$/m.exec(mail.text);
  return { user, mail, token };
}

test('replaces the password with the token of the mailed link', async () => {
  const { user, token } = await createPasswordReset();

  await postReset(token);

  assert.equal((await signIn(context, user.email, NEW_PASSWORD)).status, 200);
  assert.equal((await signIn(context, user.email, PASSWORD)).status, 401);
});

test("writes the mail in the user's language", async () => {
  const { user, mail } = await createPasswordReset({ language: 'tr' });

  assert.partialDeepStrictEqual(mail, { to: user.email, subject: 'Kerbline şifrenizi sıfırlayın' });
});

test('accepts an unknown email and sends no mail', async () => {
  const response = await requestPasswordReset(context, 'unknown@example.com');

  assert.deepEqual([response.status, context.gateways.mail.sentMessages], [202, []]);
});

test('stores only the hash of the token', async () => {
  const { token } = await createPasswordReset();

  const [passwordReset] = await listRows(context, 'passwordResets');

  assert.equal(JSON.stringify(passwordReset).includes(token), false);
});

test('accepts a token once, also from concurrent requests', async () => {
  const { token } = await createPasswordReset();

  const responses = await Promise.all([postReset(token), postReset(token)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 400]);
});

test('rejects a token after 1 hour', async () => {
  const { token } = await createPasswordReset();

  context.clock.advanceMinutes(60);

  assertError(await postReset(token), 400, 'invalid_reset_token');
});

test("revokes the user's sessions", async () => {
  const { user, token } = await createPasswordReset();

  await postReset(token);

  assertError(await context.sendRequest('GET', '/me', { user }), 401, 'unauthenticated');
});

test("closes the user's sockets", async () => {
  const { user, token } = await createPasswordReset();
  const client = await connectToHub(context, user);

  await postReset(token);

  await client.closed;
  assert.deepEqual(await client.readFrame(), [{ type: 7, error: 'The session was revoked', allowReconnect: false }]);
});

test("serves a page that links to the app's reset screen", async () => {
  const { token } = await createPasswordReset();

  const { body } = await context.sendRequest('GET', '/reset-password', { query: { token } });

  assert.ok(body.includes(`href="kerbline://reset-password?token=${token}"`));
});

test('sets the password from the form, after the page was opened', async () => {
  const { user, token } = await createPasswordReset();
  await context.sendRequest('GET', '/reset-password', { query: { token } });

  const { body } = await submitForm(token, NEW_PASSWORD);

  assert.match(body, /Password changed/);
  assert.equal((await signIn(context, user.email, NEW_PASSWORD)).status, 200);
});

test('shows the form again for a short password', async () => {
  const { token } = await createPasswordReset();

  const { body } = await submitForm(token, 'short');

  assert.match(body, /aria-invalid="true">\s*<small id="hint">Use between 8 and 128 characters/);
});

test("explains an invalid link in the browser's language, without repeating its token", async () => {
  const request = { query: { token: '<b>unknown</b>' }, headers: { 'accept-language': 'tr-TR,tr;q=0.9' } };

  const { body } = await context.sendRequest('GET', '/reset-password', request);

  assert.match(body, /Bu bağlantı artık geçerli değil/);
  assert.doesNotMatch(body, /unknown/);
});
