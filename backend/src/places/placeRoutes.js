import { latitudeSchema, longitudeSchema, MAX_ADDRESS_LENGTH } from '@kerbline/domain';
import { z } from 'zod';
import { createNumericTextSchema, pageQuerySchema } from '../http/commonSchemas.js';
import { findNearestPlace } from './findNearestPlace.js';
import { loadLocalPlaces } from './localPlaces.js';
import { placeListResponseSchema, placeResponseSchema } from './placeResponses.js';
import { listRecentPlaces } from './recentPlaceRepository.js';
import { searchPlaces } from './searchPlaces.js';

const DEFAULT_RESULT_COUNT = 10;

const pointQuerySchema = z.object({
  lat: createNumericTextSchema(latitudeSchema),
  lng: createNumericTextSchema(longitudeSchema),
});

const searchQuerySchema = pointQuerySchema
  .partial()
  .extend({
    query: z.string().trim().max(MAX_ADDRESS_LENGTH, 'address_too_long').default(''),
    limit: pageQuerySchema.shape.limit.unwrap().default(DEFAULT_RESULT_COUNT),
  })
  .refine(({ lat, lng }) => lat === undefined || lng !== undefined, { path: ['lng'], error: 'required' })
  .refine(({ lat, lng }) => lng === undefined || lat !== undefined, { path: ['lat'], error: 'required' });

export async function registerPlaceRoutes(app, { config, database }) {
  const localPlaces = await loadLocalPlaces(config.placesFile);

  app.get('/places', {
    schema: { querystring: searchQuerySchema, response: { 200: placeListResponseSchema } },
    handler: async (request) => {
      const { query, lat, lng, limit } = request.query;
      const origin = lat === undefined ? null : { lat, lng };
      const recentPlaces = await listRecentPlaces(database, request.user.id);
      return { items: searchPlaces({ localPlaces, recentPlaces }, { query, origin, limit }), nextCursor: null };
    },
  });

  app.get('/places/nearest', {
    schema: { querystring: pointQuerySchema, response: { 200: placeResponseSchema } },
    handler: async (request) => findNearestPlace(localPlaces, request.query),
  });
}
