import { FeeOutcome, FeePaymentState, Role, timeZoneSchema } from '@kerbline/domain';
import { z } from 'zod';
import { createPageResponseSchema, pageQuerySchema, timestampSchema } from '../http/commonSchemas.js';
import { fetchAdjustmentsPage } from './earningsRepository.js';
import { getEarnings, TOTAL_FIELDS } from './getEarnings.js';

function createPeriodsSchema(entryShape) {
  const entriesSchema = z.array(z.object({ currency: z.string(), ...entryShape }));
  return z.object({ week: entriesSchema, month: entriesSchema, allTime: entriesSchema });
}

const totalsShape = Object.fromEntries(TOTAL_FIELDS.map((field) => [field, z.int()]));

const earningsResponseSchema = createPeriodsSchema(totalsShape).extend({
  series: createPeriodsSchema({ date: z.string(), amount: z.int() }),
  payouts: z.array(z.object({ currency: z.string(), awaitingAmount: z.int(), paidAmount: z.int() })),
});

const adjustmentsResponseSchema = createPageResponseSchema(
  z.object({
    id: z.guid(),
    jobId: z.guid(),
    amount: z.int(),
    currency: z.string(),
    outcome: z.enum([...Object.values(FeeOutcome), FeePaymentState.REFUND_PENDING]),
    createdAt: timestampSchema,
    pickupAt: timestampSchema,
    tz: z.string(),
    pickupArea: z.string(),
    dropoffArea: z.string(),
  }),
);

export function registerEarningsRoutes(app, context) {
  app.get('/me/earnings', {
    config: { role: Role.DRIVER },
    schema: { querystring: z.object({ tz: timeZoneSchema.default('UTC') }), response: { 200: earningsResponseSchema } },
    handler: ({ user, query }) => getEarnings(context, user.id, query.tz),
  });

  app.get('/me/fee-adjustments', {
    config: { role: Role.DRIVER },
    schema: { querystring: pageQuerySchema, response: { 200: adjustmentsResponseSchema } },
    handler: ({ user, query }) => fetchAdjustmentsPage(context.database, user.id, query),
  });
}
