import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText.js';
import { useInsetPadding } from '../hooks/useInsetPadding.js';
import { commonStyles } from '../theme/commonStyles.js';
import { createStyleHook } from '../theme/createStyleHook.js';
import { HEADER_MAX_FONT_SCALE, spacing } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';

/** Without `left`, shows a back button, which calls `onBack` if it is given. */
export function Header({ title, subtitle, left, right, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.header, useInsetPadding({ top: true })]}>
      <View style={[commonStyles.column, styles.bar]}>
        <View style={styles.slot}>
          {left ?? (
            <IconButton
              icon="chevron-back"
              color="onHeader"
              label={t('common.goBack')}
              onPress={onBack ?? (() => navigation.goBack())}
            />
          )}
        </View>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="cardTitle"
            color="onHeader"
            numberOfLines={subtitle ? 1 : 2}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            style={commonStyles.centeredText}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color="onHeaderSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
              style={commonStyles.centeredText}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {/* An empty slot centers the title, unless the title needs the width. */}
        {(right || !hasLargeText) && (
          <View style={[styles.slot, styles.rightSlot]}>{right}</View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  header: { backgroundColor: colors.header },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  slot: { minWidth: 56, alignItems: 'flex-start' },
  rightSlot: { alignItems: 'flex-end' },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
}));
