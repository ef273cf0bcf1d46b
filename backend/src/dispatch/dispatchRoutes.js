import {
  driverLocationSchema,
  FeePaymentState,
  jobEventSchema,
  latitudeSchema,
  longitudeSchema,
  Role,
} from '@kerbline/domain';
import { z } from 'zod';
import {
  createNumericTextSchema,
  emptyResponseSchema,
  idParamsSchema,
  timestampSchema,
} from '../http/commonSchemas.js';
import { jobDetailResponseSchema } from '../jobs/jobResponses.js';
import { confirmFeePayment } from './confirmFeePayment.js';
import { createFeePayment } from './createFeePayment.js';
import { planNextStopRoute } from './planNextStopRoute.js';
import { recordEvent } from './recordEvent.js';
import { recordLocation } from './recordLocation.js';

const feePaymentResponseSchema = z.object({
  id: z.guid(),
  jobId: z.guid(),
  jobVersion: z.int(),
  driverId: z.guid(),
  amount: z.int(),
  currency: z.string(),
  state: z.enum(FeePaymentState),
  createdAt: timestampSchema,
  providerIntentId: z.string().nullable(),
  clientSecret: z.string().nullable(),
  publishableKey: z.string().optional(),
  customerId: z.string().optional(),
  customerSessionClientSecret: z.string().optional(),
});

const nextStopQuerySchema = z.object({
  lat: createNumericTextSchema(latitudeSchema),
  lng: createNumericTextSchema(longitudeSchema),
  stop: z.enum(['pickup', 'dropoff']),
});

const routeResponseSchema = z.object({
  distanceKm: z.number(),
  durationMinutes: z.int(),
  routePolyline: z.string().nullable(),
  isDistanceApproximate: z.boolean(),
});

export function registerDispatchRoutes(app, context) {
  app.post('/jobs/:id/fee-payments', {
    config: { role: Role.DRIVER },
    schema: {
      params: idParamsSchema,
      body: z.object({ version: z.int() }),
      response: { 200: feePaymentResponseSchema, 201: feePaymentResponseSchema },
    },
    handler: async ({ user, params, body }, reply) => {
      const take = { driverId: user.id, jobId: params.id, jobVersion: body.version };
      const { payment, isCreated } = await createFeePayment(context, take);
      return reply.code(isCreated ? 201 : 200).send(payment);
    },
  });

  app.post('/fee-payments/:id/confirm', {
    config: { role: Role.DRIVER },
    schema: { params: idParamsSchema, response: { 200: jobDetailResponseSchema } },
    handler: ({ user, params }) => confirmFeePayment(context, user, params.id),
  });

  app.post('/jobs/:id/events', {
    schema: { params: idParamsSchema, body: jobEventSchema, response: { 200: jobDetailResponseSchema } },
    handler: ({ user, params, body }) => recordEvent(context, user, params.id, body),
  });

  app.get('/jobs/:id/next-stop-route', {
    schema: { params: idParamsSchema, querystring: nextStopQuerySchema, response: { 200: routeResponseSchema } },
    handler: ({ user, params, query }) => planNextStopRoute(context, user, params.id, query),
  });

  app.put('/jobs/:id/location', {
    schema: { params: idParamsSchema, body: driverLocationSchema, response: { 204: emptyResponseSchema } },
    handler: async ({ user, params, body }, reply) => {
      await recordLocation(context, user, params.id, body);
      return reply.code(204).send();
    },
  });
}
