import assert from 'node:assert/strict';
import { readdir, rm } from 'node:fs/promises';
import { after, before, describe, mock, test } from 'node:test';
import { signIn } from '@kerbline/backend/src/__tests__/support/accountBuilders.js';
import { fetchResource, sendEvent } from '@kerbline/backend/src/__tests__/support/jobRequests.js';
import {
  createTemporaryDirectory,
  listRows,
  START_TIME,
  startInstance,
} from '@kerbline/backend/src/__tests__/support/testContext.js';
import { createTestDatabase } from '@kerbline/backend/src/__tests__/support/testDatabase.js';
import { loadTakeCriteria } from '@kerbline/backend/src/jobs/loadTakeCriteria.js';
import {
  getMinutesUntilPickup,
  getTakeError,
  isAtRisk,
  isTerminal,
  isUrgent,
  JobStatus,
  MINUTES_PER_DAY,
} from '@kerbline/domain';
import { createAdjustableClock } from '../../fakes/adjustableClock.js';
import { DEMO_PASSWORD } from '../demoAccounts.js';
import { seedDemoData } from '../seedDemoData.js';

// Seeding takes seconds, so the tests share one database and run in order.
let testDatabase;
let context;
let warningLog;

before(async () => {
  testDatabase = await createTestDatabase();
  const clock = createAdjustableClock({ startTime: START_TIME, isRunning: false });
  context = await startInstance({
    database: testDatabase.database,
    clock,
    directory: await createTemporaryDirectory(),
  });
  warningLog = mock.method(context.logger, 'warn').mock;
});

after(async () => {
  await context.app.close();
  await Promise.all([testDatabase.drop(), rm(context.directory, { recursive: true })]);
});

async function signInAs(email) {
  const { body } = await signIn(context, email, DEMO_PASSWORD);
  return { ...body.user, token: body.token };
}

const DEMONSTRATED_CASES = {
  urgent: isUrgent,
  'at risk': isAtRisk,
  offered: (job) => job.offeredDriverId,
  waiting: (job) => job.status === JobStatus.EN_ROUTE && job.waitingSince,
  delayed: (job) => job.status === JobStatus.ARRIVING && job.termsChangedAt,
  'location mismatch': (job) => job.status === JobStatus.PICKED_UP && job.mismatchEventType,
  ...Object.fromEntries(Object.values(JobStatus).map((status) => [status, (job) => job.status === status])),
};

for (const [description, elapsedMinutes] of Object.entries({
  'the first start': 0,
  'a start 2.6 days later': 2.6 * MINUTES_PER_DAY,
})) {
  describe(description, () => {
    before(async () => {
      context.clock.advanceMinutes(elapsedMinutes);
      await seedDemoData(context);
    });

    test('skips no scenario', () => {
      assert.equal(warningLog.callCount(), 0);
    });

    test('has a job for every status and special case', async () => {
      const jobs = await listRows(context, 'jobs');

      const missingCases = Object.entries(DEMONSTRATED_CASES).filter(
        ([, matches]) => !jobs.some((job) => matches(job, context.clock.now())),
      );

      assert.deepEqual(missingCases, []);
    });

    test('fills the pool with at least 20 jobs', async () => {
      const { items } = await fetchResource(context, await signInAs('luke.borg@example.com'), '/pool');

      assert.ok(items.length >= 20);
    });

    test('has at least 10 jobs that Luke Borg can take', async () => {
      const luke = await signInAs('luke.borg@example.com');
      const takeCriteria = await loadTakeCriteria(context, luke.id);

      const { items } = await fetchResource(context, luke, '/pool');

      assert.ok(items.filter((job) => getTakeError({ job, ...takeCriteria }) === null).length >= 10);
    });

    test('leaves no job unfinished whose pickup was over 2 hours ago', async () => {
      const unfinishedJobs = (await listRows(context, 'jobs')).filter((job) => !isTerminal(job));

      assert.deepEqual(
        unfinishedJobs.filter((job) => getMinutesUntilPickup(job, context.clock.now()) < -120),
        [],
      );
    });

    test('leaves Luke Borg 3 unread notifications', async () => {
      const { unreadCount } = await fetchResource(context, await signInAs('luke.borg@example.com'), '/notifications');

      assert.equal(unreadCount, 3);
    });

    test("has verified Luke Borg's bank account with a paid batch", async () => {
      const { verified } = await fetchResource(context, await signInAs('luke.borg@example.com'), '/me/payout-account');

      assert.equal(verified, true);
    });

    test('records no event in the future', async () => {
      const events = await listRows(context, 'jobEvents');

      assert.deepEqual(
        events.filter(({ receivedAt }) => receivedAt > context.clock.now()),
        [],
      );
    });
  });
}

describe('a restart on the same day', () => {
  test('changes no job', async () => {
    const jobs = await listRows(context, 'jobs');

    await seedDemoData(context);

    assert.deepEqual(await listRows(context, 'jobs'), jobs);
  });

  test('restores the photos after their directory was removed', async () => {
    const fileNames = await readdir(context.directory, { recursive: true });
    await rm(context.directory, { recursive: true });

    await seedDemoData(context);

    assert.deepEqual(new Set(await readdir(context.directory, { recursive: true })), new Set(fileNames));
  });

  test('can refund a fee that an earlier process charged', async () => {
    const agency = await signInAs('lantern.bay@example.com');
    const { items } = await fetchResource(context, agency, '/me/posted-jobs', { tab: 'assigned' });

    await sendEvent(context, agency, items[0], { type: 'cancelled' });

    assert.deepEqual(
      context.gateways.fee.refunds.map(({ amount }) => amount),
      [items[0].fee],
    );
  });
});
