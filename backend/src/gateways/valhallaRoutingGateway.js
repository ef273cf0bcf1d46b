import { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 2000;
const SECONDS_PER_MINUTE = 60;

// Without a cutoff, Valhalla snaps a point at sea or outside its tiles to a road up to 35 km away.
const SEARCH_CUTOFF_METERS = 2000;

const routeResponseSchema = z.object({
  trip: z.object({
    summary: z.object({ length: z.number().nonnegative(), time: z.number().nonnegative() }),
    legs: z.tuple([z.object({ shape: z.string().min(1) })]),
  }),
});

function toLocation({ lat, lng }) {
  return { lat, lon: lng, search_cutoff: SEARCH_CUTOFF_METERS };
}

/** RoutingGateway for the Valhalla server at `url`. */
export function createValhallaRoutingGateway({ url, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const routeUrl = `${url.replace(/\/$/, '')}/route`;

  return {
    /** Resolves to `{ distanceKm, durationMinutes, routePolyline }`. The polyline has precision 6. */
    async findRoute(origin, destination) {
      const response = await fetch(routeUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({
          locations: [origin, destination].map(toLocation),
          costing: 'auto',
          units: 'kilometers',
          directions_type: 'none',
        }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) {
        throw new Error(`Valhalla responded with status ${response.status}: ${await response.text()}`);
      }
      const { summary, legs } = routeResponseSchema.parse(await response.json()).trip;
      return {
        distanceKm: Math.round(summary.length * 10) / 10,
        durationMinutes: Math.max(1, Math.round(summary.time / SECONDS_PER_MINUTE)),
        routePolyline: legs[0].shape,
      };
    },
  };
}
