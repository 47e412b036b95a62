import {
  confirmDraftInput,
  END,
  isDoubleTap,
  moveBack,
  moveToQuestion,
  moveToReview,
  moveToReviewEdit,
} from '../core/index.js';
import { inputRefused } from '../redux/interviewSlice.js';
import { commitDraft, createOpenInterviewThunk } from './interviewAutosave.js';

/**
 * Confirms the input of `questionId`, the question on screen. The second tap
 * of a double tap is ignored: either it names the previous question, or it
 * lands on the next one before that question could have been read.
 */
export const continueInterview = createOpenInterviewThunk(
  async (context, questionId) => {
    const { survey, draft, advancedAtMs } = context.interview;
    const nowMs = context.services.clock.now();
    if (
      questionId !== draft.currentQuestionId ||
      questionId === END ||
      isDoubleTap(advancedAtMs, nowMs)
    ) {
      return;
    }
    const result = confirmDraftInput(survey, draft);
    if (result.error) {
      context.dispatch(inputRefused(result.error));
      return;
    }
    await commitDraft(context, result.draft, { advancedAtMs: nowMs });
  },
);

function createMoveThunk(move) {
  return createOpenInterviewThunk(async (context, questionId) => {
    const { survey, draft } = context.interview;
    const nextDraft = move(survey, draft, questionId);
    if (nextDraft !== draft) {
      await commitDraft(context, nextDraft);
    }
  });
}

export const goBack = createMoveThunk(moveBack);
export const jumpToQuestion = createMoveThunk(moveToQuestion);
export const editFromReview = createMoveThunk(moveToReviewEdit);
export const openReview = createMoveThunk(moveToReview);
