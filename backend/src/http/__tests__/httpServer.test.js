import assert from 'node:assert/strict';
import { test } from 'node:test';
import { registerAccount } from '../../__tests__/support/accountBuilders.js';
import { assertError, createTestContext, START_TIME } from '../../__tests__/support/testContext.js';

const context = createTestContext();

function postJson(url, body, user) {
  return context.sendRequest('POST', url, { user, body, headers: { 'content-type': 'application/json' } });
}

test('rejects a JSON body over 64 KB', async () => {
  assertError(await postJson('/auth/login', { email: 'x'.repeat(64 * 1024) }), 413, 'body_too_large');
});

test('rejects malformed JSON', async () => {
  assertError(await postJson('/auth/login', '{"email":'), 400, 'malformed_request');
});

test('accepts an empty body with a JSON content type', async () => {
  assert.equal((await postJson('/auth/logout', '', await registerAccount(context))).status, 204);
});

test('treats a malformed id in the path as not found', async () => {
  assertError(
    await context.sendRequest('GET', '/jobs/%C4%A7', { user: await registerAccount(context) }),
    404,
    'not_found',
  );
});

test('ignores a token in the query string outside the hub', async () => {
  const { token } = await registerAccount(context);

  assertError(await context.sendRequest('GET', `/me?access_token=${token}`), 401, 'unauthenticated');
});

test("sets the Date header from the backend's clock", async () => {
  const { headers } = await context.sendRequest('GET', '/health');

  assert.equal(new Date(headers.date).toISOString(), START_TIME);
});

test('describes request bodies and authentication in /openapi.json', async () => {
  const { body } = await context.sendRequest('GET', '/openapi.json');

  assert.partialDeepStrictEqual(body.paths['/jobs'].post, {
    security: [{ sessionToken: [] }],
    requestBody: { content: { 'application/json': { schema: { required: ['pickupAt', 'earnings'] } } } },
  });
});
