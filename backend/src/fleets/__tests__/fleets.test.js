import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@kerbline/domain';
import { registerAgency, registerDriver } from '../../__tests__/support/accountBuilders.js';
import { createFleet, createOffer, joinFleet } from '../../__tests__/support/fleetBuilders.js';
import {
  createPayment,
  createTransfer,
  fetchListIds,
  fetchNotifications,
  fetchResource,
  PICKUP_AT,
  takeJob,
} from '../../__tests__/support/jobBuilders.js';
import { assertError, createTestContext, START_TIME } from '../../__tests__/support/testContext.js';

const context = createTestContext();

function fetchFleet(agency) {
  return fetchResource(context, agency, '/me/fleet');
}

async function fetchPublicPoolIds() {
  return fetchListIds(context, await registerDriver(context), '/pool');
}

test('accepts an invite code in lowercase and without its dash', async () => {
  const agency = await registerAgency(context);
  const { inviteCode } = await fetchFleet(agency);

  const { body } = await joinFleet(context, await registerDriver(context), inviteCode.toLowerCase().replace('-', ' '));

  assert.deepEqual(body, { agencyId: agency.id, companyName: 'Lantern Bay Transfers' });
});

test('rejects an invite code after the agency has regenerated it', async () => {
  const agency = await registerAgency(context);
  const { inviteCode } = await fetchFleet(agency);
  await context.sendRequest('POST', '/me/fleet/invite-code', { user: agency });

  const { body } = await joinFleet(context, await registerDriver(context), inviteCode);

  assert.deepEqual(body.fieldErrors, { inviteCode: 'invalid_invite_code' });
});

test('lists a driver who joined twice once, with the vehicle', async () => {
  const { poster, driver } = await createFleet(context);
  await joinFleet(context, driver, (await fetchFleet(poster)).inviteCode);

  const { drivers } = await fetchFleet(poster);

  assert.deepEqual(
    drivers.map(({ vehicle }) => vehicle.plate),
    ['KLY 482'],
  );
});

test("reports the furthest status among the driver's jobs for this agency only", async () => {
  const { poster, driver } = await createFleet(context);
  await createTransfer(context, 'picked_up', { driver });
  await createTransfer(context, 'arriving', { poster, driver, pickupAt: addMinutes(PICKUP_AT, 100) });
  await createTransfer(context, 'taken', { poster, driver, pickupAt: addMinutes(PICKUP_AT, 200) });

  const { drivers } = await fetchFleet(poster);

  assert.equal(drivers[0].jobStatus, 'arriving');
});

test('lets a driver leave a fleet', async () => {
  const { poster, driver } = await createFleet(context);

  await context.sendRequest('DELETE', `/me/fleet-memberships/${poster.id}`, { user: driver });

  assert.deepEqual((await fetchFleet(poster)).drivers, []);
});

test('lets an agency remove a driver', async () => {
  const { poster, driver } = await createFleet(context);

  await context.sendRequest('DELETE', `/me/fleet/drivers/${driver.id}`, { user: poster });

  assert.deepEqual((await fetchResource(context, driver, '/me')).fleets, []);
});

test('does not let another agency remove a driver', async () => {
  const { driver } = await createFleet(context);

  await context.sendRequest('DELETE', `/me/fleet/drivers/${driver.id}`, { user: await registerAgency(context) });

  assert.equal((await fetchResource(context, driver, '/me')).fleets.length, 1);
});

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
  await joinFleet(context, driver, (await fetchFleet(otherAgency)).inviteCode);
  await createTransfer(context, 'open', { poster: otherAgency, driver, offeredDriverId: driver.id });

  await context.sendRequest('DELETE', `/me/fleet-memberships/${poster.id}`, { user: driver });

  assert.deepEqual(await fetchPublicPoolIds(), [job.id]);
});
