import mapValues from 'lodash-es/mapValues.js';
import { StyleSheet, Text } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook.js';
import { MAX_FONT_SCALES, typography } from '../theme/tokens.js';

/** `variant` is a key of `typography`, and `color` a theme color name. */
export function AppText({ variant = 'body', color = 'text', style, ...props }) {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[variants[variant], colorStyles[color], style]}
    />
  );
}

const variants = StyleSheet.create(typography);

const useColorStyles = createStyleHook(colors =>
  mapValues(colors, color => ({ color })),
);
