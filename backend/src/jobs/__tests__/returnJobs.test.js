import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@kerbline/domain';
import { GOZO, PICKUP_AT } from '../../__tests__/support/jobBuilders.js';
import { createTransfer, fetchListIds, postJobs } from '../../__tests__/support/jobRequests.js';
import { createTestContext } from '../../__tests__/support/testContext.js';

const context = createTestContext();

test('suggests the three earliest return jobs', async () => {
  const { job, driver } = await createTransfer(context, 'taken');
  const ids = await postJobs(
    context,
    ...[100, 110, 120, 130].map((minutes) => ({ pickupAt: addMinutes(PICKUP_AT, minutes) })),
  );

  assert.deepEqual(await fetchListIds(context, driver, `/jobs/${job.id}/return-jobs`), ids.slice(0, 3));
});

const UNSUITABLE_RETURN_JOBS = {
  'is more than 25 km from the drop-off': { pickup: GOZO },
  'is more than 6 hours after the drop-off': { pickupAt: addMinutes(PICKUP_AT, 380) },
  'overlaps the assigned job': { pickupAt: addMinutes(PICKUP_AT, 60) },
  'needs another vehicle class': { vehicleClass: 'sedan' },
};

for (const [description, overrides] of Object.entries(UNSUITABLE_RETURN_JOBS)) {
  test(`does not suggest a return job that ${description}`, async () => {
    const { job, driver } = await createTransfer(context, 'taken');
    await postJobs(context, { pickupAt: addMinutes(PICKUP_AT, 120), ...overrides });

    assert.deepEqual(await fetchListIds(context, driver, `/jobs/${job.id}/return-jobs`), []);
  });
}
