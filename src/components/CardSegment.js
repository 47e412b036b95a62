import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook.js';
import { radius, spacing } from '../theme/tokens.js';

/** One row of a card, so that a virtualized list can draw a card of rows. */
export function CardSegment({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  segment: {
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
