import assert from 'node:assert/strict';
import { test } from 'node:test';
import { registerDriver, updateProfile } from '../../__tests__/support/accountBuilders.js';
import { createOffer } from '../../__tests__/support/fleetBuilders.js';
import { getTimeBeforePickup, PORTOMASO } from '../../__tests__/support/jobBuilders.js';
import { createTransfer, fetchNotifications } from '../../__tests__/support/jobRequests.js';
import { createTestContext } from '../../__tests__/support/testContext.js';

const context = createTestContext();

/** The default pickup is 8.1 km from the centre of the area. */
async function registerAlertedDriver({ radiusKm = 9, ...overrides } = {}) {
  const driver = await registerDriver(context, overrides);
  await updateProfile(context, driver, { alertArea: { ...PORTOMASO, radiusKm } });
  return driver;
}

test('alerts a driver to a posted and to a released job in the alert area', async () => {
  const driver = await registerAlertedDriver();
  await createTransfer(context, 'taken');

  await context.runMonitorAt(getTimeBeforePickup(60));

  const alerts = await fetchNotifications(context, driver, 'new_job');
  assert.deepEqual(
    alerts.map(({ details }) => [details.cause, details.isUrgent]),
    [
      ['released', true],
      ['posted', false],
    ],
  );
});

const UNMATCHED_ALERT_CASES = {
  'outside the alert area': { radiusKm: 8 },
  'for another vehicle class': { vehicle: { vehicleClass: 'sedan' } },
};

for (const [description, overrides] of Object.entries(UNMATCHED_ALERT_CASES)) {
  test(`does not alert a driver to a job ${description}`, async () => {
    const driver = await registerAlertedDriver(overrides);

    await createTransfer(context, 'open', { driver });

    assert.deepEqual(await fetchNotifications(context, driver, 'new_job'), []);
  });
}

test('does not alert drivers to their own postings', async () => {
  const driver = await registerAlertedDriver();

  await createTransfer(context, 'open', { poster: driver });

  assert.deepEqual(await fetchNotifications(context, driver, 'new_job'), []);
});

test('does not alert a driver to an offer for another driver', async () => {
  const driver = await registerAlertedDriver();

  await createOffer(context);

  assert.deepEqual(await fetchNotifications(context, driver, 'new_job'), []);
});
