import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../../../../components/AppText.js';
import { createStyleHook } from '../../../../theme/createStyleHook.js';
import { radius, spacing } from '../../../../theme/tokens.js';

/** The header is sticky, so large text must leave room for the rows. */
export const MAX_HEADER_FONT_SCALE = 1.5;

/** The column labels, which follow the rows' horizontal `scrollOffset`. */
export const MatrixHeader = memo(function MatrixHeader({
  columns,
  columnWidth,
  scrollOffset,
  onLayout,
}) {
  const styles = useStyles();
  const scrolledStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollOffset.get() }],
  }));

  // Hidden from screen readers, since each cell's label names its column.
  return (
    <View aria-hidden style={styles.backdrop} onLayout={onLayout}>
      <View style={styles.header}>
        <Animated.View style={[styles.labels, scrolledStyle]}>
          {columns.map(column => (
            <AppText
              key={column.id}
              variant="pill"
              color="accent"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={[styles.label, { width: columnWidth }]}
            >
              {column.label}
            </AppText>
          ))}
        </Animated.View>
      </View>
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  backdrop: { backgroundColor: colors.background },
  header: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.accentTint,
  },
  labels: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  label: {
    flexShrink: 0,
    paddingHorizontal: spacing.xs / 2,
    textAlign: 'center',
    fontWeight: '700',
  },
}));
