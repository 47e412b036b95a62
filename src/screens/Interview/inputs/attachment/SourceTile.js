import { AppText } from '../../../../components/AppText.js';
import { Icon } from '../../../../components/Icon.js';
import { Touchable } from '../../../../components/Touchable.js';
import { commonStyles } from '../../../../theme/commonStyles.js';
import { createStyleHook } from '../../../../theme/createStyleHook.js';
import { radius, spacing } from '../../../../theme/tokens.js';

/** A dashed tile that opens the camera or a picker. */
export function SourceTile({ icon, label, isDisabled, onPress, style }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isDisabled && commonStyles.disabled, style]}
    >
      <Icon name={icon} size={34} color="accent" />
      <AppText
        variant="button"
        color="accent"
        style={commonStyles.centeredText}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  tile: {
    minHeight: 148,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.gap,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.card,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
}));
