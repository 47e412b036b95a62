import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import {
  buildReviewItems,
  canMoveBack,
  canMoveToReview,
  countReviewItems,
  EMPTY_INPUT,
  END,
  getEntry,
  getPathSoFar,
  getQuestion,
  getQuestionIndex,
  toInput,
} from '../core/index.js';

const NO_ITEMS = Object.freeze([]);

export const selectInterview = state => state.interview;
export const selectInterviewStatus = state => state.interview.status;
export const selectInterviewSurvey = state => state.interview.survey;
export const selectSaveStatus = state => state.interview.saveStatus;
export const selectInputError = state => state.interview.inputError;

const selectDraft = state => state.interview.draft;
export const selectInterviewId = state => selectDraft(state)?.id ?? null;
export const selectInterviewNote = state => selectDraft(state)?.note ?? '';
export const selectQuestionNumber = state =>
  selectDraft(state)?.questionNumber ?? 1;
export const selectIsReviewing = state =>
  selectDraft(state)?.currentQuestionId === END;

export const selectInterviewAttachments = state =>
  selectDraft(state)?.attachments ?? NO_ITEMS;

export function selectAttachment(state, attachmentId) {
  return selectInterviewAttachments(state).find(
    ({ id }) => id === attachmentId,
  );
}

/** Returns null at Review. */
export function selectCurrentQuestion({ interview: { survey, draft } }) {
  return (draft && getQuestion(survey, draft.currentQuestionId)) ?? null;
}

/** Uses the position in the survey: the path ahead depends on later answers. */
export function selectInterviewProgress({ interview: { survey, draft } }) {
  const index = draft && getQuestionIndex(survey, draft.currentQuestionId);
  return typeof index === 'number'
    ? (index + 1) / (survey.questions.length + 1)
    : 1;
}

export function selectCanGoBack({ interview: { draft } }) {
  return draft !== null && canMoveBack(draft);
}

export const selectCanReview = createSelector(
  [selectInterviewSurvey, selectDraft],
  (survey, draft) => draft !== null && canMoveToReview(survey, draft),
);

const toStableInput = weakMapMemoize(toInput);

export function selectInput({ interview: { survey, draft } }, questionId) {
  const question = draft && getQuestion(survey, questionId);
  if (!question) {
    return EMPTY_INPUT;
  }
  return (
    getEntry(draft.pendingInputs, questionId) ??
    toStableInput(question, getEntry(draft.answers, questionId))
  );
}

export function selectCascadeLevels({ interview: { survey } }, questionId) {
  const listId = survey && getQuestion(survey, questionId)?.cascadeListId;
  return listId ? survey.cascadeLists[listId].levels : NO_ITEMS;
}

export const selectReviewItems = createSelector(
  [selectInterviewSurvey, selectDraft],
  (survey, draft) => (draft ? buildReviewItems(survey, draft) : NO_ITEMS),
);

export const selectReviewCounts = createSelector(
  [selectReviewItems],
  countReviewItems,
);

export const selectJumpItems = createSelector(
  [selectInterviewSurvey, selectDraft, selectReviewItems],
  (survey, draft, items) =>
    draft ? items.slice(0, getPathSoFar(survey, draft).length) : NO_ITEMS,
);
