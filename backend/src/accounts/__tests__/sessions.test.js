import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTES_PER_DAY } from '@kerbline/domain';
import { PASSWORD, registerDriver, signIn, signOut } from '../../__tests__/support/accountBuilders.js';
import { createTestContext } from '../../__tests__/support/testContext.js';

const context = createTestContext();

async function getProfileStatus(user) {
  return (await context.sendRequest('GET', '/me', { user })).status;
}

test('signs in with the email in any letter case', async () => {
  const driver = await registerDriver(context, { email: 'luke@example.com' });

  const response = await signIn(context, ' LUKE@example.com', PASSWORD);

  assert.equal(response.body.user.id, driver.id);
});

test('responds identically to a wrong password and an unknown email', async () => {
  const driver = await registerDriver(context);

  const wrongPasswordResponse = await signIn(context, driver.email, 'wrong-password');
  const unknownEmailResponse = await signIn(context, 'unknown@example.com', PASSWORD);

  assert.equal(wrongPasswordResponse.status, 401);
  assert.deepEqual(wrongPasswordResponse.body, unknownEmailResponse.body);
});

test('revokes the token on sign-out', async () => {
  const driver = await registerDriver(context);

  await signOut(context, driver);

  assert.equal(await getProfileStatus(driver), 401);
});

test('expires a token after 90 days without use', async () => {
  const driver = await registerDriver(context);

  context.clock.advanceMinutes(90 * MINUTES_PER_DAY);

  assert.equal(await getProfileStatus(driver), 401);
});

test('extends the lifetime of a token that is used', async () => {
  const driver = await registerDriver(context);
  context.clock.advanceMinutes(89 * MINUTES_PER_DAY);
  await getProfileStatus(driver);

  context.clock.advanceMinutes(89 * MINUTES_PER_DAY);

  assert.equal(await getProfileStatus(driver), 200);
});
