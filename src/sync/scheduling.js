/** Calls `callback` every `intervalMs`, and returns the function that stops it. */
export function startInterval(clock, intervalMs, callback) {
  let cancelTimer;
  function scheduleNext() {
    cancelTimer = clock.setTimeout(() => {
      scheduleNext();
      callback();
    }, intervalMs);
  }
  scheduleNext();
  return () => cancelTimer();
}

/**
 * Returns the result of `task(deadlineSignal)`, or null as soon as `budgetMs`
 * has passed or the optional `signal` aborts.
 */
export async function runWithDeadline({ clock, budgetMs, signal }, task) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const cancelTimer = clock.setTimeout(abort, budgetMs);
  signal?.addEventListener('abort', abort);
  try {
    return await Promise.race([
      new Promise(resolve =>
        controller.signal.addEventListener('abort', () => resolve(null)),
      ),
      task(controller.signal),
    ]);
  } finally {
    cancelTimer();
    signal?.removeEventListener('abort', abort);
  }
}
