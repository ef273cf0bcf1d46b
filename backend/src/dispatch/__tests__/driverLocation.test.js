import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@kerbline/domain';
import { PORTOMASO } from '../../__tests__/support/jobBuilders.js';
import { createTransfer, fetchJob, reportStage, sendLocation } from '../../__tests__/support/jobRequests.js';
import { assertError, createTestContext, START_TIME } from '../../__tests__/support/testContext.js';

const context = createTestContext();

test('keeps the location with the latest device time', async () => {
  const { job, driver, poster } = await createTransfer(context, 'en_route');
  const latestLocation = { ...PORTOMASO, at: addMinutes(START_TIME, 1).toISOString() };

  await sendLocation(context, driver, job, latestLocation);
  await sendLocation(context, driver, job, { at: START_TIME });

  assert.deepEqual((await fetchJob(context, poster, job)).lastLocation, latestLocation);
});

for (const status of ['arriving', 'completed']) {
  test(`rejects a location in status ${status}`, async () => {
    const { job, driver } = await createTransfer(context, status);

    assertError(await sendLocation(context, driver, job), 409, 'invalid_transition');
  });
}

test('stops showing the location when the job ends', async () => {
  const { job, driver, poster } = await createTransfer(context, 'picked_up');
  await sendLocation(context, driver, job);

  await reportStage(context, driver, job, { type: 'dropped_off' });

  assert.equal((await fetchJob(context, poster, job)).lastLocation, null);
});

test("plans the route from the driver's position to the named stop", async () => {
  const { job, driver } = await createTransfer(context, 'en_route');
  const query = { ...PORTOMASO, stop: 'pickup' };

  const { body } = await context.sendRequest('GET', `/jobs/${job.id}/next-stop-route`, { user: driver, query });

  assert.equal(body.distanceKm, job.distanceKm);
});
