import { StyleSheet } from 'react-native';
import { HEADER_MAX_FONT_SCALE, size, spacing } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

export function HeaderTextButton({ label, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <AppText
        variant="bodyStrong"
        color="onHeader"
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
