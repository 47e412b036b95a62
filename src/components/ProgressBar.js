import { View } from 'react-native';
// The package's index also loads its SVG indicators.
import Bar from 'react-native-progress/Bar.js';
import { useReducedMotion } from '../hooks/useReducedMotion.js';
import { useAppTheme } from '../theme/useAppTheme.js';

const BAR_HEIGHT = 7;

/** `progress` is from 0 to 1, and `label` names the bar for screen readers. */
export function ProgressBar({ progress, label }) {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        animated={!isMotionReduced}
        useNativeDriver
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={colors.accent}
        unfilledColor={colors.track}
      />
    </View>
  );
}
