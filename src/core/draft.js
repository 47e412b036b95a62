// Pure transitions of a draft's content. None mutates its arguments.

import isEqual from 'lodash-es/isEqual.js';

import { getEntry, isAnswered } from './answers.js';
import { buildDraftLabel } from './draftLabel.js';
import { moveAfterConfirm } from './draftNavigation.js';
import { getDraftPath, replaceAnswer } from './draftPath.js';
import { parseInput, toInput } from './inputs.js';
import { getQuestion } from './questions.js';
import { isDraftTooLarge, isResponseTooLarge } from './responseSize.js';
import { createAnswerError } from './validateAnswer.js';

export const MAX_NOTE_LENGTH = 200;

export function createDraft(survey, { id, session, startedAt }) {
  return {
    id,
    workspaceId: survey.workspaceId ?? session.workspaceId,
    interviewerId: session.userId,
    surveyId: survey.id,
    surveyVersion: survey.version,
    status: 'draft',
    startedAt,
    updatedAt: startedAt,
    answers: {},
    pendingInputs: {},
    attachments: [],
    label: '',
    attempts: 0,
    currentQuestionId: survey.questions[0].id,
    questionNumber: 1,
    reviewEditQuestionId: null,
  };
}

/** Whether the draft holds anything that the interviewer entered. */
export function hasDraftInput({ answers, pendingInputs, note }) {
  return (
    Boolean(note) ||
    Object.values(pendingInputs).some(isAnswered) ||
    Object.values(answers).some(isAnswered)
  );
}

/** Returns the unconfirmed input, or else the confirmed answer as an input. */
export function getDraftInput(question, { pendingInputs, answers }) {
  return (
    getEntry(pendingInputs, question.id) ??
    toInput(question, getEntry(answers, question.id))
  );
}

function omitEntry(entries, questionId) {
  const remainingEntries = { ...entries };
  delete remainingEntries[questionId];
  return remainingEntries;
}

/** Updates the label, and drops attachments that nothing refers to any more. */
function updateDerivedFields(survey, draft) {
  const attachments = draft.attachments.filter(
    ({ id, questionId }) =>
      getEntry(draft.answers, questionId)?.value === id ||
      getEntry(draft.pendingInputs, questionId)?.value === id,
  );
  return {
    ...draft,
    attachments:
      attachments.length === draft.attachments.length
        ? draft.attachments
        : attachments,
    label: buildDraftLabel(survey, draft),
  };
}

/**
 * Stores unconfirmed input. Input that equals the confirmed answer is not
 * pending. Returns `{ draft }`, or `{ error }` if the draft could not be stored.
 */
export function setDraftInput(survey, draft, questionId, input) {
  const confirmedInput = toInput(
    getQuestion(survey, questionId),
    getEntry(draft.answers, questionId),
  );
  const pendingInputs = isEqual(input, confirmedInput)
    ? omitEntry(draft.pendingInputs, questionId)
    : { ...draft.pendingInputs, [questionId]: input };
  const nextDraft = updateDerivedFields(survey, { ...draft, pendingInputs });
  return isDraftTooLarge(nextDraft)
    ? { error: createAnswerError('responseTooLarge') }
    : { draft: nextDraft };
}

/** Makes `attachment` its question's input. Returns as `setDraftInput` does. */
export function setDraftAttachment(survey, draft, attachment) {
  return setDraftInput(
    survey,
    { ...draft, attachments: [...draft.attachments, attachment] },
    attachment.questionId,
    { value: attachment.id },
  );
}

/**
 * Continue: parses, validates and commits the current question's input, and
 * moves on. Returns `{ draft }` or `{ error }`.
 */
export function confirmDraftInput(survey, draft) {
  const question = getQuestion(survey, draft.currentQuestionId);
  const { answer, error } = parseInput(
    question,
    getDraftInput(question, draft),
  );
  if (error) {
    return { error };
  }
  const confirmedDraft = updateDerivedFields(survey, {
    ...draft,
    answers: replaceAnswer(survey, draft, question, answer),
    pendingInputs: omitEntry(draft.pendingInputs, question.id),
  });
  return isResponseTooLarge(confirmedDraft)
    ? { error: createAnswerError('responseTooLarge') }
    : { draft: moveAfterConfirm(survey, confirmedDraft) };
}

/**
 * Finish: returns the completed response, without off-path answers and their
 * attachments. The caller has checked that Review has nothing to fix.
 */
export function buildCompletedResponse(survey, draft, completedAt) {
  const path = getDraftPath(survey, draft);
  const response = updateDerivedFields(survey, {
    ...draft,
    answers: Object.fromEntries(path.map(id => [id, draft.answers[id]])),
    pendingInputs: {},
  });
  delete response.pendingInputs;
  delete response.currentQuestionId;
  delete response.questionNumber;
  delete response.reviewEditQuestionId;
  return {
    ...response,
    status: 'completed',
    path,
    updatedAt: completedAt,
    completedAt,
  };
}

/** Returns the attachments of `previous` that `next` no longer has. */
export function findDroppedAttachments(previous, next) {
  return previous.attachments.filter(
    ({ id }) => !next.attachments.some(attachment => attachment.id === id),
  );
}
