import assert from 'node:assert/strict';
import { test } from 'node:test';
import { registerAgency, registerDriver } from './support/accountBuilders.js';
import { createOffer } from './support/fleetBuilders.js';
import {
  createTransfer,
  editJob,
  fetchJob,
  fetchResource,
  getSuccessBody,
  reportStage,
  sendEvent,
} from './support/jobRequests.js';
import { connectToHub } from './support/hubClient.js';
import { createReassignedJob } from './support/reassignedJob.js';
import { assertError, createTestContext } from './support/testContext.js';

const context = createTestContext();

const PRIVATE_FIELD_READERS = {
  passengerName: (job) => job.passengerName,
  passengerPhone: (job) => job.passengerPhone,
  posterPhone: (job) => job.poster.phone,
  driverId: (job) => job.driverId,
  driverName: (job) => job.driver?.displayName,
  plate: (job) => job.driver?.plate,
  driverPhone: (job) => job.driver?.phone,
  lastLocation: (job) => job.lastLocation,
};
const PASSENGER_FIELDS = ['passengerName', 'passengerPhone', 'posterPhone'];
const DRIVER_FIELDS = ['driverId', 'driverName', 'plate'];

function listPrivateFields(job) {
  return Object.keys(PRIVATE_FIELD_READERS).filter((field) => PRIVATE_FIELD_READERS[field](job));
}

const EXPECTED_FIELDS = {
  formerDriver: { inProgress: [], completed: [] },
  assignedDriver: { inProgress: Object.keys(PRIVATE_FIELD_READERS), completed: [...DRIVER_FIELDS, 'driverPhone'] },
  poster: { inProgress: Object.keys(PRIVATE_FIELD_READERS), completed: [...PASSENGER_FIELDS, ...DRIVER_FIELDS] },
};

for (const [viewerName, { inProgress, completed }] of Object.entries(EXPECTED_FIELDS)) {
  test(`shows the ${viewerName} the permitted fields of a job in progress`, async () => {
    const { job, viewers } = await createReassignedJob(context);

    assert.deepEqual(listPrivateFields(await fetchJob(context, viewers[viewerName], job)), inProgress);
  });

  test(`shows the ${viewerName} the permitted fields of a completed job`, async () => {
    const { job, viewers } = await createReassignedJob(context);

    await reportStage(context, viewers.assignedDriver, job, { type: 'dropped_off' });

    assert.deepEqual(listPrivateFields(await fetchJob(context, viewers[viewerName], job)), completed);
  });
}

test('applies the same policy to the lists as to the detail', async () => {
  const { driver, poster } = await createTransfer(context, 'completed');

  const driverJobs = await fetchResource(context, driver, '/me/jobs');
  const postedJobs = await fetchResource(context, poster, '/me/posted-jobs', { tab: 'done' });

  assert.deepEqual(listPrivateFields(driverJobs.items[0]), EXPECTED_FIELDS.assignedDriver.completed);
  assert.deepEqual(listPrivateFields(postedJobs.items[0]), EXPECTED_FIELDS.poster.completed);
});

test('lists a job for its assigned driver and its poster only', async () => {
  const { viewers } = await createReassignedJob(context);
  const listingViewerNames = [];

  for (const [viewerName, user] of Object.entries(viewers)) {
    const { items } = await fetchResource(
      context,
      user,
      user.role === 'driver' ? '/me/jobs' : '/me/posted-jobs?tab=in_progress',
    );
    listingViewerNames.push(...items.map(() => viewerName));
  }

  assert.deepEqual(listingViewerNames, ['assignedDriver', 'poster']);
});

test('shows any driver an open job without private fields or events', async () => {
  const { job, driver } = await createTransfer(context, 'open');

  const detail = await fetchJob(context, driver, job);
  const { items } = await fetchResource(context, driver, '/pool');

  assert.deepEqual([listPrivateFields(detail), listPrivateFields(items[0]), detail.events], [[], [], []]);
});

