import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@kerbline/domain';
import { registerAgency, registerDriver } from '../../__tests__/support/accountBuilders.js';
import { createFleet, fetchFleet, joinFleet } from '../../__tests__/support/fleetBuilders.js';
import { PICKUP_AT } from '../../__tests__/support/jobBuilders.js';
import { createTransfer, fetchResource } from '../../__tests__/support/jobRequests.js';
import { createTestContext } from '../../__tests__/support/testContext.js';

const context = createTestContext();

test('accepts an invite code in lowercase and without its dash', async () => {
  const agency = await registerAgency(context);
  const { inviteCode } = await fetchFleet(context, agency);

  const { body } = await joinFleet(context, await registerDriver(context), inviteCode.toLowerCase().replace('-', ' '));

  assert.deepEqual(body, { agencyId: agency.id, companyName: 'Lantern Bay Transfers' });
});

test('rejects an invite code after the agency has regenerated it', async () => {
  const agency = await registerAgency(context);
  const { inviteCode } = await fetchFleet(context, agency);
  await context.sendRequest('POST', '/me/fleet/invite-code', { user: agency });

  const { body } = await joinFleet(context, await registerDriver(context), inviteCode);

  assert.deepEqual(body.fieldErrors, { inviteCode: 'invalid_invite_code' });
});

test('lists a driver who joined twice once, with the vehicle', async () => {
  const { poster, driver } = await createFleet(context);
  await joinFleet(context, driver, (await fetchFleet(context, poster)).inviteCode);

  const { drivers } = await fetchFleet(context, poster);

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

  const { drivers } = await fetchFleet(context, poster);

  assert.equal(drivers[0].jobStatus, 'arriving');
});

test('lets a driver leave a fleet', async () => {
  const { poster, driver } = await createFleet(context);

  await context.sendRequest('DELETE', `/me/fleet-memberships/${poster.id}`, { user: driver });

  assert.deepEqual((await fetchFleet(context, poster)).drivers, []);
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
