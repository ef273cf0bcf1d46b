// Runs a development script on a database of its own, and drops that database when the parent process disconnects.
// Usage, with an IPC channel: runWithTestDatabase.js SCRIPT [ARGUMENT...]
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { generateTestDatabaseUrl } from '@kerbline/backend/src/__tests__/support/testDatabase.js';
import { dropDatabase } from '@kerbline/dev/databaseServer.js';

const [scriptPath, ...scriptArguments] = process.argv.slice(2);
const databaseUrl = generateTestDatabaseUrl();
const script = fork(scriptPath, scriptArguments, { env: { ...process.env, DATABASE_URL: databaseUrl, PORT: '0' } });

script.on('message', (message) => process.send(message));
for (const eventName of ['disconnect', 'SIGINT', 'SIGTERM']) {
  process.on(eventName, () => script.kill());
}

const [exitCode] = await once(script, 'exit');
await dropDatabase(databaseUrl);
process.exit(exitCode ?? 0);
