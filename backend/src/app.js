import { registerAccountRoutes } from './accounts/accountRoutes.js';
import { authenticateToken } from './accounts/sessions.js';
import { registerAuthentication } from './http/authentication.js';
import { createHttpServer } from './http/createHttpServer.js';
import { registerHealthRoutes } from './http/healthRoutes.js';
import { registerPlaceRoutes } from './places/placeRoutes.js';

/**
 * Returns the Fastify instance. Every use case receives `app.context` as its first argument.
 * The optional `registerPlugins(app)` lets an entry point add hooks that run before authentication.
 */
export async function buildApp({ config, database, clock, gateways, registerPlugins }) {
  const app = await createHttpServer({ config, clock });
  const context = { config, database, clock, gateways, logger: app.log };
  app.decorate('context', context);

  await registerPlugins?.(app);
  registerAuthentication(app, (token) => authenticateToken(context, token));
  registerHealthRoutes(app, context);
  registerAccountRoutes(app, context);
  await registerPlaceRoutes(app, context);
  return app;
}
