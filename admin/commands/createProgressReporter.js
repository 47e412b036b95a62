import throttle from 'lodash-es/throttle.js';

const PROGRESS_INTERVAL_MS = 2000;

/** Returns an `onProgress(count, totalCount?)` that prints to standard error. */
export function createProgressReporter(description) {
  const report = (count, totalCount) =>
    console.error(
      `${description}: ${count}${totalCount ? ` of ${totalCount}` : ''}`,
    );
  return throttle(report, PROGRESS_INTERVAL_MS, { trailing: false });
}
