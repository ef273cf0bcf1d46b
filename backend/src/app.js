import { registerAccountRoutes } from './accounts/accountRoutes.js';
import { authenticateToken } from './accounts/sessions.js';
import { createBackgroundTasks } from './backgroundTasks.js';
import { registerDispatchRoutes } from './dispatch/dispatchRoutes.js';
import { registerEarningsRoutes } from './earnings/earningsRoutes.js';
import { registerEvidenceRoutes } from './evidence/evidenceRoutes.js';
import { registerFleetRoutes } from './fleets/fleetRoutes.js';
import { registerAuthentication, registerAuthorization } from './http/authentication.js';
import { createHttpServer } from './http/createHttpServer.js';
import { registerHealthRoutes } from './http/healthRoutes.js';
import { registerJobListRoutes } from './jobs/jobListRoutes.js';
import { registerJobRoutes } from './jobs/jobRoutes.js';
import { registerNotificationRoutes } from './notifications/notificationRoutes.js';
import { registerPayoutAccountRoutes } from './payouts/payoutAccountRoutes.js';
import { registerPlaceRoutes } from './places/placeRoutes.js';
import { createInProcessEventBus } from './realtime/eventBus.js';
import { registerHubRoutes } from './realtime/hubRoutes.js';

const ROUTE_REGISTRARS = [
  registerHubRoutes,
  registerHealthRoutes,
  registerAccountRoutes,
  registerFleetRoutes,
  registerNotificationRoutes,
  registerPlaceRoutes,
  registerJobRoutes,
  registerJobListRoutes,
  registerEvidenceRoutes,
  registerEarningsRoutes,
  registerPayoutAccountRoutes,
  registerDispatchRoutes,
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
  const eventBus = createInProcessEventBus();
  const context = { config, database, clock, gateways, logger, backgroundTasks, eventBus };
  app.decorate('context', context);
  app.addHook('onClose', async () => {
    await backgroundTasks.waitUntilIdle();
    eventBus.close();
  });

  await registerPlugins?.(app);
  registerAuthentication(app, (token) => authenticateToken(context, token));
  registerAuthorization(app);
  for (const registerRoutes of ROUTE_REGISTRARS) {
    await registerRoutes(app, context);
  }
  return app;
}
