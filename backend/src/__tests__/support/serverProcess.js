import { fork } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import { systemClock } from '../../systemClock.js';
import { STRIPE_KEYS } from './stripeStub.js';

/** Returns the variables that the production entry point requires. */
export function buildEnvironment(overrides) {
  return {
    DATABASE_URL: 'mysql://kerbline:secret@database.example.com/kerbline',
    PUBLIC_URL: 'https://api.example.com/',
    EVIDENCE_DIRECTORY: os.tmpdir(),
    IBAN_ENCRYPTION_KEY: 'ab'.repeat(32),
    STRIPE_SECRET_KEY: STRIPE_KEYS.secretKey,
    STRIPE_PUBLISHABLE_KEY: STRIPE_KEYS.publishableKey,
    STRIPE_WEBHOOK_SECRET: STRIPE_KEYS.webhookSecret,
    SMTP_URL: 'smtps://mail.example.com',
    MAIL_FROM: 'Kerbline <no-reply@example.com>',
    ...overrides,
  };
}

/** Collects the output of `childProcess`. `exit` resolves to `{ exitCode, stdout, stderr }`. */
export function observeProcess(childProcess) {
  const output = { stdout: '', stderr: '' };
  for (const streamName of Object.keys(output)) {
    childProcess[streamName].on('data', (chunk) => {
      output[streamName] += chunk;
    });
  }
  const exit = once(childProcess, 'close').then(([exitCode]) => ({ exitCode, ...output }));

  /** Resolves to the first match of `pattern` in the standard output. */
  function waitForOutput(pattern) {
    return new Promise((resolve, reject) => {
      const checkOutput = () => pattern.test(output.stdout) && resolve(pattern.exec(output.stdout)[0]);
      childProcess.stdout.on('data', checkOutput);
      checkOutput();
      exit.then(({ stderr }) => reject(new Error(`The process exited before it printed ${pattern}: ${stderr}`)));
    });
  }

  function stop() {
    childProcess.kill('SIGTERM');
    return exit;
  }

  return { childProcess, exit, waitForOutput, stop };
}

/** Starts an entry point with only the variables in `env`. */
export function startProcess(moduleUrl, env, args = []) {
  return observeProcess(fork(moduleUrl, args, { env, silent: true, execArgv: [] }));
}

/** Starts a server until the test `t` ends. Its `sendRequest` works like that of a test context, over HTTP. */
export async function startServerProcess(t, moduleUrl, env) {
  const serverProcess = startProcess(moduleUrl, { ...env, PORT: '0' });
  t.after(serverProcess.stop);
  const origin = await serverProcess.waitForOutput(/http:\/\/127\.0\.0\.1:\d+/);

  async function sendRequest(method, path, { user, body, headers } = {}) {
    const isMultipart = body instanceof FormData;
    const response = await fetch(origin + path, {
      method,
      headers: {
        ...(!isMultipart && { 'content-type': 'application/json' }),
        ...(user && { authorization: `Bearer ${user.token}` }),
        ...headers,
      },
      body: isMultipart || typeof body === 'string' ? body : JSON.stringify(body),
    });
    return { status: response.status, body: await response.json().catch(() => null) };
  }

  return { ...serverProcess, clock: systemClock, sendRequest };
}
