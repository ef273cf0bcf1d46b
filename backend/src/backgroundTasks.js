/** Runs work that a response does not wait for. A failure is logged and never propagates. */
export function createBackgroundTasks(logger) {
  const lastRunsByName = new Map();
  const queuedNames = new Set();

  async function runTask(name, task, previousRun) {
    await previousRun;
    queuedNames.delete(name);
    try {
      await task();
    } catch (error) {
      logger.error({ err: error, task: name }, 'Background task failed');
    }
    if (!queuedNames.has(name)) {
      lastRunsByName.delete(name);
    }
  }

  return {
    /** Tasks with the same `name` run one at a time, and `task` is dropped if one of them has yet to start. */
    schedule(name, task) {
      if (!queuedNames.has(name)) {
        queuedNames.add(name);
        lastRunsByName.set(name, runTask(name, task, lastRunsByName.get(name)));
      }
    },

    async waitUntilIdle() {
      while (lastRunsByName.size > 0) {
        await Promise.all(lastRunsByName.values());
      }
    },
  };
}
