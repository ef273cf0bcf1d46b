// Development entry point of the backend: the production app with fake gateways and an adjustable clock.
import cors from '@fastify/cors';
import { buildApp } from '@kerbline/backend/src/app.js';
import { connectDatabase } from '@kerbline/backend/src/database/connection.js';
import { migrateDatabase } from '@kerbline/backend/src/database/migrateDatabase.js';
import { createDatabaseOrExit, getDatabaseUrl } from './databaseServer.js';
import { createAdjustableClock } from './fakes/adjustableClock.js';

const DEFAULT_PORT = 3000;

const PREVIEW_CORS_OPTIONS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['date'],
};

await createDatabaseOrExit(getDatabaseUrl());
const database = connectDatabase(getDatabaseUrl());
await migrateDatabase(database);

const app = await buildApp({
  config: { logLevel: 'warn' },
  database,
  clock: createAdjustableClock(),
  gateways: {},
  registerPlugins: (server) => server.register(cors, PREVIEW_CORS_OPTIONS),
});
await app.listen({ host: process.env.HOST ?? '127.0.0.1', port: Number(process.env.PORT ?? DEFAULT_PORT) });

const { port } = app.server.address();
console.log(`Backend: http://127.0.0.1:${port}`);
process.send?.({ port });

async function stopServer() {
  await app.close();
  await database.destroy();
  process.exit(0);
}

process.once('SIGINT', stopServer);
process.once('SIGTERM', stopServer);
