import { NotFoundError } from '@kerbline/backend/src/http/errors.js';
import { runMonitorToCompletion } from '@kerbline/backend/src/monitor/runMonitor.js';
import { instantSchema } from '@kerbline/domain';
import { z } from 'zod';
import { isFakeIntentId } from '../fakes/gateways/fakeFeeGateway.js';

const config = { isPublic: true, isRateLimitExempt: true };

/** Exposes the adjustable clock and the fake gateways of `context`, without authentication. */
export function registerDevRoutes(app, context) {
  const { clock, gateways, backgroundTasks } = context;

  app.put('/dev/clock', {
    config,
    schema: { body: z.object({ now: instantSchema }) },
    handler: async ({ body }, reply) => {
      clock.setTime(body.now);
      await runMonitorToCompletion(context);
      return reply.code(204).send();
    },
  });

  app.post('/dev/fee-intents/:id/card', {
    config,
    schema: { body: z.object({ cardNumber: z.string().overwrite((text) => text.replace(/[\s-]/g, '')) }) },
    handler: async ({ params, body }) => {
      if (!isFakeIntentId(params.id)) {
        throw new NotFoundError('Intent', params.id);
      }
      return { status: gateways.fee.submitCard(params.id, body.cardNumber) };
    },
  });

  app.get('/dev/gateway-log', { config }, async () => {
    await backgroundTasks.waitUntilIdle();
    return {
      mail: gateways.mail.sentMessages.map(({ to, subject, text }) => ({ to, subject, text })),
      push: gateways.push.sentMessages,
      whatsapp: gateways.message.sentMessages.map(({ phone, kind, jobId }) => ({ phone, kind, jobId })),
      charges: gateways.fee.charges,
      refunds: gateways.fee.refunds,
    };
  });
}
