import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildVehicle } from './support/accountBuilders.js';
import { fetchFleet, joinFleet } from './support/fleetBuilders.js';
import { AIRPORT } from './support/jobBuilders.js';
import { postJob, sendEvent, uploadPhoto } from './support/jobRequests.js';
import { IBAN } from './support/payoutBuilders.js';
import { createReassignedJob } from './support/reassignedJob.js';
import { createTestContext, START_TIME, startInstance } from './support/testContext.js';

const context = createTestContext();

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'GET /reset-password',
  'POST /auth/forgot',
  'POST /auth/login',
  'POST /auth/register',
  'POST /auth/reset',
  'POST /reset-password',
];

// `statuses` is in the order: other driver, former driver, assigned driver, poster, other agency.
const expectForEveryone = (status) => [status, status, status, status, status];
const expectForDrivers = (status) => [status, status, status, 403, 403];
const expectForAgencies = (status) => [403, 403, 403, status, status];

// `:id` is the id of the job, unless `resource` names another part of the fixture. `send` replaces the plain request.
const ACCESS_CASES = [
  { route: 'POST /auth/logout', statuses: expectForEveryone(204) },
  { route: 'GET /me', statuses: expectForEveryone(200) },
  { route: 'PATCH /me', statuses: expectForEveryone(200), body: { language: 'tr' } },
  { route: 'DELETE /me', statuses: expectForEveryone(202) },
  { route: 'GET /me/deletion-status', statuses: expectForEveryone(200) },
  { route: 'PUT /me/vehicle', statuses: expectForDrivers(200), body: buildVehicle() },
  { route: 'GET /me/payout-account', statuses: expectForDrivers(404) },
  { route: 'PUT /me/payout-account', statuses: expectForDrivers(200), body: { holderName: 'Luke Borg', iban: IBAN } },
  { route: 'GET /me/earnings', statuses: expectForDrivers(200) },
  { route: 'GET /me/fee-adjustments', statuses: expectForDrivers(200) },
  { route: 'GET /me/jobs', statuses: expectForDrivers(200) },
  { route: 'GET /me/posted-jobs', statuses: expectForEveryone(200) },
  { route: 'GET /me/fleet', statuses: expectForAgencies(200) },
  { route: 'POST /me/fleet/invite-code', statuses: expectForAgencies(200) },
  { route: 'DELETE /me/fleet/drivers/:id', statuses: expectForAgencies(204) },
  {
    route: 'POST /me/fleet-memberships',
    statuses: expectForDrivers(201),
    send: async (user, { viewers }) => joinFleet(context, user, (await fetchFleet(context, viewers.poster)).inviteCode),
  },
  { route: 'DELETE /me/fleet-memberships/:id', statuses: expectForDrivers(204) },
  { route: 'GET /notifications', statuses: expectForEveryone(200) },
  { route: 'POST /notifications/read', statuses: expectForEveryone(204) },
  { route: 'GET /places', statuses: expectForEveryone(200) },
  { route: 'GET /places/nearest', statuses: expectForEveryone(200), query: AIRPORT },
  { route: 'POST /hubs/jobs/negotiate', statuses: expectForEveryone(200) },
  { route: 'GET /hubs/jobs', variant: 'without an upgrade', statuses: expectForEveryone(404) },
  { route: 'GET /pool', statuses: expectForDrivers(200) },
  { route: 'POST /jobs', statuses: expectForEveryone(201), send: (user) => postJob(context, user) },
  { route: 'GET /jobs/:id', statuses: [404, 200, 200, 200, 404] },
  { route: 'PATCH /jobs/:id', statuses: [404, 403, 403, 409, 404], body: { version: 1, luggage: 1 } },
  { route: 'DELETE /jobs/:id/offer', statuses: [404, 403, 403, 204, 404] },
  { route: 'GET /jobs/:id/return-jobs', statuses: [404, 403, 200, 403, 404] },
  {
    route: 'GET /jobs/:id/next-stop-route',
    statuses: [404, 403, 200, 403, 404],
    query: { ...AIRPORT, stop: 'dropoff' },
  },
  { route: 'PUT /jobs/:id/location', statuses: [404, 409, 204, 403, 404], body: { ...AIRPORT, at: START_TIME } },
  { route: 'POST /jobs/:id/fee-payments', statuses: expectForDrivers(409), body: { version: 1 } },
  { route: 'POST /fee-payments/:id/confirm', statuses: [404, 404, 200, 403, 403], resource: 'payment' },
  {
    route: 'POST /jobs/:id/events',
    variant: "with a driver's event",
    statuses: [404, 409, 200, 403, 404],
    send: (user, { job, evidence }) =>
      sendEvent(context, user, job, { type: 'dropped_off', ...(user?.role === 'driver' && { id: evidence.eventId }) }),
  },
  {
    route: 'POST /jobs/:id/events',
    variant: "with a poster's event",
    statuses: [404, 403, 403, 409, 404],
    send: (user, { job }) => sendEvent(context, user, job, { type: 'cancelled' }),
  },
  {
    route: 'POST /jobs/:id/evidence',
    statuses: [404, 409, 201, 403, 404],
    send: (user, { job }) => uploadPhoto(context, user, job),
  },
  { route: 'GET /evidence/:id/photo', statuses: [404, 404, 200, 200, 404], resource: 'evidence' },
  {
    route: 'GET /evidence/:id/photo',
    variant: "of the former driver's photo",
    statuses: [404, 200, 404, 200, 404],
    resource: 'formerEvidence',
  },
];

function sendCaseRequest({ route, resource = 'job', query, body, send }, user, fixture) {
  const [method, path] = route.split(' ');
  return send
    ? send(user, fixture)
    : context.sendRequest(method, path.replace(':id', fixture[resource].id), { user, query, body });
}

async function listRegisteredRoutes() {
  const routes = [];
  const registerPlugins = (server) => server.addHook('onRoute', (route) => routes.push(route));
  const { app } = await startInstance({ ...context, registerPlugins });
  await app.close();
  return routes
    .filter(({ method }) => method !== 'HEAD')
    .map(({ method, url, config }) => ({ name: `${method} ${url}`, ...config }));
}

test('has no public route besides the listed ones', async () => {
  const publicRoutes = (await listRegisteredRoutes()).filter(({ isPublic }) => isPublic);

  assert.deepEqual(publicRoutes.map(({ name }) => name).sort(), PUBLIC_ROUTES);
});

test('has an access case for every other route', async () => {
  const protectedRoutes = (await listRegisteredRoutes()).filter(({ isPublic }) => !isPublic);

  assert.deepEqual(new Set(ACCESS_CASES.map(({ route }) => route)), new Set(protectedRoutes.map(({ name }) => name)));
});

for (const accessCase of ACCESS_CASES) {
  test(`${accessCase.route} ${accessCase.variant ?? ''}`.trim(), async () => {
    const fixture = await createReassignedJob(context);
    const signedOutUser = undefined;
    const statuses = [];

    for (const user of [signedOutUser, ...Object.values(fixture.viewers)]) {
      statuses.push((await sendCaseRequest(accessCase, user, fixture)).status);
    }

    assert.deepEqual(statuses, [401, ...accessCase.statuses]);
  });
}
