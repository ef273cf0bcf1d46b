import { Actor, FeeOutcome, idSchema, NotificationChannel, NotificationKind, ReasonCode } from '@kerbline/domain';
import { z } from 'zod';
import {
  createPageResponseSchema,
  emptyResponseSchema,
  pageQuerySchema,
  timestampSchema,
} from '../http/commonSchemas.js';
import { fetchInboxPage, markNotificationsRead } from './notificationRepository.js';

const notificationResponseSchema = z.object({
  id: z.guid(),
  userId: z.guid(),
  jobId: z.guid(),
  kind: z.enum(NotificationKind),
  channel: z.enum(NotificationChannel),
  sentAt: timestampSchema,
  readAt: timestampSchema.nullable(),
  details: z.object({
    audience: z.enum([Actor.DRIVER, Actor.POSTER]),
    pickupAt: timestampSchema,
    tz: z.string(),
    pickupArea: z.string(),
    dropoffArea: z.string(),
    fee: z.int(),
    currency: z.string(),
    cause: z.string().optional(),
    changedFields: z.array(z.string()).optional(),
    feeOutcome: z.enum(FeeOutcome).optional(),
    reasonCode: z.enum(ReasonCode).optional(),
    hasOverlap: z.boolean().optional(),
    isUrgent: z.boolean().optional(),
    thresholdMinutes: z.int().optional(),
  }),
});

const inboxResponseSchema = createPageResponseSchema(notificationResponseSchema).extend({ unreadCount: z.int() });
const readRequestSchema = z.object({ ids: z.array(idSchema).optional() });

export function registerNotificationRoutes(app, { database, clock }) {
  app.get('/notifications', {
    schema: { querystring: pageQuerySchema, response: { 200: inboxResponseSchema } },
    handler: ({ user, query }) => fetchInboxPage(database, user.id, query),
  });

  app.post('/notifications/read', {
    schema: { body: readRequestSchema, response: { 204: emptyResponseSchema } },
    handler: async ({ user, body }, reply) => {
      await markNotificationsRead(database, { userId: user.id, ids: body.ids, readAt: clock.now() });
      return reply.code(204).send();
    },
  });
}
