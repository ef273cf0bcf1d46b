import assert from 'node:assert/strict';
import { createAdjustableClock } from '../../../../../dev/fakes/adjustableClock.js';
import { buildEnvironment, startServerProcess } from '../../support/serverProcess.js';
import { startStripeStub } from '../../support/stripeStub.js';
import { startTcpProxy } from '../../support/tcpProxy.js';
import { RAISED_REQUEST_LIMITS } from '../settings.js';
import { trackRequests } from '../systemState.js';

const SERVER_URL = new URL('server.js', import.meta.url);

/** Starts a backend process that reaches the database and a Stripe stub through `proxies`. Both outlive a kill. */
export async function startKillableSystem(t, { database, databaseUrl, directory }) {
  const stripe = await startStripeStub(t);
  const proxies = [await startTcpProxy(t, databaseUrl, 3306), await startTcpProxy(t, stripe.url)];
  const environment = buildEnvironment({
    DATABASE_URL: proxies[0].url,
    STRIPE_API_URL: proxies[1].url,
    EVIDENCE_DIRECTORY: directory,
    REQUEST_LIMIT_PER_SESSION: String(RAISED_REQUEST_LIMITS.perSession),
    LOG_LEVEL: 'error',
  });
  const clock = createAdjustableClock({ isRunning: false });
  const acknowledgedWrites = [];
  let server = await startServerProcess(t, SERVER_URL, environment);
  const sendRequest = trackRequests((...request) => server.sendRequest(...request), acknowledgedWrites);

  return {
    database,
    directory,
    stripe,
    proxies,
    clock,
    acknowledgedWrites,
    sendRequest,
    gateways: { fee: { submitCard: stripe.submitCard } },
    kill: () => server.childProcess.kill('SIGKILL'),

    async restart() {
      const { stdout, stderr } = await server.exit;
      assert.equal(server.childProcess.signalCode, 'SIGKILL', `The process exited by itself: ${stderr}`);
      assert.doesNotMatch(stdout, /"level":/);
      server = await startServerProcess(t, SERVER_URL, environment);
    },

    async runMonitorAt(instant) {
      clock.setTime(instant);
      await sendRequest('PUT', '/dev/clock', { body: { now: instant } });
    },

    waitForBackgroundTasks: () => sendRequest('GET', '/dev/gateway-log'),
  };
}
