import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import {
  selectCurrentQuestion,
  selectQuestionNumber,
} from '../../redux/interviewSelectors.js';
import { QuestionInput } from './inputs/QuestionInput.js';
import { QuestionProgress } from './QuestionProgress.js';
import { QuestionTransition } from './QuestionTransition.js';
import { useRetainedSelector } from './useRetainedSelector.js';

const selectShownQuestionNumber = state =>
  selectCurrentQuestion(state) && selectQuestionNumber(state);

export const CurrentQuestion = memo(function CurrentQuestion() {
  const { t } = useTranslation();
  const question = useRetainedSelector(selectCurrentQuestion);
  const questionNumber = useRetainedSelector(selectShownQuestionNumber);

  useAnnouncement(
    question &&
      t('interview.questionAnnouncement', {
        questionNumber,
        label: question.label,
      }),
  );

  if (!question) {
    return null;
  }
  return (
    <>
      <QuestionProgress
        questionNumber={questionNumber}
        isRequired={question.required}
      />
      <QuestionTransition questionNumber={questionNumber}>
        <QuestionInput key={question.id} question={question} />
      </QuestionTransition>
    </>
  );
});
