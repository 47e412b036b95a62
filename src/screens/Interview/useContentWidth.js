import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, spacing } from '../../theme/tokens.js';

/** The width between the gutters, known before the first layout. */
export function useContentWidth() {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeWidth = width - insets.left - insets.right;
  return {
    width: Math.min(safeWidth, size.contentMaxWidth) - 2 * spacing.gutter,
    fontScale,
  };
}
