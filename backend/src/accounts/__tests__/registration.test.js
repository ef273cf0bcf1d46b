import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildRegistration } from '../../__tests__/support/accountBuilders.js';
import { assertError, createTestContext, listRows } from '../../__tests__/support/testContext.js';

const context = createTestContext();

function postRegistration(overrides) {
  return context.sendRequest('POST', '/auth/register', { body: buildRegistration(overrides) });
}

test('returns a session token that authenticates the new user', async () => {
  const { body } = await postRegistration();

  const response = await context.sendRequest('GET', '/me', { user: body });

  assert.equal(response.body.id, body.user.id);
});

test('omits the password hash from the response', async () => {
  const response = await postRegistration();

  assert.doesNotMatch(JSON.stringify(response.body), /argon2|password/i);
});

test('stores the phone number in E.164 format', async () => {
  const response = await postRegistration({ phone: '00356 7900-0142' });

  assert.equal(response.body.user.phone, '+35679000142');
});

test('rejects an email that is registered in another letter case', async () => {
  await postRegistration({ email: 'luke@example.com' });

  const response = await postRegistration({ email: ' Luke@Example.com ' });

  assertError(response, 409, 'email_taken');
});

test('names every invalid field', async () => {
  const response = await postRegistration({ role: 'agency', email: 'luke', password: 'short', phone: '12' });

  assert.deepEqual(response.body.fieldErrors, {
    email: 'invalid_email',
    password: 'password_too_short',
    phone: 'invalid_phone',
    companyName: 'required',
  });
});

test('names the exceeded limit in the message', async () => {
  const response = await postRegistration({ displayName: 'x'.repeat(101) });

  assert.equal(response.body.message, 'Invalid fields: displayName: name_too_long (maximum 100)');
});

test('stores no user for invalid input', async () => {
  await postRegistration({ phone: '12' });

  assert.deepEqual(await listRows(context, 'users'), []);
});
