import { View } from 'react-native';
import { Icon } from '../../../components/Icon.js';
import { createStyleHook } from '../../../theme/createStyleHook.js';

const MARK_SIZE = 25;
const RING_DIAMETER = 20;
const DOT_DIAMETER = 14;

/** Views rather than a glyph: a matrix has one per cell, and text layout is slow. */
export function RadioMark({ isSelected }) {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      {isSelected && <View style={styles.dot} />}
    </View>
  );
}

/** The circle or the box of an option; `role` is 'radio' or 'checkbox'. */
export function SelectionMark({ role, isSelected }) {
  if (role === 'radio') {
    return <RadioMark isSelected={isSelected} />;
  }
  return isSelected ? (
    <Icon name="checkbox" size={MARK_SIZE} color="accent" />
  ) : (
    <Icon name="square-outline" size={MARK_SIZE} color="outline" />
  );
}

const useStyles = createStyleHook(colors => ({
  ring: {
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    margin: (MARK_SIZE - RING_DIAMETER) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RING_DIAMETER / 2,
    borderColor: colors.outline,
  },
  selectedRing: { borderColor: colors.accent },
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: DOT_DIAMETER / 2,
    backgroundColor: colors.accent,
  },
}));
