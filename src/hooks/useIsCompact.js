import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 640;

/** True when a short screen or large text leaves no room for a tall header. */
export function useIsCompact() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < COMPACT_HEIGHT;
}
