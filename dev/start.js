// Starts the development backend and Expo. Usage: node dev/start.js preview|phone
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import './environment.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './seed/demoAccounts.js';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const expoPort = process.env.EXPO_PORT ?? '8081';

const TARGETS = {
  preview: {
    backendHost: '127.0.0.1',
    expoArguments: [import.meta.dirname, '--localhost'],
    description: `Preview: http://localhost:${expoPort}`,
  },
  phone: {
    backendHost: '0.0.0.0',
    expoArguments: [path.join(import.meta.dirname, 'phone'), '--dev-client'],
    description: `Metro:   port ${expoPort}. Open the development build on a phone in the same network.`,
  },
};

const target = TARGETS[process.argv[2]];
const childProcesses = [];

function stopChildProcesses() {
  childProcesses.forEach((childProcess) => childProcess.kill('SIGTERM'));
}

function startChildProcess(modulePath, commandArguments, environment) {
  const childProcess = fork(modulePath, commandArguments, { env: { ...process.env, ...environment }, execArgv: [] });
  childProcesses.push(childProcess);
  childProcess.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildProcesses();
  });
  return childProcess;
}

function printDemoLogins() {
  console.log(`\nDemo logins (password: ${DEMO_PASSWORD})`);
  for (const { role, email, displayName, companyName } of DEMO_ACCOUNTS) {
    console.log(`  ${role.padEnd(7)} ${email.padEnd(30)} ${companyName ?? displayName}`);
  }
  console.log('\nPress Ctrl-C to stop.\n');
}

function startExpo([{ port: apiPort }]) {
  console.log(target.description);
  printDemoLogins();
  process.send?.({ port: apiPort });
  startChildProcess(EXPO_CLI_PATH, ['start', ...target.expoArguments, '--port', expoPort], {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_PUBLIC_API_PORT: String(apiPort),
  });
}

process.on('SIGINT', stopChildProcesses);
process.on('SIGTERM', stopChildProcesses);

const backend = startChildProcess(path.join(import.meta.dirname, 'server.js'), [], { HOST: target.backendHost });
once(backend, 'message').then(startExpo);
