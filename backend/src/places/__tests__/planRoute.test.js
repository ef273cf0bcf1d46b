import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AIRPORT, PORTOMASO } from '../../__tests__/support/jobBuilders.js';
import { startHttpStub } from '../../__tests__/support/loopbackServers.js';
import { createValhallaRoutingGateway } from '../../gateways/valhallaRoutingGateway.js';
import { planRoute } from '../planRoute.js';

const ESTIMATE = { distanceKm: 10.5, durationMinutes: 13, routePolyline: null, isDistanceApproximate: true };
const ROUTE_RESPONSE = { body: { trip: { summary: { length: 12.345, time: 890 }, legs: [{ shape: 'polyline' }] } } };

function planRouteWithValhalla(gatewayOptions) {
  const gateways = { routing: createValhallaRoutingGateway(gatewayOptions) };
  return planRoute({ gateways, logger: { warn() {} } }, AIRPORT, PORTOMASO);
}

test('returns the road distance, duration and geometry', async (t) => {
  const { url } = await startHttpStub(t, () => ROUTE_RESPONSE);

  const route = await planRouteWithValhalla({ url });

  assert.deepEqual(route, {
    distanceKm: 12.3,
    durationMinutes: 15,
    routePolyline: 'polyline',
    isDistanceApproximate: false,
  });
});

test('limits how far Valhalla may move each point to a road', async (t) => {
  const { url, requests } = await startHttpStub(t, () => ROUTE_RESPONSE);

  await planRouteWithValhalla({ url });

  assert.deepEqual(JSON.parse(requests[0].text).locations, [
    { lat: AIRPORT.lat, lon: AIRPORT.lng, search_cutoff: 2000 },
    { lat: PORTOMASO.lat, lon: PORTOMASO.lng, search_cutoff: 2000 },
  ]);
});

test('estimates without a routing gateway', async () => {
  assert.deepEqual(await planRoute({ gateways: {} }, AIRPORT, PORTOMASO), ESTIMATE);
});

test("estimates outside Valhalla's coverage", async (t) => {
  const { url } = await startHttpStub(t, () => ({ status: 400, body: { error_code: 171 } }));

  assert.deepEqual(await planRouteWithValhalla({ url }), ESTIMATE);
});

test('estimates when the response has no trip', async (t) => {
  const { url } = await startHttpStub(t, () => ({ body: {} }));

  assert.deepEqual(await planRouteWithValhalla({ url }), ESTIMATE);
});

test('estimates when Valhalla does not respond before the timeout', async (t) => {
  const { url } = await startHttpStub(t, () => undefined);

  assert.deepEqual(await planRouteWithValhalla({ url, timeoutMs: 20 }), ESTIMATE);
});
