import { getRouteProgress } from '../route/routeProgress';

// From (0, 0) 11.1 km north, and then 11.1 km east.
const ROAD_ROUTE = { routePolyline: '??_ibE??_ibE', durationMinutes: 20 };
const DESTINATION = { lat: 0.1, lng: 0.1 };

test('measures the remaining distance along the road', () => {
  const progress = getRouteProgress({ lat: 0.05, lng: 0.001 }, DESTINATION, [ROAD_ROUTE]);

  expect(progress).toMatchObject({ distanceKm: expect.closeTo(16.7, 1), isDistanceApproximate: false });
});

test("scales the route's duration to the remaining distance", () => {
  const progress = getRouteProgress({ lat: 0.1, lng: 0.05 }, DESTINATION, [ROAD_ROUTE]);

  expect(progress.durationMinutes).toBeCloseTo(5, 1);
});

test('draws only the road ahead', () => {
  const { line } = getRouteProgress({ lat: 0.1, lng: 0.05 }, DESTINATION, [ROAD_ROUTE]);

  expect(line.points).toEqual([{ lat: expect.closeTo(0.1, 5), lng: expect.closeTo(0.05, 5) }, DESTINATION]);
});

test.each([
  ['the driver has left the road', [ROAD_ROUTE]],
  ['there is no road route', [undefined, { routePolyline: null }]],
])('estimates along a dashed line when %s', (description, routes) => {
  const progress = getRouteProgress({ lat: 0, lng: 0.1 }, DESTINATION, routes);

  expect(progress).toMatchObject({ distanceKm: 14.5, isDistanceApproximate: true, line: { isDashed: true } });
});
