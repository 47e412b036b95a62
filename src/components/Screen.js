import { createContext, useContext, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useInsetPadding } from '../hooks/useInsetPadding.js';
import { commonStyles } from '../theme/commonStyles.js';
import { createStyleHook } from '../theme/createStyleHook.js';
import { spacing } from '../theme/tokens.js';

// Two contexts, so that measuring the footer does not render a List again.
const HasFooterContext = createContext(false);
const FooterHeightContext = createContext(0);

/** Returns the height of the enclosing screen's footer, or 0 if it has none. */
export function useFooterHeight() {
  return useContext(FooterHeightContext);
}

/** Returns the padding that keeps scrolling content off the home indicator. */
export function useContentBottomPadding() {
  const insets = useSafeAreaInsets();
  const hasFooter = useContext(HasFooterContext);
  return { paddingBottom: spacing.gutter + (hasFooter ? 0 : insets.bottom) };
}

/**
 * The frame of a screen. It shrinks with the keyboard, so `footer` stays
 * visible. `children` fill the rest and do their own scrolling. Set
 * `avoidsKeyboard` to false when a ScrollContent with fields does that instead.
 */
export function Screen({ header, footer, avoidsKeyboard = true, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bodyPadding = useInsetPadding();
  const footerPadding = useInsetPadding({ bottom: true });
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <KeyboardAvoidingView
      enabled={avoidsKeyboard}
      behavior="padding"
      // The keyboard covers the home indicator, and so the footer's padding.
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={styles.screen}
    >
      {header}
      <HasFooterContext value={Boolean(footer)}>
        <FooterHeightContext value={footer ? footerHeight : 0}>
          <View style={[commonStyles.fill, bodyPadding]}>{children}</View>
        </FooterHeightContext>
      </HasFooterContext>
      {footer ? (
        <View style={[styles.footer, footerPadding]}>
          <View
            style={[commonStyles.column, styles.footerContent]}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  footerContent: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    gap: spacing.sm,
  },
}));
