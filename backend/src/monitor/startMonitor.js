import { MS_PER_MINUTE } from '@kerbline/domain';
import { isDatabaseReachable } from '../database/connection.js';
import { runMonitor } from './runMonitor.js';

/**
 * Runs the monitor every minute, and returns the function that stops it. After a start or a database outage it waits
 * one interval, so that confirmations which phones queued meanwhile arrive before their jobs are released.
 */
export function startMonitor(context) {
  let wasReachable = true;

  async function runAfterHealthyInterval() {
    const isReachable = await isDatabaseReachable(context.database);
    const isRunDue = wasReachable && isReachable;
    wasReachable = isReachable;
    if (isRunDue) {
      await runMonitor(context);
    } else {
      context.logger.warn('Skipped a monitor run, because the database is or was unreachable');
    }
  }

  const timer = setInterval(() => context.backgroundTasks.schedule('monitor', runAfterHealthyInterval), MS_PER_MINUTE);
  return () => clearInterval(timer);
}
