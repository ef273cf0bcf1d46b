import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { RECOVERY_WAIT_OPTIONS } from './faults/settings.js';
import { registerAccount, registerDriver, signIn } from './support/accountBuilders.js';
import { connectToHub } from './support/hubClient.js';
import { createTransfer, sendEvent } from './support/jobRequests.js';
import { REDIS_SUITE_OPTIONS, startRedisInstances } from './support/redisInstances.js';
import { assertError, createTestContext } from './support/testContext.js';

describe('Redis outages', REDIS_SUITE_OPTIONS, () => {
  const context = createTestContext();

  test('asks its clients to reconnect when Redis is lost, and refuses them meanwhile', async (t) => {
    const { second, setRedisAvailable } = await startRedisInstances(t, context);
    const user = await registerAccount(second);
    const client = await connectToHub(second, user);

    await setRedisAvailable(false);

    assert.deepEqual(await client.readFrame(), [{ type: 7, allowReconnect: true }]);
    await assert.rejects(connectToHub(second, user), /503/);
  });

  test('accepts a confirmation without Redis', async (t) => {
    const { second, setRedisAvailable } = await startRedisInstances(t, context);
    const { job, driver } = await createTransfer(second, 'taken');
    await setRedisAvailable(false);

    const { body } = await sendEvent(second, driver, job, { type: 'arriving' });

    assert.equal(body.status, 'arriving');
  });

  test('accepts a confirmation while Redis stops responding, and reconnects afterwards', async (t) => {
    const { second, proxy } = await startRedisInstances(t, context);
    const { job, driver } = await createTransfer(second, 'taken');
    proxy.setResponsive(false);

    const { body } = await sendEvent(second, driver, job, { type: 'arriving' });
    proxy.setResponsive(true);

    assert.equal(body.status, 'arriving');
    await t.waitFor(async () => assert.equal((await signIn(second, driver.email)).status, 200), RECOVERY_WAIT_OPTIONS);
  });

  test('refuses a sign-in that it cannot count without Redis', async (t) => {
    const { second, setRedisAvailable } = await startRedisInstances(t, context);
    const { email } = await registerAccount(second);

    await setRedisAvailable(false);

    assertError(await signIn(second, email), 503, 'service_unavailable');
  });

  test("asks the other instance's clients to reconnect after it failed to publish", async (t) => {
    const { first, second, setRedisAvailable } = await startRedisInstances(t, context);
    const client = await connectToHub(first, await registerDriver(first));
    await setRedisAvailable(false);
    await createTransfer(second, 'open');

    await setRedisAvailable(true);

    assert.deepEqual(await client.readFrame(), [{ type: 7, allowReconnect: true }]);
  });

  test('delivers events again when Redis is back', async (t) => {
    const { first, second, setRedisAvailable } = await startRedisInstances(t, context);
    await setRedisAvailable(false);
    await setRedisAvailable(true);
    const client = await connectToHub(second, await registerDriver(second));

    await createTransfer(first, 'open');

    assert.equal((await client.readEvents('jobChanged', first)).length, 1);
  });
});
