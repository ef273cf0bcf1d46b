import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after, afterEach, before, beforeEach } from 'node:test';
import { createAdjustableClock } from '../../../../dev/fakes/adjustableClock.js';
import { createFakeGateways } from '../../../../dev/fakes/gateways/index.js';
import { buildApp } from '../../app.js';
import { createFileStorage } from '../../gateways/fileStorage.js';
import { runMonitorToCompletion } from '../../monitor/runMonitor.js';
import { createTestDatabase } from './testDatabase.js';

// A Tuesday, 09:00 in Malta.
export const START_TIME = '2027-01-12T08:00:00.000Z';

const BASE_CONFIG = { logLevel: 'error', publicUrl: 'https://api.example.com', ibanEncryptionKey: randomBytes(32) };

export function createTemporaryDirectory() {
  return mkdtemp(path.join(os.tmpdir(), 'kerbline-test-'));
}

/** Builds an app with fake gateways. Returns its context, extended with `app` and the methods below. */
export async function startInstance({ config, database, clock, directory, gatewayOverrides, registerPlugins }) {
  const gateways = { ...createFakeGateways(), evidenceStorage: createFileStorage(directory), ...gatewayOverrides };
  const app = await buildApp({ config: { ...BASE_CONFIG, ...config }, database, clock, gateways, registerPlugins });

  return {
    ...app.context,
    app,
    directory,

    /**
     * Returns `{ status, body, bytes, headers }` once the request's background tasks have finished.
     * `user` is a value that registerDriver or registerAgency returned.
     */
    async sendRequest(method, url, { user, headers, ...options } = {}) {
      const authorization = user && { authorization: `Bearer ${user.token}` };
      const response = await app.inject({ method, url, headers: { ...headers, ...authorization }, ...options });
      await app.context.backgroundTasks.waitUntilIdle();
      const isJson = response.headers['content-type']?.startsWith('application/json');
      const body = isJson ? response.json() : response.body;
      return { status: response.statusCode, body, bytes: response.rawPayload, headers: response.headers };
    },

    async runMonitorAt(instant) {
      clock.setTime(instant);
      await runMonitorToCompletion(app.context);
    },
  };
}

/** Returns an object that holds a new result of startInstance, on an empty database, in every test. */
export function createTestContext(config = {}) {
  const context = {};
  let testDatabase;
  let errorLog;

  before(async () => {
    testDatabase = await createTestDatabase();
  });
  beforeEach(async (t) => {
    const { database, databaseUrl, deleteAllRows } = testDatabase;
    await deleteAllRows();
    const clock = createAdjustableClock({ startTime: START_TIME, isRunning: false });
    const instance = await startInstance({ config, database, clock, directory: await createTemporaryDirectory() });
    Object.assign(context, instance, { databaseUrl });
    errorLog = t.mock.method(context.logger, 'error').mock;
  });
  afterEach(async () => {
    await context.app.close();
    await rm(context.directory, { recursive: true });
    // The monitor and the background tasks log their failures instead of throwing them.
    assert.equal(errorLog.callCount(), 0, 'The app logged an error');
  });
  after(() => testDatabase.drop());
  return context;
}

/** Starts another instance on the database of `context` until the test `t` ends. It must log no error either. */
export async function startExtraInstance(t, context, overrides) {
  const instance = await startInstance({ ...context, ...overrides });
  const errorLog = t.mock.method(instance.logger, 'error').mock;
  t.after(async () => {
    await instance.app.close();
    assert.equal(errorLog.callCount(), 0, 'The extra instance logged an error');
  });
  return instance;
}

export function assertError(response, expectedStatus, expectedCode) {
  assert.deepEqual([response.status, response.body.code], [expectedStatus, expectedCode]);
}

export function listRows({ database }, tableName) {
  return database.selectFrom(tableName).selectAll().execute();
}

/** Makes the next call of an asynchronous method fail, during the test `t`. */
export function rejectNextCall(t, object, methodName) {
  t.mock.method(object, methodName, () => Promise.reject(new Error('Timed out')), { times: 1 });
}
