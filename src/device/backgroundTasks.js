import BackgroundFetch from 'react-native-background-fetch';

const FETCH_OPTIONS = {
  // In minutes; the shortest interval that either platform allows.
  minimumFetchInterval: 15,
  // The remaining options apply to Android only.
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

export const backgroundTasks = {
  /**
   * Runs `task({ signal })` whenever the OS grants background time. `signal`
   * aborts when that time is up. Call it while the bundle loads: Android starts
   * the headless task without mounting a component.
   */
  register(task) {
    let abortController = null;

    async function runTask(taskId) {
      abortController = new AbortController();
      const { signal } = abortController;
      try {
        await task({ signal });
      } finally {
        // After a timeout, `taskId` may already identify the next run.
        if (!signal.aborted) {
          BackgroundFetch.finish(taskId);
        }
      }
    }

    function abortTask(taskId) {
      abortController?.abort();
      BackgroundFetch.finish(taskId);
    }

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? abortTask(taskId) : runTask(taskId),
    );
    BackgroundFetch.configure(FETCH_OPTIONS, runTask, abortTask).catch(() => {
      // iOS rejects while Background App Refresh is off. Uploads then run
      // only while the app is open.
    });
  },
};
