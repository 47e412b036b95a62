import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { spacing } from '../../../theme/tokens.js';
import { SaveFailureBanner } from '../SaveFailureBanner.js';
import { SurveyText } from './SurveyText.js';

/** A longer question is set in smaller type. */
export const MAX_SHORT_QUESTION_LENGTH = 120;

/** The question, the survey's hint, and the app's `instruction` for its type. */
export const QuestionPrompt = memo(function QuestionPrompt({
  question,
  instruction,
}) {
  const isLong = question.label.length > MAX_SHORT_QUESTION_LENGTH;
  return (
    <View style={styles.container}>
      <SaveFailureBanner />
      <SurveyText role="heading" variant={isLong ? 'subheading' : 'heading'}>
        {question.label}
      </SurveyText>
      {question.hint !== '' && <SurveyText>{question.hint}</SurveyText>}
      {Boolean(instruction) && (
        <AppText color="textSecondary">{instruction}</AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: 6, marginBottom: spacing.gutter },
});
