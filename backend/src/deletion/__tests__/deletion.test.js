import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import {
  buildRegistration,
  registerAgency,
  registerDriver,
  requestDeletion,
  updateProfile,
} from '../../__tests__/support/accountBuilders.js';
import { createFleet } from '../../__tests__/support/fleetBuilders.js';
import { getTimeBeforePickup } from '../../__tests__/support/jobBuilders.js';
import {
  createPayment,
  createTransfer,
  fetchJob,
  fetchResource,
  postJob,
  reportStage,
  sendEvent,
  sendLocation,
  uploadPhoto,
} from '../../__tests__/support/jobRequests.js';
import { savePayoutAccount, settleAllPayouts } from '../../__tests__/support/payoutBuilders.js';
import { assertError, createTestContext, listRows, START_TIME } from '../../__tests__/support/testContext.js';

const DRIVER_POSITION = { lat: 35.912345, lng: 14.481234 };
const DRIVER_VALUES = ['Luke Borg', '+35679000142', 'KLY 482', '*001S', 'push-token', '35.912345', 'Flat tyre'];
const POSTER_VALUES = ['Maria Camilleri', 'Lantern Bay', '+35621000100'];
const POSTING_VALUES = [
  'Whitfield',
  '+447700900100',
  'Portomaso',
  'Arrivals',
  'Room 412',
  'KM 101',
  '35.922085',
  '35.8494',
  'encoded-shape',
];

const context = createTestContext();

async function deleteUser(user) {
  await requestDeletion(context, user);
  await context.runMonitorAt(START_TIME);
}

/** Returns those of `values` that occur in any table, and the names of all stored photos. */
async function findRemainingData(values) {
  const tables = await context.database.introspection.getTables();
  const rows = await Promise.all(tables.map(({ name }) => listRows(context, name)));
  const databaseText = JSON.stringify(rows).toLowerCase();
  const fileNames = await readdir(context.directory, { recursive: true });
  return [
    ...values.filter((value) => databaseText.includes(value.toLowerCase())),
    ...fileNames.filter((name) => name.endsWith('.jpg')),
  ];
}

/** Completes a card job, and fills every table that can hold personal data. */
async function createFullHistory() {
  context.gateways.routing = {
    findRoute: async () => ({ distanceKm: 11.2, durationMinutes: 12, routePolyline: 'encoded-shape' }),
  };
  const users = await createFleet(context);
  const { job, driver, poster } = await createTransfer(context, 'picked_up', {
    ...users,
    notes: 'Room 412',
    flightNumber: 'KM 101',
  });
  await updateProfile(context, driver, { pushToken: 'push-token', alertArea: { ...DRIVER_POSITION, radiusKm: 5 } });
  await savePayoutAccount(context, driver);
  await sendLocation(context, driver, job, DRIVER_POSITION);
  for (const type of ['problem', 'resumed', 'dropped_off']) {
    await reportStage(context, driver, job, { type, reason: 'Flat tyre', ...DRIVER_POSITION });
  }
  return { job, driver, poster };
}

test('reports what a request would cancel and what must finish first', async () => {
  const { poster } = await createTransfer(context, 'open');
  await createTransfer(context, 'taken', { poster });
  await createTransfer(context, 'completed', { poster });

  const deletionStatus = await fetchResource(context, poster, '/me/deletion-status');

  assert.deepEqual(deletionStatus, {
    openPostingCount: 1,
    unfinishedJobCount: 1,
    hasUnsettledMoney: true,
    needsPayoutAccount: false,
  });
});

for (const status of ['taken', 'completed']) {
  test(`reports that the driver of a ${status} card job needs a payout account`, async () => {
    const { driver } = await createTransfer(context, status);

    const deletionStatus = await fetchResource(context, driver, '/me/deletion-status');

    assert.equal(deletionStatus.needsPayoutAccount, true);
  });
}

test('cancels the open postings and leaves the assigned ones', async () => {
  const { poster } = await createTransfer(context, 'open');
  await createTransfer(context, 'taken', { poster });

  await requestDeletion(context, poster);

  assert.deepEqual((await listRows(context, 'jobs')).map(({ status }) => status).sort(), ['cancelled', 'taken']);
});

