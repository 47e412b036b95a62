import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../theme/tokens.js';
import { CardHeading } from './CardHeading.js';
import { Touchable } from './Touchable.js';

/**
 * A row of a RowGroup or CardSegment. `hint` tells a screen reader what a press
 * does, and `accessory` is a separate control at the row's end.
 */
export function ListRow({
  onPress,
  hint,
  trailingIcon = onPress && 'chevron-forward',
  accessory,
  ...headingProps
}) {
  const { title, subtitle } = headingProps;
  const heading = (
    <CardHeading
      variant="bodyStrong"
      trailingIcon={trailingIcon}
      {...headingProps}
    />
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={[title, subtitle].filter(Boolean).join(', ')}
          accessibilityHint={hint}
          onPress={onPress}
          style={styles.main}
        >
          {heading}
        </Touchable>
      ) : (
        <View accessible style={styles.main}>
          {heading}
        </View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, minHeight: size.touchTarget, paddingVertical: spacing.gap },
});
