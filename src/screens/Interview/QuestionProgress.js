import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { selectInterviewProgress } from '../../redux/interviewSelectors.js';
import { commonStyles } from '../../theme/commonStyles.js';
import { HEADER_MAX_FONT_SCALE, spacing } from '../../theme/tokens.js';

export function QuestionProgress({ questionNumber, isRequired }) {
  const { t } = useTranslation();
  const progress = useSelector(selectInterviewProgress);
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const isCompact = useIsCompact();

  if (isCompact && isKeyboardVisible) {
    return null;
  }
  return (
    <View style={[commonStyles.column, styles.container]}>
      <View style={styles.labels}>
        <AppText
          variant="label"
          color="accent"
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        >
          {t('interview.questionNumber', { questionNumber })}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        >
          {isRequired ? t('interview.required') : t('interview.optional')}
        </AppText>
      </View>
      <ProgressBar progress={progress} label={t('interview.progress')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    paddingBottom: spacing.sm,
  },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
});
