// Development entry point of the backend: the production app with fake gateways and an adjustable clock.
// Usage: node dev/server.js [--no-seed]
import os from 'node:os';
import path from 'node:path';
import cors from '@fastify/cors';
import { buildApp } from '@kerbline/backend/src/app.js';
import { connectDatabase } from '@kerbline/backend/src/database/connection.js';
import { migrateDatabase } from '@kerbline/backend/src/database/migrateDatabase.js';
import { createFileStorage } from '@kerbline/backend/src/gateways/fileStorage.js';
import { createValhallaRoutingGateway } from '@kerbline/backend/src/gateways/valhallaRoutingGateway.js';
import { startServer } from '@kerbline/backend/src/startServer.js';
import { createDatabaseOrExit, getDatabaseUrl } from './databaseServer.js';
import { createAdjustableClock } from './fakes/adjustableClock.js';
import { createFakeGateways } from './fakes/gateways/index.js';
import { registerDevRoutes } from './routes/devRoutes.js';
import { seedDemoData } from './seed/seedDemoData.js';

const DEFAULT_PORT = 3000;

const PREVIEW_CORS_OPTIONS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['date'],
  credentials: true,
};

const valhallaUrl = process.env.VALHALLA_URL;
const databaseUrl = getDatabaseUrl();
await createDatabaseOrExit(databaseUrl);
const database = connectDatabase(databaseUrl);
await migrateDatabase(database);

const config = {
  host: process.env.HOST || '127.0.0.1',
  port: Number(process.env.PORT || DEFAULT_PORT),
  logLevel: 'warn',
  ibanEncryptionKey: Buffer.alloc(32),
  placesFile: process.env.PLACES_FILE || path.join(import.meta.dirname, 'seed/maltaPlaces.geojson'),
};
const app = await buildApp({
  config,
  database,
  clock: createAdjustableClock({ startTime: process.env.CLOCK_START_TIME || Date.now() }),
  gateways: {
    ...createFakeGateways(),
    evidenceStorage: createFileStorage(path.join(os.tmpdir(), 'kerbline-evidence', new URL(databaseUrl).pathname)),
    routing: valhallaUrl ? createValhallaRoutingGateway({ url: valhallaUrl }) : undefined,
  },
  registerPlugins: (server) => server.register(cors, PREVIEW_CORS_OPTIONS),
});
registerDevRoutes(app, app.context);
if (!process.argv.includes('--no-seed')) {
  await seedDemoData(app.context);
}
const port = await startServer(app);

// With PORT=0 the port is known only now.
config.publicUrl = process.env.PUBLIC_URL || `http://127.0.0.1:${port}`;
console.log(`Backend: http://127.0.0.1:${port}`);
process.send?.({ port });
