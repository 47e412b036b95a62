import { commonStyles } from '../theme/commonStyles.js';
import { createStyleHook } from '../theme/createStyleHook.js';
import { radius, size } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** `isTiled` adds the background that it has in a hero header. */
export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  isTiled = false,
  isDisabled = false,
  style,
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isTiled && styles.tile,
        isDisabled && commonStyles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: { borderRadius: radius.option, backgroundColor: colors.headerTile },
}));
