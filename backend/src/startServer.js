import { startMonitor } from './monitor/startMonitor.js';
import { warmPlaceIndexes } from './places/bundledPlaces.js';

// Process managers usually send SIGKILL 30 s after SIGTERM.
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

/** Listens, runs the monitor and returns the port. On SIGTERM or SIGINT, work in progress finishes before the exit. */
export async function startServer(app) {
  const { config, database, logger } = app.context;
  await warmPlaceIndexes();
  const stopMonitor = startMonitor(app.context);
  let isStopping = false;

  async function stopServer(signal) {
    // A terminal and a parent process may both send a signal.
    if (isStopping) {
      return;
    }
    isStopping = true;
    logger.info({ signal }, 'Stopping');
    setTimeout(() => {
      logger.error(`Work was still in progress after ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    // A keep-alive connection that is busy now would otherwise stay open after its response.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
    stopMonitor();
    await app.close();
    await database.destroy();
    process.exit(0);
  }

  process.on('SIGINT', stopServer);
  process.on('SIGTERM', stopServer);
  await app.listen({ host: config.host, port: config.port });
  return app.server.address().port;
}
