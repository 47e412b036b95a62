import {
  buildCompletedResponse,
  countCharacters,
  createDraft,
  findDroppedAttachments,
  FINISH_TAP_WINDOW_MS,
  getTimestamp,
  hasDraftInput,
  isDoubleTap,
  MAX_NOTE_LENGTH,
} from '../core/index.js';
import { createAccountThunk } from '../redux/createAccountThunk.js';
import {
  selectInterview,
  selectReviewCounts,
  selectSaveStatus,
} from '../redux/interviewSelectors.js';
import {
  interviewOpened,
  interviewStatusChanged,
} from '../redux/interviewSlice.js';
import { responseDeleted, responseSaved } from '../redux/responsesSlice.js';
import { selectSurvey } from '../redux/surveySelectors.js';
import { queueFinishedResponse } from './finishedResponses.js';
import { commitDraft } from './interviewAutosave.js';
import { InterviewError } from './interviewErrors.js';

/** Runs `operation` under `status`, and restores the status if it rejects. */
async function runWithStatus({ dispatch, getState }, status, operation) {
  const previousStatus = selectInterview(getState()).status;
  dispatch(interviewStatusChanged(status));
  try {
    return await operation();
  } catch (error) {
    dispatch(interviewStatusChanged(previousStatus));
    throw error;
  }
}

async function readSurveyVersion(storage, surveyId, version) {
  const survey = await storage.surveys.readVersion(surveyId, version);
  if (!survey) {
    throw new InterviewError(
      'survey-unavailable',
      `Version ${version} of survey ${surveyId} is not stored`,
    );
  }
  return survey;
}

async function readDraft(storage, responseId) {
  const draft = await storage.responses.readResponse(responseId);
  if (draft?.status !== 'draft') {
    throw new InterviewError(
      'draft-unavailable',
      `Response ${responseId} is not a stored draft`,
    );
  }
  return draft;
}

async function removeDraft({ dispatch, storage }, storedDraft) {
  await storage.responses.deleteDraft(storedDraft.id);
  dispatch(responseDeleted(storedDraft.id));
  await storage.attachments.deleteFiles(storedDraft.attachments);
}

/** Leaves the newest draft in storage and in the lists, or none without input. */
async function flushDraft(context, draft, discardUnsaved) {
  const { dispatch, getState, storage } = context;
  // The read queues behind the autosaves, so their outcome is known after it.
  const storedDraft = await storage.responses.readResponse(draft.id);
  const isUnsaved = selectSaveStatus(getState()) === 'failed';
  const keptDraft = isUnsaved && discardUnsaved ? storedDraft : draft;
  if (!keptDraft || !hasDraftInput(keptDraft)) {
    if (storedDraft) {
      await removeDraft(context, storedDraft);
    }
    return;
  }
  if (isUnsaved && !discardUnsaved) {
    await storage.responses.saveDraft(draft);
  }
  dispatch(responseSaved(keptDraft));
}

/**
 * Closes the interview. Resolves to false if it is busy or already closed.
 * Rejects, and stays open, if the draft cannot be stored and `discardUnsaved`
 * is not set.
 */
export const exitInterview = createAccountThunk(
  async (context, { discardUnsaved = false } = {}) => {
    const { status, draft } = selectInterview(context.getState());
    if (status !== 'open') {
      return false;
    }
    await runWithStatus(context, 'exiting', () =>
      flushDraft(context, draft, discardUnsaved),
    );
    context.dispatch(interviewStatusChanged('closed'));
    return true;
  },
);

/** `load` resolves to `{ survey, draft, isStored }`. */
async function openInterview(context, load) {
  const { dispatch, getState, services } = context;
  const { status, advancedAtMs } = selectInterview(getState());
  // An interview whose screen was unmounted without Exit is still open.
  const canOpen =
    status === 'closed' ||
    (!isDoubleTap(advancedAtMs, services.clock.now()) &&
      (await dispatch(exitInterview())));
  if (!canOpen) {
    return false;
  }
  const interview = await runWithStatus(context, 'opening', load);
  dispatch(interviewOpened({ ...interview, nowMs: services.clock.now() }));
  return context.isCurrent();
}

/** Resolves to true when the interview is open, and to false on a double tap. */
export const startInterview = createAccountThunk((context, surveyId) =>
  openInterview(context, async () => {
    const { getState, services, storage, session } = context;
    const summary = selectSurvey(getState(), surveyId);
    if (!summary?.canStart) {
      throw new InterviewError(
        'survey-unavailable',
        `Survey ${surveyId} allows no new interview (state: ${summary?.state})`,
      );
    }
    const { readyVersion } = summary;
    const survey = await readSurveyVersion(storage, surveyId, readyVersion);
    const draft = createDraft(survey, {
      id: services.createId(),
      session,
      startedAt: getTimestamp(services.clock),
    });
    return { survey, draft, isStored: false };
  }),
);

/** Opens a draft on its own survey version. Resolves as `startInterview` does. */
export const resumeInterview = createAccountThunk((context, responseId) =>
  openInterview(context, async () => {
    const { storage } = context;
    const draft = await readDraft(storage, responseId);
    const { surveyId, surveyVersion } = draft;
    const survey = await readSurveyVersion(storage, surveyId, surveyVersion);
    return { survey, draft, isStored: true };
  }),
);

/**
 * Resolves to true once the completed response is stored, and to false on a
 * double tap or with answers to fix. Rejects, with the draft intact, if the
 * write fails.
 */
export const finishInterview = createAccountThunk(async context => {
  const { dispatch, getState, services, storage } = context;
  const { status, survey, draft, advancedAtMs } = selectInterview(getState());
  if (
    status !== 'open' ||
    isDoubleTap(advancedAtMs, services.clock.now(), FINISH_TAP_WINDOW_MS) ||
    selectReviewCounts(getState()).toFix > 0
  ) {
    return false;
  }
  const completedAt = getTimestamp(services.clock);
  const response = buildCompletedResponse(survey, draft, completedAt);
  await runWithStatus(context, 'finishing', () =>
    storage.responses.completeDraft(response),
  );
  dispatch(interviewStatusChanged('closed'));
  dispatch(queueFinishedResponse(response));
  await storage.attachments.deleteFiles(
    findDroppedAttachments(draft, response),
  );
  return true;
});

function findOpenInterview({ getState }, responseId) {
  const interview = selectInterview(getState());
  const isOpen = interview.status === 'open';
  return isOpen && interview.draft.id === responseId ? interview : null;
}

/** The note labels the draft on this phone, and is never uploaded. */
export const setDraftNote = createAccountThunk(
  async (context, responseId, text) => {
    const note = text.trim();
    if (countCharacters(note) > MAX_NOTE_LENGTH) {
      throw new InterviewError(
        'note-too-long',
        `note exceeds ${MAX_NOTE_LENGTH} characters`,
      );
    }
    const interview = findOpenInterview(context, responseId);
    if (interview) {
      const draft = { ...interview.draft, note };
      await commitDraft({ ...context, interview }, draft);
      return;
    }
    const draft = { ...(await readDraft(context.storage, responseId)), note };
    await context.storage.responses.saveDraft(draft);
    context.dispatch(responseSaved(draft));
  },
);

/** Deletes a draft and its files. Rejects for a finished response. */
export const deleteDraft = createAccountThunk(async (context, responseId) => {
  const interview = findOpenInterview(context, responseId);
  if (!interview) {
    await removeDraft(context, await readDraft(context.storage, responseId));
    return;
  }
  await runWithStatus(context, 'exiting', () =>
    removeDraft(context, interview.draft),
  );
  context.dispatch(interviewStatusChanged('closed'));
});
