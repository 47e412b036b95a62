import {
  findDroppedAttachments,
  getTimestamp,
  hasDraftInput,
} from '../core/index.js';
import { createAccountThunk } from '../redux/createAccountThunk.js';
import { selectInterview } from '../redux/interviewSelectors.js';
import { draftChanged, draftSaveSettled } from '../redux/interviewSlice.js';
import {
  responseSaved,
  selectUnsyncedSummary,
} from '../redux/responsesSlice.js';

/**
 * A thunk that runs only while the open interview accepts changes, and gives
 * undefined otherwise. Its context also has `interview`, the slice's state.
 */
export function createOpenInterviewThunk(run) {
  return createAccountThunk(async (context, ...args) => {
    const interview = selectInterview(context.getState());
    return interview.status === 'open'
      ? run({ ...context, interview }, ...args)
      : undefined;
  });
}

/** Writes `draft` and records the outcome. Resolves to whether it is stored. */
export async function writeDraft({ dispatch, getState, storage }, draft) {
  const responseId = draft.id;
  try {
    await storage.responses.saveDraft(draft);
  } catch {
    dispatch(draftSaveSettled({ responseId, saveStatus: 'failed' }));
    return false;
  }
  dispatch(draftSaveSettled({ responseId, saveStatus: 'saved' }));
  // The draft lists are hidden behind the interview, so they are told of a new
  // draft now and of its changes on exit, not on each keystroke.
  if (!selectUnsyncedSummary(getState(), responseId)) {
    dispatch(responseSaved(draft));
  }
  return true;
}

/**
 * Shows `nextDraft` at once, then stores it, then deletes the files that it
 * dropped. `uiState` may set the slice's `inputError` and `advancedAtMs`.
 */
export async function commitDraft(context, nextDraft, uiState) {
  const { dispatch, services, storage, interview } = context;
  const draft = { ...nextDraft, updatedAt: getTimestamp(services.clock) };
  dispatch(draftChanged({ draft, ...uiState }));
  const hasNothingToStore =
    interview.saveStatus === 'empty' &&
    !hasDraftInput(interview.draft) &&
    !hasDraftInput(draft);
  if (!hasNothingToStore && (await writeDraft(context, draft))) {
    const attachments = findDroppedAttachments(interview.draft, draft);
    await storage.attachments.deleteFiles(attachments);
  }
}

/** Repeats a failed save. Resolves to false if the draft is still not stored. */
export const saveInterview = createAccountThunk(async context => {
  const { status, saveStatus, draft } = selectInterview(context.getState());
  return status === 'open' && saveStatus === 'failed'
    ? writeDraft(context, draft)
    : true;
});
