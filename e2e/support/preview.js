import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { createBackendClient } from './backendClient.js';
import { launchBrowser, openPhonePage } from './browser.js';
import { startDevelopmentProcess } from './developmentProcess.js';

/** A Tuesday morning in Malta. The demo data is seeded around it, so every run sees the same jobs. */
export const PREVIEW_START_TIME = '2027-01-12T08:40:00.000Z';

const START_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 250;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitUntilListening(url) {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (!(await fetch(url).catch(() => null))?.ok) {
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
  }
}

/** Starts what `npm run dev` starts, on a new database and free ports, and a browser. Resolves to `{ backend, openPage, stop }`. */
export async function startPreview() {
  const expoPort = await findFreePort();
  const url = `http://localhost:${expoPort}`;
  const browser = await launchBrowser();
  const developmentProcess = await startDevelopmentProcess(['dev/start.js', 'preview'], {
    EXPO_PORT: String(expoPort),
    CLOCK_START_TIME: PREVIEW_START_TIME,
    CI: '1',
  });
  await waitUntilListening(`${url}/status`);

  /** Takes the options of openPhonePage. */
  async function openPage(pageOptions) {
    const page = await openPhonePage(browser, pageOptions);
    await page.goto(url, { timeout: START_TIMEOUT_MS });
    return page;
  }

  async function stop() {
    await browser.close();
    await developmentProcess.stop();
  }

  return { url, backend: createBackendClient(developmentProcess.apiUrl), openPage, stop };
}
