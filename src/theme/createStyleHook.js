import memoize from 'lodash-es/memoize.js';
import { StyleSheet } from 'react-native';
import { useAppTheme } from './useAppTheme.js';

/**
 * Returns a hook for the styles of `getStyles(colors)`. The style sheet is
 * created once per theme; @rneui's makeStyles creates one per instance.
 */
export function createStyleHook(getStyles) {
  const getStyleSheet = memoize(colors => StyleSheet.create(getStyles(colors)));
  return function useStyles() {
    return getStyleSheet(useAppTheme().colors);
  };
}
