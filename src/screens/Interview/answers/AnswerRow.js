import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { CardSegment } from '../../../components/CardSegment.js';
import { Icon } from '../../../components/Icon.js';
import { Touchable } from '../../../components/Touchable.js';
import { commonStyles } from '../../../theme/commonStyles.js';
import { spacing } from '../../../theme/tokens.js';
import { NumberBadge } from '../controls/NumberBadge.js';
import { SurveyText } from '../controls/SurveyText.js';

/**
 * One question and its answer, as a segment of a card. With `onEdit`, which
 * takes the question id, the row is a button. `children` go below the answer.
 */
export const AnswerRow = memo(function AnswerRow({
  question,
  questionNumber,
  questionCount,
  answerText,
  errorText,

  onEdit,
  children,
}) {
  const { t } = useTranslation();

  const content = (
    <>
      <NumberBadge number={questionNumber} />
      <View style={styles.texts}>
        <SurveyText
          variant="caption"
          color="textSecondary"
          numberOfLines={onEdit ? 3 : undefined}
        >
          {question.label}
        </SurveyText>
        {answerText !== '' && (
          <SurveyText variant="bodyStrong">{answerText}</SurveyText>
        )}
        {answerText === '' && !errorText && (
          <AppText color="textSecondary">
            {t('interview.review.blankAnswer')}
          </AppText>
        )}
        {errorText && (
          <View style={styles.error}>
            <Icon name="alert-circle" size={18} color="error" />
            <AppText
              variant="captionStrong"
              color="error"
              style={commonStyles.fill}
            >
              {errorText}
            </AppText>
          </View>
        )}
        {children}
      </View>
    </>
  );

  return (
    <CardSegment
      isFirst={questionNumber === 1}
      isLast={questionNumber === questionCount}
    >
      {onEdit ? (
        <Touchable
          accessibilityHint={t('interview.review.editHint')}
          onPress={() => onEdit(question.id)}
          style={styles.row}
        >
          {content}
          <Icon name="create-outline" size={20} color="accent" />
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.gap,
    paddingVertical: 14,
  },
  texts: { flex: 1, gap: 2 },
  error: { flexDirection: 'row', gap: 6, marginTop: 2 },
});
