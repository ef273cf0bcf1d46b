// Entry point of `npm run payouts`. docs/payouts.md describes the procedure.
import { readVariables } from './config.js';
import { connectDatabase } from './database/connection.js';
import { runPayoutsCommand } from './payouts/runPayoutsCommand.js';
import { systemClock } from './systemClock.js';

let database;
try {
  const values = readVariables(process.env, ['DATABASE_URL', 'IBAN_ENCRYPTION_KEY']);
  database = connectDatabase(values.DATABASE_URL);
  const context = { config: { ibanEncryptionKey: values.IBAN_ENCRYPTION_KEY }, database, clock: systemClock };
  const output = await runPayoutsCommand(context, process.argv.slice(2));
  console.log(output.trimEnd());
} catch (error) {
  console.error(error.message || error.code);
  process.exitCode = 1;
} finally {
  await database?.destroy();
}
