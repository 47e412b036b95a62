import {
  handleBackground,
  handleConnectionChange,
  handleForeground,
  refreshDeviceState,
  runIfSignedIn,
  startApp,
} from './controllers/lifecycle.js';
import { handlePushMessage } from './controllers/push.js';
import { pollServer, syncInBackground } from './controllers/sync.js';
import { createStore } from './redux/createStore.js';
import { notificationTapped } from './redux/deviceSlice.js';
import { runWithDeadline, startInterval } from './sync/scheduling.js';
import { SyncManager } from './sync/SyncManager.js';

const POLL_INTERVAL_MS = 60_000;
const BACKGROUND_BUDGET_MS = 25_000;

/** The app without its UI: one store, and the device events that drive it. */
export function createRuntime(services) {
  const { appState, clock, networkStatus, pushService } = services;
  const syncManager = new SyncManager();
  const store = createStore({ ...services, syncManager });
  const { dispatch } = store;
  let unsubscribeFunctions = [];
  let startup = null;
  /** Set during a background run, whose deadline also binds a pushed sync. */
  let backgroundSignal;

  function start() {
    unsubscribeFunctions = [
      networkStatus.subscribe(isOnline =>
        dispatch(handleConnectionChange(isOnline)),
      ),
      appState.subscribe(isForeground =>
        dispatch(isForeground ? handleForeground() : handleBackground()),
      ),
      pushService.onMessage(message =>
        dispatch(runIfSignedIn(handlePushMessage(message, backgroundSignal))),
      ),
      pushService.onTap(message => dispatch(notificationTapped(message))),
      startInterval(clock, POLL_INTERVAL_MS, () => {
        if (appState.isForeground()) {
          dispatch(runIfSignedIn(pollServer()));
        }
      }),
    ];
    startup = dispatch(startApp());
    return startup;
  }

  function stop() {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    syncManager.stop();
  }

  /** `signal` aborts when the operating system ends the run. */
  async function runBackgroundTask({ signal }) {
    const deadline = { clock, budgetMs: BACKGROUND_BUDGET_MS, signal };
    await runWithDeadline(deadline, async deadlineSignal => {
      backgroundSignal = deadlineSignal;
      await startup;
      await dispatch(refreshDeviceState());
      await dispatch(runIfSignedIn(syncInBackground(deadlineSignal)));
    });
    backgroundSignal = undefined;
  }

  return { store, start, stop, runBackgroundTask };
}
