import { View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { createStyleHook } from '../../../theme/createStyleHook.js';
import { radius, spacing } from '../../../theme/tokens.js';

/** The number of a question or a rank. */
export function NumberBadge({ number, isFilled = false }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isFilled && styles.filled]}>
      <AppText
        variant="label"
        color={isFilled ? 'onPrimary' : 'accent'}
        maxFontSizeMultiplier={1.3}
      >
        {number}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  badge: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  filled: { backgroundColor: colors.primary },
}));
