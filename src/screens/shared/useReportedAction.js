import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { showToast } from '../../components/toast.js';
import { selectIsOnline } from '../../redux/deviceSlice.js';
import { selectIsSessionExpired } from '../../redux/syncSlice.js';

function getOutcome(state, selectIsComplete) {
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (selectIsSessionExpired(state)) {
    return 'signInNeeded';
  }
  return selectIsComplete(state) ? 'complete' : 'incomplete';
}

/**
 * Returns a function that dispatches `createThunk()`, which needs the office,
 * and shows the outcome in a toast with the text of `getMessageKey(outcome)`.
 */
export function useReportedAction({
  createThunk,
  selectIsComplete,
  getMessageKey,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  return async () => {
    await store.dispatch(createThunk());
    // A long transfer can end during an interview.
    if (navigation.isFocused()) {
      const outcome = getOutcome(store.getState(), selectIsComplete);
      showToast(
        t(getMessageKey(outcome)),
        outcome === 'complete' ? 'success' : 'error',
      );
    }
  };
}
