import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText.js';
import { commonStyles } from '../theme/commonStyles.js';
import { size, spacing } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';
import { Touchable } from './Touchable.js';

/**
 * `children` appear under the subtitle; a pressable row that has them names
 * itself with `label`. `accessory` is a separate control at the row's end.
 */
export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  label = [title, subtitle].filter(Boolean).join(', '),
  hint,
  children,
  onPress,
  trailingIcon = 'chevron-forward',
  accessory,
}) {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon && !hasLargeText ? <IconTile icon={icon} tone={tone} /> : null}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={label}
          accessibilityHint={hint}
          onPress={onPress}
          style={[commonStyles.row, styles.main]}
        >
          {content}
          {trailingIcon ? (
            <Icon
              name={trailingIcon}
              size={20}
              color={trailingIcon === 'chevron-forward' ? 'outline' : 'accent'}
            />
          ) : null}
        </Touchable>
      ) : (
        <View accessible style={[commonStyles.row, styles.main]}>
          {content}
        </View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, minHeight: size.touchTarget, paddingVertical: spacing.gap },
  text: { flex: 1, gap: 1 },
});
