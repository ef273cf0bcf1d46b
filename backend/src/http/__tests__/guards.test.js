import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD, registerAccount, signIn } from '../../__tests__/support/accountBuilders.js';
import { assertError, createTestContext, START_TIME } from '../../__tests__/support/testContext.js';

const PROXY_ADDRESS = '10.0.0.1';

const context = createTestContext({ trustedProxies: [PROXY_ADDRESS] });

/** Sends `count` requests at once, and returns how many were refused with status 429. */
async function countRefusedRequests(count, sendRequest) {
  const responses = await Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
  return responses.filter(({ status }) => status === 429).length;
}

function signInFrom(email, password, remoteAddress, forwardedAddress) {
  return signIn(context, email, password, { remoteAddress, headers: { 'x-forwarded-for': forwardedAddress } });
}

function postJson(url, body, user) {
  return context.sendRequest('POST', url, { user, body, headers: { 'content-type': 'application/json' } });
}

test('limits a session to 600 requests per minute', async () => {
  const user = await registerAccount(context);

  assert.equal(await countRefusedRequests(601, () => context.sendRequest('POST', '/hubs/jobs/negotiate', { user })), 1);
});

test('limits a client address to 300 requests per minute, whatever unknown tokens it sends', async () => {
  const sendRequest = (index) => context.sendRequest('GET', '/me', { user: { token: `unknown-${index}` } });

  assert.equal(await countRefusedRequests(301, sendRequest), 1);
});

test('does not limit health checks', async () => {
  assert.equal(await countRefusedRequests(301, () => context.sendRequest('GET', '/health')), 0);
});

test('refuses a sign-in after 10 failures, and names the limit', async () => {
  const { email } = await registerAccount(context);
  await countRefusedRequests(10, () => signIn(context, email, 'wrong-password'));

  const { body, headers } = await signIn(context, email, PASSWORD);

  assert.equal(body.message, 'Exceeded the limit of 10 failed sign-ins per email and client address in 15 min');
  assert.ok(headers['retry-after'] > 0);
});

test('does not count successful sign-ins', async () => {
  const { email } = await registerAccount(context);
  await countRefusedRequests(10, () => signIn(context, email));

  assert.equal((await signIn(context, email)).status, 200);
});

for (const [remoteAddress, expectedStatus] of [
  [PROXY_ADDRESS, 200],
  ['203.0.113.9', 429],
]) {
  test(`responds ${expectedStatus} to another forwarded address from peer ${remoteAddress}`, async () => {
    const { email } = await registerAccount(context);
    await countRefusedRequests(10, () => signInFrom(email, 'wrong-password', remoteAddress, '198.51.100.1'));

    const { status } = await signInFrom(email, PASSWORD, remoteAddress, '198.51.100.2');

    assert.equal(status, expectedStatus);
  });
}

test('limits reset mails to 5 per email, also for an unknown one', async () => {
  assert.equal(await countRefusedRequests(6, () => postJson('/auth/forgot', { email: 'unknown@example.com' })), 1);
});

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
