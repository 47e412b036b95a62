import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

const ignoreChange = () => true;

/**
 * `useSelector` that keeps its last value while another screen covers this
 * one, so that autosaves and uploads do not render the screens underneath.
 */
export function useFocusedSelector(selector, isEqual = Object.is) {
  return useSelector(selector, useIsFocused() ? isEqual : ignoreChange);
}
