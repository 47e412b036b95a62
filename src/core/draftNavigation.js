// Pure transitions of a draft's position. `currentQuestionId` is END at Review.
// `reviewEditQuestionId` is the question opened from Review, until the
// interview returns there. A move that is not possible returns the same draft.

import { findFirstUnaskedId, getDraftPath, getPathSoFar } from './draftPath.js';
import { END } from './questions.js';

function moveTo(survey, draft, questionId) {
  const path = getDraftPath(survey, draft);
  const isReview = questionId === END;
  return {
    ...draft,
    currentQuestionId: questionId,
    questionNumber: isReview ? path.length : path.indexOf(questionId) + 1,
    reviewEditQuestionId: isReview ? null : draft.reviewEditQuestionId,
  };
}

/** After an edit from Review, only newly reachable questions are asked. */
export function moveAfterConfirm(survey, draft) {
  const nextId =
    draft.reviewEditQuestionId === null
      ? getDraftPath(survey, draft)[draft.questionNumber] ?? END
      : findFirstUnaskedId(survey, draft);
  return moveTo(survey, draft, nextId);
}

export function canMoveBack(draft) {
  return (
    draft.questionNumber > 1 ||
    draft.currentQuestionId === END ||
    draft.currentQuestionId === draft.reviewEditQuestionId
  );
}

export function moveBack(survey, draft) {
  if (!canMoveBack(draft)) {
    return draft;
  }
  if (draft.currentQuestionId === draft.reviewEditQuestionId) {
    return moveTo(survey, draft, END);
  }
  const previousId =
    draft.currentQuestionId === END
      ? getPathSoFar(survey, draft).slice(-1)[0]
      : getDraftPath(survey, draft)[draft.questionNumber - 2];
  return moveTo(survey, draft, previousId);
}

export function moveToQuestion(survey, draft, questionId) {
  return getPathSoFar(survey, draft).includes(questionId)
    ? moveTo(survey, draft, questionId)
    : draft;
}

export function moveToReviewEdit(survey, draft, questionId) {
  const canEdit =
    draft.currentQuestionId === END &&
    getDraftPath(survey, draft).includes(questionId);
  return canEdit
    ? moveTo(survey, { ...draft, reviewEditQuestionId: questionId }, questionId)
    : draft;
}

export function canMoveToReview(survey, draft) {
  return (
    draft.reviewEditQuestionId !== null ||
    findFirstUnaskedId(survey, draft) === END
  );
}

export function moveToReview(survey, draft) {
  return canMoveToReview(survey, draft) ? moveTo(survey, draft, END) : draft;
}
