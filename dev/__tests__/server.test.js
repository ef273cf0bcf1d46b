import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { startProcess } from '@kerbline/backend/src/__tests__/support/serverProcess.js';
import { createTestContext, listRows } from '@kerbline/backend/src/__tests__/support/testContext.js';

const SERVER_URL = new URL('../server.js', import.meta.url);

const context = createTestContext();

/** Resolves to the server's first IPC message. */
async function startUnseededServer(t) {
  const environment = { DATABASE_URL: context.databaseUrl, PORT: '0' };
  const { childProcess, waitForOutput, stop } = startProcess(SERVER_URL, environment, ['--no-seed']);
  t.after(stop);

  // waitForOutput rejects if the server exits, where `once` alone would never settle.
  const [[message]] = await Promise.all([once(childProcess, 'message'), waitForOutput(/Backend:/)]);
  return message;
}

test('reports its port over IPC', async (t) => {
  const { port } = await startUnseededServer(t);

  const response = await fetch(`http://127.0.0.1:${port}/dev/gateway-log`);

  assert.equal(response.status, 200);
});

test('seeds nothing with --no-seed', async (t) => {
  await startUnseededServer(t);

  assert.deepEqual(await listRows(context, 'users'), []);
});
