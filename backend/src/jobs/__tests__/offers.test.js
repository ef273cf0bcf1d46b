import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@kerbline/domain';
import { registerAgency, registerDriver } from '../../__tests__/support/accountBuilders.js';
import { createOffer, fetchFleet, joinFleet } from '../../__tests__/support/fleetBuilders.js';
import {
  createPayment,
  createTransfer,
  fetchListIds,
  fetchNotifications,
  takeJob,
} from '../../__tests__/support/jobRequests.js';
import { assertError, createTestContext, START_TIME } from '../../__tests__/support/testContext.js';

const context = createTestContext();

async function fetchPublicPoolIds() {
  return fetchListIds(context, await registerDriver(context), '/pool');
}

test("lists an offered job in the offered driver's pool only", async () => {
  const { job, driver } = await createOffer(context);

  assert.deepEqual(await fetchListIds(context, driver, '/pool'), [job.id]);
  assert.deepEqual(await fetchPublicPoolIds(), []);
});

test('notifies the offered driver', async () => {
  const { driver } = await createOffer(context);

  const [{ details }] = await fetchNotifications(context, driver, 'new_job');

  assert.equal(details.cause, 'offered');
});

test('does not let another driver take an offered job', async () => {
  const { job } = await createOffer(context);

  assertError(await createPayment(context, await registerDriver(context), job), 409, 'job_unavailable');
});

test('ends the offer when the job is taken', async () => {
  const { job, driver } = await createOffer(context);

  const { body } = await takeJob(context, driver, job);

  assert.deepEqual([body.status, body.offeredDriverId], ['taken', null]);
});

for (const actor of ['driver', 'poster']) {
  test(`moves the job to the pool when the ${actor} ends the offer`, async () => {
    const offer = await createOffer(context);

    await context.sendRequest('DELETE', `/jobs/${offer.job.id}/offer`, { user: offer[actor] });

    assert.deepEqual(await fetchPublicPoolIds(), [offer.job.id]);
  });
}

test('moves an offered job to the pool after 30 minutes, and not before', async () => {
  const { job } = await createOffer(context);
  await context.runMonitorAt(addMinutes(START_TIME, 29));
  const idsBeforeExpiry = await fetchPublicPoolIds();

  await context.runMonitorAt(addMinutes(START_TIME, 30));

  assert.deepEqual([idsBeforeExpiry, await fetchPublicPoolIds()], [[], [job.id]]);
});

test('moves an offered job to the pool when the agency removes the driver', async () => {
  const { job, poster, driver } = await createOffer(context);

  await context.sendRequest('DELETE', `/me/fleet/drivers/${driver.id}`, { user: poster });

  assert.deepEqual(await fetchPublicPoolIds(), [job.id]);
});

test("moves only that agency's offer to the pool when the driver leaves a fleet", async () => {
  const { job, poster, driver } = await createOffer(context);
  const otherAgency = await registerAgency(context);
  await joinFleet(context, driver, (await fetchFleet(context, otherAgency)).inviteCode);
  await createTransfer(context, 'open', { poster: otherAgency, driver, offeredDriverId: driver.id });

  await context.sendRequest('DELETE', `/me/fleet-memberships/${poster.id}`, { user: driver });

  assert.deepEqual(await fetchPublicPoolIds(), [job.id]);
});
