import { registerAccountRoutes } from './accounts/accountRoutes.js';
import { registerPasswordResetRoutes } from './accounts/passwordReset/passwordResetRoutes.js';
import { authenticateToken } from './accounts/sessions.js';
import { createBackgroundTasks } from './backgroundTasks.js';
import { connectRedis } from './database/redisConnection.js';
import { registerDeletionRoutes } from './deletion/deletionRoutes.js';
import { registerDispatchRoutes } from './dispatch/dispatchRoutes.js';
import { registerWebhookRoutes } from './dispatch/webhookRoutes.js';
import { registerEarningsRoutes } from './earnings/earningsRoutes.js';
import { registerEvidenceRoutes } from './evidence/evidenceRoutes.js';
import { registerFleetRoutes } from './fleets/fleetRoutes.js';
import { registerAuthentication, registerAuthorization } from './http/authentication.js';
import { createHttpServer } from './http/createHttpServer.js';
import { registerHealthRoutes } from './http/healthRoutes.js';
import { registerOpenApi } from './http/openApi.js';
import { registerRateLimits } from './http/rateLimits.js';
import { registerJobListRoutes } from './jobs/jobListRoutes.js';
import { registerJobRoutes } from './jobs/jobRoutes.js';
import { registerOfferRoutes } from './jobs/offerRoutes.js';
import { registerNotificationRoutes } from './notifications/notificationRoutes.js';
import { registerPayoutAccountRoutes } from './payouts/payoutAccountRoutes.js';
import { registerPlaceRoutes } from './places/placeRoutes.js';
import { createInProcessEventBus } from './realtime/eventBus.js';
import { registerHubRoutes } from './realtime/hubRoutes.js';
import { createRedisEventBus } from './realtime/redisEventBus.js';

const ROUTE_REGISTRARS = [
  registerOpenApi,
  registerHealthRoutes,
  registerHubRoutes,
  registerAccountRoutes,
  registerPasswordResetRoutes,
  registerFleetRoutes,
  registerNotificationRoutes,
  registerPlaceRoutes,
  registerJobRoutes,
  registerJobListRoutes,
  registerOfferRoutes,
  registerEvidenceRoutes,
  registerEarningsRoutes,
  registerPayoutAccountRoutes,
  registerDispatchRoutes,
  registerWebhookRoutes,
  registerDeletionRoutes,
];

/**
 * Returns the Fastify instance. Every use case receives `app.context` as its first argument.
 * `gateways` has `fee`, `mail` and `evidenceStorage`, and optionally `push`, `message` and `routing`.
 * The optional `registerPlugins(app)` lets an entry point add hooks that run before authentication.
 */
export async function buildApp({ config, database, clock, gateways, registerPlugins }) {
  const app = await createHttpServer({ config, clock });
  const logger = app.log;
  const backgroundTasks = createBackgroundTasks(logger);
  const redis = config.redis && (await connectRedis(config.redis.url, logger));
  const eventBus = redis ? await createRedisEventBus(redis, config.redis, logger) : createInProcessEventBus();
  const context = { config, database, clock, gateways, logger, backgroundTasks, eventBus };
  app.decorate('context', context);
  app.addHook('onClose', async () => {
    await backgroundTasks.waitUntilIdle();
    eventBus.close();
    redis?.disconnect();
  });

  await registerPlugins?.(app);
  registerAuthentication(app, (token) => authenticateToken(context, token));
  await registerRateLimits(app, config, redis);
  registerAuthorization(app);
  for (const registerRoutes of ROUTE_REGISTRARS) {
    await registerRoutes(app, context);
  }
  return app;
}
