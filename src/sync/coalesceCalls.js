import pLimit from 'p-limit';

/**
 * Returns a function that runs `task`, one run at a time. Calls made before a
 * run has started share that run, which takes the arguments of the last one.
 */
export function coalesceCalls(task) {
  const enqueue = pLimit(1);
  let queuedRun = null;
  let queuedArgs = [];
  return (...args) => {
    queuedArgs = args;
    queuedRun ??= enqueue(() => {
      queuedRun = null;
      return task(...queuedArgs);
    });
    return queuedRun;
  };
}
