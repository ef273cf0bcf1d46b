import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD, registerAccount, requestPasswordReset, signIn } from '../../__tests__/support/accountBuilders.js';
import { createTestContext } from '../../__tests__/support/testContext.js';

const PROXY_ADDRESS = '10.0.0.1';

const context = createTestContext({ trustedProxies: [PROXY_ADDRESS] });

/** Sends `count` requests at once, and returns how many were refused with status 429. */
async function countRateLimitedRequests(count, sendRequest) {
  const responses = await Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
  return responses.filter(({ status }) => status === 429).length;
}

function signInFrom(email, password, remoteAddress, forwardedAddress) {
  return signIn(context, email, password, { remoteAddress, headers: { 'x-forwarded-for': forwardedAddress } });
}

test('limits a session to 600 requests per minute', async () => {
  const user = await registerAccount(context);

  assert.equal(
    await countRateLimitedRequests(601, () => context.sendRequest('POST', '/hubs/jobs/negotiate', { user })),
    1,
  );
});

test('limits a client address to 300 requests per minute, whatever unknown tokens it sends', async () => {
  const sendRequest = (index) => context.sendRequest('GET', '/me', { user: { token: `unknown-${index}` } });

  assert.equal(await countRateLimitedRequests(301, sendRequest), 1);
});

test('does not limit health checks', async () => {
  assert.equal(await countRateLimitedRequests(301, () => context.sendRequest('GET', '/health')), 0);
});

test('refuses a sign-in after 10 failures, and names the limit', async () => {
  const { email } = await registerAccount(context);
  await countRateLimitedRequests(10, () => signIn(context, email, 'wrong-password'));

  const { body, headers } = await signIn(context, email, PASSWORD);

  assert.equal(body.message, 'Exceeded the limit of 10 failed sign-ins per email and client address in 15 min');
  assert.ok(headers['retry-after'] > 0);
});

test('does not count successful sign-ins', async () => {
  const { email } = await registerAccount(context);
  await countRateLimitedRequests(10, () => signIn(context, email));

  assert.equal((await signIn(context, email)).status, 200);
});

for (const [remoteAddress, expectedStatus] of [
  [PROXY_ADDRESS, 200],
  ['203.0.113.9', 429],
]) {
  test(`responds ${expectedStatus} to another forwarded address from peer ${remoteAddress}`, async () => {
    const { email } = await registerAccount(context);
    await countRateLimitedRequests(10, () => signInFrom(email, 'wrong-password', remoteAddress, '198.51.100.1'));

    const { status } = await signInFrom(email, PASSWORD, remoteAddress, '198.51.100.2');

    assert.equal(status, expectedStatus);
  });
}

test('limits reset mails to 5 per email, also for an unknown one', async () => {
  assert.equal(await countRateLimitedRequests(6, () => requestPasswordReset(context, 'unknown@example.com')), 1);
});
