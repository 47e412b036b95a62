import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../hooks/useFormatters.js';
import { commonStyles } from '../theme/commonStyles.js';
import { radius, spacing } from '../theme/tokens.js';
import { useToneFill } from '../theme/useToneFill.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** Goes in a WrappingRow: three to a line, or fewer when the labels need it. */
export function CountTile({ label, count, icon, tone = 'neutral', style }) {
  const countText = useFormatters().formatNumber(count);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${countText}`}
      style={[styles.tile, useToneFill(tone), style]}
    >
      <View style={styles.labelRow}>
        <Icon name={icon} size={15} color={tone} />
        <AppText variant="pill" color={tone} style={commonStyles.shrink}>
          {label}
        </AppText>
      </View>
      <AppText variant="title" color={tone}>
        {countText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    maxWidth: '100%',
    gap: 2,
    paddingLeft: spacing.gap,
    paddingRight: spacing.sm,
    paddingVertical: spacing.gap,
    borderRadius: radius.option,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
