import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { RECOVERY_WAIT_OPTIONS } from '../faults/settings.js';
import { startTcpProxy } from './tcpProxy.js';
import { startInstance } from './testContext.js';

const redisUrl = process.env.REDIS_URL;

export const REDIS_SUITE_OPTIONS = { skip: !redisUrl && 'REDIS_URL is not set' };

/** The `second` instance reaches Redis through a proxy, which `setRedisAvailable` controls. */
export async function startRedisInstances(t, context) {
  const proxy = await startTcpProxy(t, redisUrl, 6379);
  const keyPrefix = `kerbline:test:${randomUUID()}:`;
  const [first, second] = await Promise.all(
    [redisUrl, proxy.url].map((url) => startInstance({ ...context, config: { redis: { url, keyPrefix } } })),
  );
  t.after(() => Promise.all([first.app.close(), second.app.close()]));

  async function setRedisAvailable(isAvailable) {
    proxy.setAvailable(isAvailable);
    await t.waitFor(() => assert.equal(second.eventBus.isConnected(), isAvailable), RECOVERY_WAIT_OPTIONS);
  }

  return { first, second, proxy, setRedisAvailable };
}
