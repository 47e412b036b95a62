import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText.js';
import { createStyleHook } from '../theme/createStyleHook.js';
import { radius, size, spacing, typography } from '../theme/tokens.js';
import { useAppTheme } from '../theme/useAppTheme.js';
import { AppText } from './AppText.js';
import { FieldError } from './FieldError.js';
import { Icon } from './Icon.js';

/**
 * A labelled TextInput, which receives the remaining props. `error` is shown
 * below it; `isInvalid` marks it when the message is shown elsewhere.
 */
export function TextField({
  label,
  icon,
  accessory,
  error,
  isInvalid = Boolean(error),
  isRounded = false,
  inputStyle,
  onFocus,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const { colors, isDark } = useAppTheme();
  const hasLargeText = useHasLargeText();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {label ? (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      ) : null}
      <View
        style={[
          styles.box,
          isRounded && styles.rounded,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
          props.readOnly && styles.readOnly,
        ]}
      >
        {icon && !hasLargeText ? (
          <Icon name={icon} size={20} color="accent" style={styles.icon} />
        ) : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...props}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            inputStyle,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {accessory}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
  },
  rounded: { borderRadius: size.control / 2 },
  focused: {
    borderColor: colors.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  readOnly: { backgroundColor: colors.neutralTint, borderColor: colors.border },
  icon: { marginLeft: 14, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    fontSize: typography.option.fontSize,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingVertical: spacing.gap, textAlignVertical: 'top' },
}));