test('keeps the time of the first request', async () => {
  const driver = await registerDriver(context);
  await requestDeletion(context, driver);
  context.clock.advanceMinutes(5);

  const { status, body } = await requestDeletion(context, driver);

  assert.deepEqual([status, body.deletionRequestedAt], [202, START_TIME]);
});

test('blocks posting', async () => {
  const driver = await registerDriver(context);

  await requestDeletion(context, driver);

  assertError(await postJob(context, driver), 409, 'deletion_requested');
});

test('blocks taking', async () => {
  const { job, driver } = await createTransfer(context, 'open');

  await requestDeletion(context, driver);

  assertError(await createPayment(context, driver, job), 409, 'deletion_requested');
});

for (const actor of ['driver', 'poster']) {
  test(`does not anonymise the ${actor} of an unfinished job`, async () => {
    const user = (await createTransfer(context, 'picked_up'))[actor];

    await deleteUser(user);

    assert.equal((await fetchResource(context, user, '/me')).phone, user.phone);
  });
}

test('cancels a posting that returns to the pool after the request', async () => {
  const { job, driver, poster } = await createTransfer(context, 'taken');
  await requestDeletion(context, poster);

  await context.runMonitorAt(getTimeBeforePickup(60));

  assert.equal((await fetchJob(context, driver, job)).status, 'cancelled');
});

for (const [actor, values] of Object.entries({
  driver: DRIVER_VALUES,
  poster: [...POSTER_VALUES, ...POSTING_VALUES],
})) {
  test(`leaves none of the ${actor}'s personal values in any table or file`, async () => {
    const user = (await createFullHistory())[actor];
    await settleAllPayouts(context);
    const personalValues = [user.email, ...values];
    assert.partialDeepStrictEqual(await findRemainingData(personalValues), personalValues);

    await deleteUser(user);

    assert.deepEqual(await findRemainingData(personalValues), []);
  });
}

test('keeps the amounts, dates and areas for the other party', async () => {
  const { job, driver, poster } = await createTransfer(context, 'completed', { paymentMethod: 'cash' });

  await deleteUser(poster);

  const expectedFields = {
    earnings: 9000,
    pickupAt: job.pickupAt,
    dropoffAddress: "St Julian's",
    poster: { displayName: null },
  };
  assert.partialDeepStrictEqual(await fetchJob(context, driver, job), expectedFields);
});

test("keeps a poster's name and email until the poster has paid", async () => {
  const { poster } = await createFullHistory();
  const values = [poster.email, ...POSTER_VALUES];
  await deleteUser(poster);
  const valuesBeforePayment = await findRemainingData(values);

  await settleAllPayouts(context);
  await context.runMonitorAt(START_TIME);

  assert.deepEqual(valuesBeforePayment, [poster.email, 'Maria Camilleri', 'Lantern Bay']);
  assert.deepEqual(await findRemainingData(values), []);
});

test("keeps a driver's bank account until the driver is paid", async () => {
  const { driver } = await createFullHistory();
  await deleteUser(driver);
  const valuesBeforePayout = await findRemainingData(DRIVER_VALUES);

  await settleAllPayouts(context);
  await context.runMonitorAt(START_TIME);

  assert.deepEqual([valuesBeforePayout, await findRemainingData(DRIVER_VALUES)], [['Luke Borg', '*001S'], []]);
});

test('revokes the sessions of an anonymised user', async () => {
  const agency = await registerAgency(context);

  await deleteUser(agency);

  assertError(await context.sendRequest('GET', '/me', { user: agency }), 401, 'unauthenticated');
});

test('lets the email of a deleted user register again', async () => {
  const driver = await registerDriver(context);
  await deleteUser(driver);

  const response = await context.sendRequest('POST', '/auth/register', {
    body: buildRegistration({ email: driver.email }),
  });

  assert.equal(response.status, 201);
});

test('stores no late photo or GPS point for the job of an anonymised poster', async () => {
  const { job, poster, driver } = await createTransfer(context, 'en_route');
  await sendEvent(context, poster, job, { type: 'cancelled' });
  await deleteUser(poster);

  await uploadPhoto(context, driver, job, DRIVER_POSITION);
  await sendEvent(context, driver, job, { type: 'picked_up', ...DRIVER_POSITION });

  assert.deepEqual(await findRemainingData([String(DRIVER_POSITION.lat)]), []);
});
