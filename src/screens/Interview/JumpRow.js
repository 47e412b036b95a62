import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/Touchable.js';
import { commonStyles } from '../../theme/commonStyles.js';
import { createStyleHook } from '../../theme/createStyleHook.js';
import { radius, spacing } from '../../theme/tokens.js';
import { NumberBadge } from './controls/NumberBadge.js';
import { SurveyText } from './controls/SurveyText.js';

export function JumpRow({ item, answerText, isCurrent, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { question, questionNumber, status } = item;

  function getSummary() {
    if (isCurrent) {
      return { text: t('interview.jump.current'), color: 'accent' };
    }
    if (status === 'toFix') {
      return { text: t('interview.review.toFix'), color: 'error' };
    }
    return {
      text: answerText || t('interview.review.blankAnswer'),
      color: 'textSecondary',
    };
  }
  const summary = getSummary();

  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <NumberBadge number={questionNumber} isFilled={isCurrent} />
      <View style={commonStyles.fill}>
        <SurveyText variant="bodyStrong" numberOfLines={2}>
          {question.label}
        </SurveyText>
        <SurveyText variant="caption" color={summary.color} numberOfLines={1}>
          {summary.text}
        </SurveyText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.gap,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.gap,
    borderRadius: radius.option,
  },
  currentRow: { backgroundColor: colors.accentTint },
}));
