import { after, afterEach, before, beforeEach } from 'node:test';
import { createAdjustableClock } from '../../../../dev/fakes/adjustableClock.js';
import { buildApp } from '../../app.js';
import { createTestDatabase } from './testDatabase.js';

const START_TIME = '2027-01-12T08:00:00Z';

/** Returns an object whose `app`, `database`, `clock` and `gateways` are in their initial state in every test. */
export function createTestContext(configOverrides = {}) {
  const context = {
    /** Returns `{ status, body, headers }`. `user` is a value that registerDriver or registerAgency returned. */
    async sendRequest(method, url, { user, body, query } = {}) {
      const headers = user ? { authorization: `Bearer ${user.token}` } : {};
      const response = await context.app.inject({ method, url, query, headers, body });
      return { status: response.statusCode, body: response.body ? response.json() : null, headers: response.headers };
    },
  };
  let testDatabase;

  before(async () => {
    testDatabase = await createTestDatabase();
  });
  beforeEach(async () => {
    await testDatabase.deleteAllRows();
    context.app = await buildApp({
      config: { logLevel: 'error', ...configOverrides },
      database: testDatabase.database,
      clock: createAdjustableClock({ startTime: START_TIME, isRunning: false }),
      gateways: {},
    });
    Object.assign(context, context.app.context);
  });
  afterEach(() => context.app.close());
  after(() => testDatabase.drop());
  return context;
}
