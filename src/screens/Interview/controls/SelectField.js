import { Icon } from '../../../components/Icon.js';
import { Touchable } from '../../../components/Touchable.js';
import { commonStyles } from '../../../theme/commonStyles.js';
import { createStyleHook } from '../../../theme/createStyleHook.js';
import { radius, size, spacing } from '../../../theme/tokens.js';
import { SurveyText } from './SurveyText.js';

/** A field that opens a picker. `label` is for screen readers only. */
export function SelectField({
  label,
  value,
  placeholder,
  icon,
  isInvalid,
  isDisabled = false,
  onPress,
}) {
  const styles = useStyles();
  const text = value ?? placeholder;
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.field,
        isInvalid && styles.invalid,
        isDisabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} color="accent" />}
      <SurveyText
        variant="option"
        color={value ? 'text' : 'textSecondary'}
        style={commonStyles.fill}
      >
        {text}
      </SurveyText>
      {!isDisabled && <Icon name="chevron-down" size={20} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  field: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
  disabled: { borderColor: colors.border, backgroundColor: colors.neutralTint },
}));
