import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 240;

/** True when the text needs the width that decorative icons would take. */
export function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
