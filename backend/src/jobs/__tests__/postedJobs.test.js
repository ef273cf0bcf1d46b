import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@kerbline/domain';
import { saveVehicle } from '../../__tests__/support/accountBuilders.js';
import { getTimeBeforePickup, GOZO, PICKUP_AT } from '../../__tests__/support/jobBuilders.js';
import {
  createTransfer,
  editJob,
  fetchJob,
  fetchListIds,
  fetchResource,
  reportStage,
} from '../../__tests__/support/jobRequests.js';
import { createTestContext } from '../../__tests__/support/testContext.js';

const LIST_URL = '/me/posted-jobs';

const context = createTestContext();

test("counts the poster's jobs per tab", async () => {
  const { poster } = await createTransfer(context, 'open');
  for (const status of ['taken', 'arriving', 'picked_up', 'completed']) {
    await createTransfer(context, status, { poster });
  }

  const { tabCounts } = await fetchResource(context, poster, LIST_URL);

  assert.deepEqual(tabCounts, { open: 1, assigned: 2, in_progress: 1, done: 1, cancelled: 0 });
});

test('counts the jobs that need attention in all tabs', async () => {
  const { poster } = await createTransfer(context, 'open', { pickupAt: getTimeBeforePickup(30) });
  await createTransfer(context, 'arriving', { poster });
  for (const event of [{ type: 'problem' }, { type: 'picked_up', ...GOZO }]) {
    const { job, driver } = await createTransfer(context, 'en_route', { poster });
    await reportStage(context, driver, job, event);
  }
  context.clock.setTime(getTimeBeforePickup(30));

  const { attentionCounts } = await fetchResource(context, poster, LIST_URL, { tab: 'done' });

  assert.deepEqual(attentionCounts, { problem: 1, at_risk: 1, overdue: 1, location_mismatch: 1 });
});

test('lists a problem before an earlier job, across pages', async () => {
  const { job: earlierJob, poster } = await createTransfer(context, 'en_route');
  const { job, driver } = await createTransfer(context, 'en_route', { poster, pickupAt: addMinutes(PICKUP_AT, 60) });
  await reportStage(context, driver, job, { type: 'problem' });

  const { items, nextCursor } = await fetchResource(context, poster, LIST_URL, { tab: 'in_progress', limit: 1 });
  const remainingIds = await fetchListIds(context, poster, LIST_URL, { tab: 'in_progress', cursor: nextCursor });

  assert.deepEqual([items[0].id, ...remainingIds], [job.id, earlierJob.id]);
});

for (const [status, expectedPlate] of Object.entries({ taken: 'NEW 001', completed: 'KLY 482' })) {
  test(`shows plate ${expectedPlate} on a ${status} job after its driver replaces KLY 482`, async () => {
    const { job, driver, poster } = await createTransfer(context, status);

    await saveVehicle(context, driver, { plate: 'NEW 001' });

    assert.equal((await fetchJob(context, poster, job)).driver.plate, expectedPlate);
  });
}

test('lists completed jobs newest first', async () => {
  const { job: earlierJob, poster } = await createTransfer(context, 'completed');
  const { job: laterJob } = await createTransfer(context, 'completed', { poster, pickupAt: addMinutes(PICKUP_AT, 60) });

  assert.deepEqual(await fetchListIds(context, poster, LIST_URL, { tab: 'done' }), [laterJob.id, earlierJob.id]);
});

for (const search of ['YILMAZ', 'yılmaz elif', 'km101', 'KM 101', 'mellieha']) {
  test(`finds a job by the search text "${search}"`, async () => {
    const fields = { passengerName: 'Elif Yılmaz', flightNumber: 'km 101', dropoffAddress: 'Golden Bay, Mellieħa' };
    const { job, poster, driver } = await createTransfer(context, 'open', fields);
    await createTransfer(context, 'open', { poster, driver });

    assert.deepEqual(await fetchListIds(context, poster, LIST_URL, { search }), [job.id]);
  });
}

test('finds a passenger whose name is not in the Latin script', async () => {
  const { job, poster } = await createTransfer(context, 'open', { passengerName: 'Мария Иванова' });

  assert.deepEqual(await fetchListIds(context, poster, LIST_URL, { search: 'иванова' }), [job.id]);
});

test('treats a percent sign in the search text literally, also in the tab counts', async () => {
  const { poster } = await createTransfer(context, 'open');

  const { items, tabCounts } = await fetchResource(context, poster, LIST_URL, { search: '%' });

  assert.deepEqual([items, tabCounts.open], [[], 0]);
});

test('finds a job by its edited passenger name', async () => {
  const { job, poster } = await createTransfer(context, 'open');

  await editJob(context, poster, job, { passengerName: 'Jonas Becker' });

  assert.deepEqual(await fetchListIds(context, poster, LIST_URL, { search: 'becker' }), [job.id]);
});
