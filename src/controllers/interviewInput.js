import {
  getDraftInput,
  getQuestion,
  mergeInput,
  parseInput,
  setDraftInput,
} from '../core/index.js';
import { selectInput } from '../redux/interviewSelectors.js';
import { inputRefused } from '../redux/interviewSlice.js';
import { commitDraft, createOpenInterviewThunk } from './interviewAutosave.js';

/** Input clears an error, except that a matrix keeps its missing rows marked. */
function getRemainingError(inputError, question, input) {
  return inputError?.code === 'matrixIncomplete' && question.type === 'matrix'
    ? parseInput(question, input).error
    : null;
}

/** Merges `changes` into the question's unconfirmed input, and autosaves. */
export const changeInput = createOpenInterviewThunk(
  async (context, questionId, changes) => {
    const { survey, draft, inputError } = context.interview;
    const question = getQuestion(survey, questionId);
    const input = mergeInput(question, getDraftInput(question, draft), changes);
    const result = setDraftInput(survey, draft, questionId, input);
    if (result.error) {
      context.dispatch(inputRefused(result.error));
      return;
    }
    await commitDraft(context, result.draft, {
      inputError: getRemainingError(inputError, question, input),
    });
  },
);

export function clearInput(questionId) {
  return changeInput(questionId, { value: null });
}

// These two read the input from the store, so that a tap that arrives before
// the previous one has rendered does not undo it.

export function toggleOption(questionId, optionId) {
  return (dispatch, getState) => {
    const optionIds = selectInput(getState(), questionId).value ?? [];
    const value = optionIds.includes(optionId)
      ? optionIds.filter(id => id !== optionId)
      : [...optionIds, optionId];
    return dispatch(changeInput(questionId, { value }));
  };
}

/** A null `optionId` clears the row. */
export function selectMatrixCell(questionId, rowIndex, optionId) {
  return (dispatch, getState) => {
    const value = { ...selectInput(getState(), questionId).value };
    if (optionId === null) {
      delete value[rowIndex];
    } else {
      value[rowIndex] = optionId;
    }
    return dispatch(changeInput(questionId, { value }));
  };
}
