import { AppState } from 'react-native';

const isActive = state => state === 'active';

export const appState = {
  isForeground: () => isActive(AppState.currentState),

  subscribe(handler) {
    const subscription = AppState.addEventListener('change', state =>
      handler(isActive(state)),
    );
    return () => subscription.remove();
  },
};
