import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { spacing } from '../../../theme/tokens.js';
import { SaveFailureBanner } from '../SaveFailureBanner.js';
import { isRightToLeft } from './isRightToLeft.js';
import { SurveyText } from './SurveyText.js';

/** A longer question is set in smaller type. */
export const MAX_SHORT_QUESTION_LENGTH = 120;

/** From this scale on, long words in the larger type overflow a small phone. */
const LARGE_FONT_SCALE = 1.5;

/** The question, the survey's hint, and the app's `instruction` for its type. */
export const QuestionPrompt = memo(function QuestionPrompt({
  question,
  instruction,
}) {
  const { fontScale } = useWindowDimensions();
  const isLong = question.label.length > MAX_SHORT_QUESTION_LENGTH;
  const variant =
    isLong || fontScale >= LARGE_FONT_SCALE ? 'subheading' : 'heading';
  return (
    <View style={styles.container}>
      <SaveFailureBanner />
      <SurveyText role="heading" variant={variant}>
        {question.label}
      </SurveyText>
      {question.hint !== '' && <SurveyText>{question.hint}</SurveyText>}
      {Boolean(instruction) && (
        <AppText
          color="textSecondary"
          style={isRightToLeft(question.label) && styles.rightAligned}
        >
          {instruction}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: 6, marginBottom: spacing.gutter },
  rightAligned: { textAlign: 'right' },
});
