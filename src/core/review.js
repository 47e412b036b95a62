import { getEntry, isAnswered } from './answers.js';
import { getDraftPath } from './draftPath.js';
import { getQuestion } from './questions.js';
import { createAnswerError, validateAnswer } from './validateAnswer.js';

function findReviewError(question, answer, pendingInput) {
  if (pendingInput) {
    return createAnswerError('unconfirmed');
  }
  return answer
    ? validateAnswer(question, answer)
    : createAnswerError('notAsked');
}

function getReviewStatus(answer, error) {
  if (error) {
    return 'toFix';
  }
  return isAnswered(answer) ? 'answered' : 'blank';
}

/**
 * Returns one item per question on the path of a draft or a finished response.
 * Unconfirmed input counts as `toFix`, so that Finish never drops it silently.
 */
export function buildReviewItems(survey, response) {
  const { answers, pendingInputs = {} } = response;
  const path = response.path ?? getDraftPath(survey, response);
  return path.map((questionId, index) => {
    const question = getQuestion(survey, questionId);
    const answer = getEntry(answers, questionId);
    const pendingInput = getEntry(pendingInputs, questionId);
    const error = findReviewError(question, answer, pendingInput);
    const status = getReviewStatus(answer, error);
    return { question, questionNumber: index + 1, answer, status, error };
  });
}

export function countReviewItems(items) {
  const counts = { answered: 0, blank: 0, toFix: 0 };
  for (const { status } of items) {
    counts[status] += 1;
  }
  return counts;
}
