import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook.js';
import { radius, spacing } from '../theme/tokens.js';
import { Touchable } from './Touchable.js';

/**
 * With `onPress`, the card is one button named `label`. Controls of its own go
 * in `footer`, because a screen reader cannot reach a button inside a button.
 */
export function Card({ children, footer, label, onPress, style }) {
  const styles = useStyles();
  if (!onPress) {
    return <View style={[styles.card, styles.body, style]}>{children}</View>;
  }
  return (
    <View style={[styles.card, style]}>
      <Touchable aria-label={label} onPress={onPress} style={styles.body}>
        {children}
      </Touchable>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  body: { padding: spacing.gutter, gap: spacing.gap },
  footer: { padding: spacing.gutter, paddingTop: 0 },
}));
