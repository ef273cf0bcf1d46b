// Production entry point. docs/deployment.md describes its environment.
import { buildApp } from './app.js';
import { readConfig } from './config.js';
import { connectDatabase, connectDatabaseWithTimeout } from './database/connection.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { createFileStorage } from './gateways/fileStorage.js';
import { createSmtpMailGateway } from './gateways/smtpMailGateway.js';
import { createStripeFeeGateway } from './gateways/stripeFeeGateway.js';
import { createValhallaRoutingGateway } from './gateways/valhallaRoutingGateway.js';
import { createWhatsappMessageGateway } from './gateways/whatsappMessageGateway.js';
import { startServer } from './startServer.js';
import { systemClock } from './systemClock.js';

// There is no `push` gateway, because remote push has no vendor yet.
function createGateways({ stripe, smtp, evidenceDirectory, whatsapp, valhallaUrl }) {
  return {
    fee: createStripeFeeGateway(stripe),
    mail: createSmtpMailGateway(smtp),
    evidenceStorage: createFileStorage(evidenceDirectory),
    message: whatsapp && createWhatsappMessageGateway(whatsapp),
    routing: valhallaUrl && createValhallaRoutingGateway({ url: valhallaUrl }),
  };
}

try {
  const config = readConfig(process.env);
  const migrationDatabase = connectDatabase(config.databaseUrl);
  await migrateDatabase(migrationDatabase);
  await migrationDatabase.destroy();
  const database = connectDatabaseWithTimeout(config.databaseUrl, config.databaseTimeoutMs);
  await startServer(await buildApp({ config, database, clock: systemClock, gateways: createGateways(config) }));
} catch (error) {
  console.error(`Kerbline cannot start. ${error.message}`);
  process.exit(1);
}
