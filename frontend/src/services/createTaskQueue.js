/** Returns a function that runs async tasks one at a time, in the order of the calls. A failure affects only its call. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function runInOrder(runTask) {
    const task = lastTask.then(runTask);
    lastTask = task.catch(() => {});
    return task;
  };
}
