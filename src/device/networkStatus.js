import NetInfo from '@react-native-community/netinfo';

// NetInfo probes a Google URL by default. With the probe off,
// `isInternetReachable` stays false on iOS, so only `isConnected` is read.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state (`isConnected` null) must not hold uploads back. */
const isOnline = state => state.isConnected !== false;

export const networkStatus = {
  /** Asks the OS: the cached state is stale after the app was suspended. */
  fetchIsOnline: async () => isOnline(await NetInfo.refresh()),

  /** Calls `handler` with the current value, and then only when it changes. */
  subscribe(handler) {
    let wasOnline;
    return NetInfo.addEventListener(state => {
      if (isOnline(state) !== wasOnline) {
        wasOnline = isOnline(state);
        handler(wasOnline);
      }
    });
  },
};
