import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { registerAccount, registerDriver, signOut } from './support/accountBuilders.js';
import { connectToHub } from './support/hubClient.js';
import { getTimeBeforePickup } from './support/jobBuilders.js';
import { createTransfer } from './support/jobRequests.js';
import { REDIS_SUITE_OPTIONS, startRedisInstances } from './support/redisInstances.js';
import { createTestContext } from './support/testContext.js';

describe('two instances', REDIS_SUITE_OPTIONS, () => {
  const context = createTestContext();

  test('delivers a job that is posted on one instance to a driver on the other', async (t) => {
    const { first, second } = await startRedisInstances(t, context);
    const client = await connectToHub(second, await registerDriver(second));

    const { job } = await createTransfer(first, 'open');

    assert.deepEqual(
      (await client.readEvents('jobChanged', first)).map(({ jobId }) => jobId),
      [job.id],
    );
  });

  for (const [kind, minutes] of Object.entries({ confirm_reminder: 90, released: 60 })) {
    test(`sends each driver one ${kind} notification when both monitors run at once`, async (t) => {
      const { first, second } = await startRedisInstances(t, context);
      const transfers = await Promise.all(Array.from({ length: 10 }, () => createTransfer(first, 'taken')));

      await Promise.all([first, second].map((instance) => instance.runMonitorAt(getTimeBeforePickup(minutes))));

      const messages = [first, second]
        .flatMap(({ gateways }) => gateways.push.sentMessages)
        .filter((message) => message.kind === kind);
      const messageCounts = transfers.map(({ driver }) => messages.filter(({ userId }) => userId === driver.id).length);
      assert.deepEqual(messageCounts, Array(10).fill(1));
    });
  }

  test('closes a socket on one instance when its session signs out on the other', async (t) => {
    const { first, second } = await startRedisInstances(t, context);
    const user = await registerAccount(first);
    const client = await connectToHub(second, user);

    await signOut(first, user);

    assert.deepEqual(await client.readFrame(), [{ type: 7, error: 'The session was revoked', allowReconnect: false }]);
  });

  test('shares the rate limits', async (t) => {
    const { first, second } = await startRedisInstances(t, context);
    const body = { email: 'luke@example.com' };

    const responses = await Promise.all(
      [first, second, first, second, first, second].map((instance) =>
        instance.sendRequest('POST', '/auth/forgot', { body }),
      ),
    );

    assert.equal(responses.filter(({ status }) => status === 429).length, 1);
  });
});
