// Jest loads this module too, so it cannot use import.meta. Paths are relative to the repository root.
import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts `command`, a script of dev/ with its arguments, on a new database. Resolves to `{ apiUrl, stop }`. */
export async function startDevelopmentProcess(command, environment) {
  const childProcess = fork('e2e/support/runWithTestDatabase.js', command, {
    env: { ...process.env, ...environment },
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exit = once(childProcess, 'exit');
  const [message] = await Promise.race([once(childProcess, 'message'), exit]);
  if (!message?.port) {
    throw new Error(`"${command.join(' ')}" exited with code ${childProcess.exitCode} before it listened`);
  }

  async function stop() {
    childProcess.kill();
    await exit;
  }

  return { apiUrl: `http://127.0.0.1:${message.port}`, stop };
}
