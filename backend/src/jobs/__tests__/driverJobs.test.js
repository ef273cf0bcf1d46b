import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@kerbline/domain';
import { PICKUP_AT } from '../../__tests__/support/jobBuilders.js';
import { createTransfer, fetchListIds } from '../../__tests__/support/jobRequests.js';
import { createTestContext } from '../../__tests__/support/testContext.js';

const context = createTestContext();

test("filters a driver's jobs by inclusive local dates", async () => {
  const { job, driver } = await createTransfer(context, 'taken', { pickupAt: '2027-01-31T23:30:00Z' });
  await createTransfer(context, 'taken', { driver, pickupAt: '2027-02-01T23:30:00Z' });

  const ids = await fetchListIds(context, driver, '/me/jobs', { from: '2027-02-01', to: '2027-02-01' });

  assert.deepEqual(ids, [job.id]);
});

test("filters a driver's jobs by a list of statuses, in descending order", async () => {
  const { job: completedJob, driver } = await createTransfer(context, 'completed');
  const { job: confirmedJob } = await createTransfer(context, 'arriving', {
    driver,
    pickupAt: addMinutes(PICKUP_AT, 100),
  });
  await createTransfer(context, 'taken', { driver, pickupAt: addMinutes(PICKUP_AT, 200) });

  const ids = await fetchListIds(context, driver, '/me/jobs', { status: 'completed,arriving', order: 'desc' });

  assert.deepEqual(ids, [confirmedJob.id, completedJob.id]);
});
