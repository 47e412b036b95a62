import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector.js';

/** A view of `store` whose state advances only while the screen has the focus. */
function createFocusedView(store, navigation) {
  let state = store.getState();
  return {
    getState() {
      if (navigation.isFocused()) {
        state = store.getState();
      }
      return state;
    },
    subscribe(listener) {
      const unsubscribeFromStore = store.subscribe(listener);
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
  };
}

/**
 * `useSelector` that keeps its last value while another screen covers this
 * one, so that autosaves and uploads do no work for the screens underneath.
 * `useIsFocused` would render the screen again just as it is being covered.
 */
export function useFocusedSelector(selector, isEqual) {
  const store = useStore();
  const navigation = useNavigation();
  const { subscribe, getState } = useMemo(
    () => createFocusedView(store, navigation),
    [navigation, store],
  );
  return useSyncExternalStoreWithSelector(
    subscribe,
    getState,
    undefined,
    selector,
    isEqual,
  );
}
