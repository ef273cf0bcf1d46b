import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MS_PER_SECOND } from '@kerbline/domain';
import { getTimeBeforePickup } from '../../__tests__/support/jobBuilders.js';
import { createTransfer, fetchJob } from '../../__tests__/support/jobRequests.js';
import { startTcpProxy } from '../../__tests__/support/tcpProxy.js';
import { createTestContext } from '../../__tests__/support/testContext.js';
import { connectDatabase } from '../../database/connection.js';
import { startMonitor } from '../startMonitor.js';

const context = createTestContext();

/** Starts the monitor while a release is due. Returns a function that advances its timer and reads the job's status. */
async function startWithDueRelease(t, database) {
  const { job, poster } = await createTransfer(context, 'taken');
  context.clock.setTime(getTimeBeforePickup(55));
  t.mock.timers.enable({ apis: ['setInterval'] });
  t.after(startMonitor({ ...context, database }));

  return async function getStatusAfterSeconds(seconds) {
    t.mock.timers.tick(seconds * MS_PER_SECOND);
    await context.backgroundTasks.waitUntilIdle();
    return (await fetchJob(context, poster, job)).status;
  };
}

test('first runs 60 seconds after its start', async (t) => {
  const getStatusAfterSeconds = await startWithDueRelease(t, context.database);

  assert.deepEqual([await getStatusAfterSeconds(59), await getStatusAfterSeconds(1)], ['taken', 'open']);
});

test('skips the first run after a database outage', async (t) => {
  const proxy = await startTcpProxy(t, context.databaseUrl, 3306);
  const database = connectDatabase(proxy.url);
  t.after(() => database.destroy());
  const getStatusAfterSeconds = await startWithDueRelease(t, database);
  proxy.setAvailable(false);
  await getStatusAfterSeconds(60);

  proxy.setAvailable(true);

  assert.deepEqual([await getStatusAfterSeconds(60), await getStatusAfterSeconds(60)], ['taken', 'open']);
});
