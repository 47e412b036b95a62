import { useHasLargeText } from '../hooks/useHasLargeText.js';
import { commonStyles } from '../theme/commonStyles.js';
import { createStyleHook } from '../theme/createStyleHook.js';
import { radius, size, spacing } from '../theme/tokens.js';
import { useAppTheme } from '../theme/useAppTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { Touchable } from './Touchable.js';

const LABEL_COLORS = {
  filled: 'onPrimary',
  outlined: 'accent',
  tinted: 'accent',
  danger: 'error',
  plain: 'accent',
};

export function Button({
  label,
  icon,
  variant = 'filled',
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const hasLargeText = useHasLargeText();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        isDisabled && commonStyles.disabled,
        style,
      ]}
      {...props}
    >
      {isLoading ? (
        <Spinner color={colors[color]} />
      ) : (
        icon && !hasLargeText && <Icon name={icon} size={20} color={color} />
      )}
      <AppText variant="button" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: size.control,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  filled: { backgroundColor: colors.primary },
  outlined: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tinted: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.errorTint },
  plain: { minHeight: size.touchTarget },
}));
