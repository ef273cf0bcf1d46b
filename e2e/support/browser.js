import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
export const REFERENCE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };

function findChromiumPath() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_COMMANDS.map((command) => path.join(directory, command)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!chromiumPath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`);
  }
  return chromiumPath;
}

export function launchBrowser() {
  return chromium.launch({
    executablePath: findChromiumPath(),
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  });
}

export function getSafeAreaInsets(viewport) {
  return viewport.height < REFERENCE_VIEWPORT.height ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS;
}

/**
 * Returns a page with a phone's viewport and safe areas. `page.consoleProblems` collects its warnings and errors, and
 * `page.pendingRequests` holds the requests that have not ended.
 */
export async function openPhonePage(browser, { viewport = REFERENCE_VIEWPORT, ...contextOptions } = {}) {
  const context = await browser.newContext({
    viewport,
    locale: 'en-MT',
    timezoneId: 'Europe/Malta',
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  const page = await context.newPage();
  page.devtoolsSession = await context.newCDPSession(page);
  await page.devtoolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: getSafeAreaInsets(viewport) });

  page.pendingRequests = new Set();
  page.on('request', (request) => page.pendingRequests.add(request));
  page.on('requestfinished', (request) => page.pendingRequests.delete(request));
  page.on('requestfailed', (request) => page.pendingRequests.delete(request));

  page.consoleProblems = [];
  page.on('pageerror', (error) => page.consoleProblems.push(error.stack));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) {
      page.consoleProblems.push(message.text());
    }
  });
  return page;
}
