import {
  JobStatus,
  latitudeSchema,
  localDateSchema,
  longitudeSchema,
  MAX_ADDRESS_LENGTH,
  PostedTab,
  Role,
} from '@kerbline/domain';
import { z } from 'zod';
import { createNumericTextSchema, idParamsSchema, pageQuerySchema } from '../http/commonSchemas.js';
import { driverJobsResponseSchema, poolResponseSchema, postedJobsResponseSchema } from './jobResponses.js';
import { listDriverJobs, listPool, listPostedJobs } from './listJobs.js';
import { listReturnJobs } from './listReturnJobs.js';

const poolQuerySchema = pageQuerySchema
  .extend({
    date: localDateSchema.optional(),
    lat: createNumericTextSchema(latitudeSchema).optional(),
    lng: createNumericTextSchema(longitudeSchema).optional(),
    maxDistanceKm: createNumericTextSchema(z.number().positive()).optional(),
  })
  .refine(({ maxDistanceKm, lat }) => !maxDistanceKm || lat !== undefined, { path: ['lat'], error: 'required' })
  .refine(({ maxDistanceKm, lng }) => !maxDistanceKm || lng !== undefined, { path: ['lng'], error: 'required' });

const driverJobsQuerySchema = pageQuerySchema.extend({
  from: localDateSchema.optional(),
  to: localDateSchema.optional(),
  status: z
    .string()
    .transform((text) => text.split(',').map((status) => status.trim()))
    .refine((statuses) => statuses.every((status) => Object.values(JobStatus).includes(status)))
    .optional(),
  order: z.enum(['asc', 'desc']).default('asc'),
});

const postedJobsQuerySchema = pageQuerySchema.extend({
  tab: z.enum(PostedTab).default(PostedTab.OPEN),
  search: z.string().max(MAX_ADDRESS_LENGTH).optional(),
});

export function registerJobListRoutes(app, context) {
  app.get('/pool', {
    config: { role: Role.DRIVER },
    schema: { querystring: poolQuerySchema, response: { 200: poolResponseSchema } },
    handler: ({ user, query }) => listPool(context, user.id, query),
  });

  app.get('/me/jobs', {
    config: { role: Role.DRIVER },
    schema: { querystring: driverJobsQuerySchema, response: { 200: driverJobsResponseSchema } },
    handler: ({ user, query }) => listDriverJobs(context, user.id, query),
  });

  app.get('/me/posted-jobs', {
    schema: { querystring: postedJobsQuerySchema, response: { 200: postedJobsResponseSchema } },
    handler: ({ user, query }) => listPostedJobs(context, user.id, query),
  });

  app.get('/jobs/:id/return-jobs', {
    schema: { params: idParamsSchema, response: { 200: poolResponseSchema } },
    handler: ({ user, params }) => listReturnJobs(context, user, params.id),
  });
}