test('hides an open job from another agency', async () => {
  const { job } = await createTransfer(context, 'open');

  assertError(
    await context.sendRequest('GET', `/jobs/${job.id}`, { user: await registerAgency(context) }),
    404,
    'not_found',
  );
});

for (const [method, pathSuffix] of [
  ['GET', ''],
  ['DELETE', '/offer'],
]) {
  test(`hides an offered job from another driver in ${method} /jobs/{id}${pathSuffix}`, async () => {
    const { job } = await createOffer(context);

    const response = await context.sendRequest(method, `/jobs/${job.id}${pathSuffix}`, {
      user: await registerDriver(context),
    });

    assertError(response, 404, 'not_found');
  });
}

const EXPECTED_AUTHORS = {
  formerDriver: ['formerDriver'],
  assignedDriver: ['assignedDriver'],
  poster: ['poster', 'formerDriver', 'assignedDriver'],
};

for (const [viewerName, authorNames] of Object.entries(EXPECTED_AUTHORS)) {
  test(`shows the ${viewerName} the events and photos of ${authorNames.join(', ')}`, async () => {
    const { job, viewers } = await createReassignedJob(context);

    const { events, evidence } = await fetchJob(context, viewers[viewerName], job);

    const authorIds = [...events.map(({ actorId }) => actorId), ...evidence.map(({ uploaderId }) => uploaderId)];
    assert.deepEqual(
      [...new Set(authorIds)],
      authorNames.map((name) => viewers[name].id),
    );
  });
}

test('sends a stage over SignalR to the assigned driver and the poster only', async () => {
  const { job, viewers } = await createReassignedJob(context);
  const clients = await Promise.all(Object.values(viewers).map((user) => connectToHub(context, user)));

  await reportStage(context, viewers.assignedDriver, job, { type: 'dropped_off' });

  const changes = await Promise.all(clients.map((client) => client.readEvents('jobChanged')));
  assert.deepEqual(
    Object.keys(viewers).filter((name, index) => changes[index].length > 0),
    ['assignedDriver', 'poster'],
  );
});

test('sends a released job over SignalR without private fields', async () => {
  const { job, driver } = await createTransfer(context, 'en_route');
  const client = await connectToHub(context, await registerDriver(context));

  await sendEvent(context, driver, job, { type: 'released_manual' });

  const [change] = await client.readEvents('jobChanged');
  assert.deepEqual(listPrivateFields(change.job), []);
});

test('shows the waiting time to the assigned driver and the poster only', async () => {
  const { job, viewers } = await createReassignedJob(context);
  const users = [viewers.formerDriver, viewers.assignedDriver, viewers.poster];

  const views = await Promise.all(users.map((user) => fetchJob(context, user, job)));

  assert.deepEqual(
    views.map(({ waitingSince }) => Boolean(waitingSince)),
    [false, true, true],
  );
});

test('shows the offered driver the job without private fields', async () => {
  const { job, driver } = await createOffer(context);

  assert.deepEqual(listPrivateFields(await fetchJob(context, driver, job)), []);
});

function editFlightNumber({ job, poster }) {
  return editJob(context, poster, job, { flightNumber: 'LH 1310' });
}

test('sends an edited offer over SignalR to its driver with the flight number and without private fields', async () => {
  const offer = await createOffer(context);
  const client = await connectToHub(context, offer.driver);

  await editFlightNumber(offer);

  const [{ job }] = await client.readEvents('jobChanged');
  assert.deepEqual([job.flightNumber, listPrivateFields(job)], ['LH 1310', []]);
});

test('sends another driver nothing over SignalR when an offered job is edited and cancelled', async () => {
  const offer = await createOffer(context);
  const client = await connectToHub(context, await registerDriver(context));

  getSuccessBody(await editFlightNumber(offer));
  getSuccessBody(await sendEvent(context, offer.poster, offer.job, { type: 'cancelled' }));

  assert.deepEqual(await client.readEvents('jobChanged'), []);
});
