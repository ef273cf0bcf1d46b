// Runs before the tests, so that an unusable DATABASE_URL gives one message instead of a failure per test.
import { generateTestDatabaseUrl } from '@kerbline/backend/src/__tests__/support/testDatabase.js';
import { createDatabaseOrExit, dropDatabase } from './databaseServer.js';

const databaseUrl = generateTestDatabaseUrl();
await createDatabaseOrExit(databaseUrl);
await dropDatabase(databaseUrl);
