import { View } from 'react-native';
import { useInsetPadding } from '../hooks/useInsetPadding.js';
import { commonStyles } from '../theme/commonStyles.js';
import { createStyleHook } from '../theme/createStyleHook.js';
import { HEADER_MAX_FONT_SCALE, radius, spacing } from '../theme/tokens.js';
import { AppText } from './AppText.js';

/** The tall header of a screen that has no back button. */
export function HeroHeader({ overline, title, actions, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.hero, useInsetPadding({ top: true })]}>
      <View style={[commonStyles.content, styles.content]}>
        <View style={styles.titleRow}>
          <View style={commonStyles.fill}>
            {overline ? (
              <AppText
                variant="caption"
                color="onHeaderSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
              >
                {overline}
              </AppText>
            ) : null}
            <AppText
              role="heading"
              variant="title"
              color="onHeader"
              maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            >
              {title}
            </AppText>
          </View>
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  hero: {
    backgroundColor: colors.header,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  content: { paddingTop: spacing.gap, paddingBottom: 20 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
