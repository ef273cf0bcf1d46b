// The production app and adapters, with a clock that PUT /dev/clock sets, because the real monitor waits a minute.
import { createAdjustableClock } from '../../../../../dev/fakes/adjustableClock.js';
import { createFakeGateways } from '../../../../../dev/fakes/gateways/index.js';
import { registerDevRoutes } from '../../../../../dev/routes/devRoutes.js';
import { buildApp } from '../../../app.js';
import { readConfig } from '../../../config.js';
import { connectDatabaseWithTimeout } from '../../../database/connection.js';
import { createFileStorage } from '../../../gateways/fileStorage.js';
import { createStripeFeeGateway } from '../../../gateways/stripeFeeGateway.js';

const config = readConfig(process.env);
const app = await buildApp({
  config,
  database: connectDatabaseWithTimeout(config.databaseUrl, config.databaseTimeoutMs),
  clock: createAdjustableClock({ isRunning: false }),
  gateways: {
    ...createFakeGateways(),
    fee: createStripeFeeGateway(config.stripe),
    evidenceStorage: createFileStorage(config.evidenceDirectory),
  },
});
registerDevRoutes(app, app.context);
console.log(await app.listen({ host: config.host, port: config.port }));
