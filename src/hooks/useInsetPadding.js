import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns padding for the side insets, and for the top and bottom on request. */
export function useInsetPadding({ top = false, bottom = false } = {}) {
  const insets = useSafeAreaInsets();
  return {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: top ? insets.top : 0,
    paddingBottom: bottom ? insets.bottom : 0,
  };
}
