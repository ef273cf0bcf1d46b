import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { test } from 'node:test';
import { createValhallaRoutingGateway } from '../../gateways/valhallaRoutingGateway.js';
import { planRoute } from '../planRoute.js';

const AIRPORT = { lat: 35.8494, lng: 14.4957 };
const PORTOMASO = { lat: 35.922085, lng: 14.493313 };
const ESTIMATE = { distanceKm: 10.5, durationMinutes: 13, routePolyline: null, isDistanceApproximate: true };
const TRIP = { summary: { length: 12.345, time: 890 }, legs: [{ shape: 'encoded-shape' }] };

/** Starts a loopback server for the duration of the test `t`. Resolves to its URL. */
async function startValhallaStub(t, handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

function planRouteWithValhalla(gatewayOptions) {
  const gateways = { routing: createValhallaRoutingGateway(gatewayOptions) };
  return planRoute({ gateways, logger: { warn() {} } }, AIRPORT, PORTOMASO);
}

test('returns the road distance, duration and geometry', async (t) => {
  const url = await startValhallaStub(t, (request, response) => response.end(JSON.stringify({ trip: TRIP })));

  const route = await planRouteWithValhalla({ url });

  assert.deepEqual(route, {
    distanceKm: 12.3,
    durationMinutes: 15,
    routePolyline: 'encoded-shape',
    isDistanceApproximate: false,
  });
});

test('limits how far Valhalla may move each point to a road', async (t) => {
  let requestBody;
  const url = await startValhallaStub(t, async (request, response) => {
    requestBody = await readJson(request);
    response.end(JSON.stringify({ trip: TRIP }));
  });

  await planRouteWithValhalla({ url });

  assert.deepEqual(requestBody.locations, [
    { lat: AIRPORT.lat, lon: AIRPORT.lng, search_cutoff: 2000 },
    { lat: PORTOMASO.lat, lon: PORTOMASO.lng, search_cutoff: 2000 },
  ]);
});

test('estimates without a routing gateway', async () => {
  assert.deepEqual(await planRoute({ gateways: {} }, AIRPORT, PORTOMASO), ESTIMATE);
});

test("estimates outside Valhalla's coverage", async (t) => {
  const url = await startValhallaStub(t, (request, response) => response.writeHead(400).end('{"error_code":171}'));

  assert.deepEqual(await planRouteWithValhalla({ url }), ESTIMATE);
});

test('estimates when the response has no trip', async (t) => {
  const url = await startValhallaStub(t, (request, response) => response.end('{}'));

  assert.deepEqual(await planRouteWithValhalla({ url }), ESTIMATE);
});

test('estimates when Valhalla does not respond before the timeout', async (t) => {
  const url = await startValhallaStub(t, () => {});

  assert.deepEqual(await planRouteWithValhalla({ url, timeoutMs: 20 }), ESTIMATE);
});

test('estimates when the connection is reset', async (t) => {
  const url = await startValhallaStub(t, (request) => request.socket.destroy());

  assert.deepEqual(await planRouteWithValhalla({ url }), ESTIMATE);
});
