import { createSelector, createSlice } from '@reduxjs/toolkit';
import keyBy from 'lodash-es/keyBy.js';
import orderBy from 'lodash-es/orderBy.js';
import { getLocalDayKey, summarizeResponse } from '../core/responseSummary.js';
import { createStableSelector } from './createStableSelector.js';
import { sessionOpened } from './sessionSlice.js';

/** An upload that a process end interrupted returns to the queue. */
function requeueInterruptedUpload(summary) {
  return summary.status === 'uploading'
    ? { ...summary, status: 'completed' }
    : summary;
}

export const responsesSlice = createSlice({
  name: 'responses',
  initialState: {
    /** Summaries of the drafts and of the finished responses that are not synced. */
    unsyncedById: {},
    counters: {
      syncedSurveys: [],
      lastFinishDay: { dayKey: null, finishedCount: 0 },
    },
    unreadableCount: 0,
    /** Finished responses whose upload waits for the GPS reading. */
    heldIds: [],
    confirmation: null,
  },
  reducers: {
    responseSaved: {
      prepare: response => ({ payload: summarizeResponse(response) }),
      reducer(state, { payload: summary }) {
        state.unsyncedById[summary.id] = summary;
      },
    },
    /** For a response whose record could not be read. */
    responseFailed(state, { payload: summary }) {
      state.unsyncedById[summary.id] = summary;
    },
    responseDeleted(state, { payload: responseId }) {
      delete state.unsyncedById[responseId];
    },
    responseFinished(state, { payload: { summary, counters } }) {
      state.unsyncedById[summary.id] = summary;
      state.counters = counters;
      state.heldIds.push(summary.id);
      state.confirmation = {
        responseId: summary.id,
        surveyId: summary.surveyId,
        positionStatus: 'off',
      };
    },
    positionStatusChanged(state, { payload: { responseId, positionStatus } }) {
      if (state.confirmation?.responseId === responseId) {
        state.confirmation.positionStatus = positionStatus;
      }
    },
    responseReleased(state, { payload: responseId }) {
      state.heldIds = state.heldIds.filter(id => id !== responseId);
    },
    responseSynced(state, { payload: { responseId, counters } }) {
      delete state.unsyncedById[responseId];
      state.counters = counters;
    },
    finishConfirmationCleared(state) {
      state.confirmation = null;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionOpened, (state, { payload }) => {
      state.unsyncedById = keyBy(
        payload.responseSummaries.map(requeueInterruptedUpload),
        'id',
      );
      state.counters = payload.counters;
      state.unreadableCount = payload.unreadableCount;
    });
  },
});

export const {
  responseSaved,
  responseFailed,
  responseDeleted,
  responseFinished,
  positionStatusChanged,
  responseReleased,
  responseSynced,
  finishConfirmationCleared,
} = responsesSlice.actions;

const ZERO_COUNTS = {
  draft: 0,
  completed: 0,
  uploading: 0,
  synced: 0,
  failed: 0,
};

export const selectUnsyncedSummary = (state, responseId) =>
  state.responses.unsyncedById[responseId];
export const selectHeldIds = state => state.responses.heldIds;
export const selectUnreadableCount = state => state.responses.unreadableCount;

const selectUnsyncedSummaries = createSelector(
  state => state.responses.unsyncedById,
  unsyncedById => Object.values(unsyncedById),
);

/** The finished responses that the office has not confirmed, oldest first. */
export const selectQueuedResponses = createSelector(
  selectUnsyncedSummaries,
  summaries =>
    orderBy(
      summaries.filter(summary => summary.status !== 'draft'),
      'completedAt',
    ),
);

export const selectDrafts = createSelector(
  [selectUnsyncedSummaries, (state, surveyId) => surveyId],
  (summaries, surveyId) =>
    orderBy(
      summaries.filter(
        summary => summary.status === 'draft' && summary.surveyId === surveyId,
      ),
      'updatedAt',
      'desc',
    ),
);

export const selectFailedResponses = createStableSelector(
  selectUnsyncedSummaries,
  summaries => summaries.filter(summary => summary.status === 'failed'),
);

export const selectNextAttemptAt = createSelector(
  selectFailedResponses,
  summaries =>
    summaries
      .map(summary => summary.nextAttemptAt)
      .filter(Boolean)
      .sort()[0] ?? null,
);

export const selectCountsBySurvey = createStableSelector(
  [selectUnsyncedSummaries, state => state.responses.counters.syncedSurveys],
  (summaries, syncedSurveys) => {
    const countsBySurvey = Object.create(null);
    for (const { surveyId, syncedCount } of syncedSurveys) {
      countsBySurvey[surveyId] = { ...ZERO_COUNTS, synced: syncedCount };
    }
    for (const { surveyId, status } of summaries) {
      countsBySurvey[surveyId] ??= { ...ZERO_COUNTS };
      countsBySurvey[surveyId][status] += 1;
    }
    return countsBySurvey;
  },
);

export const selectSurveyCounts = (state, surveyId) =>
  selectCountsBySurvey(state)[surveyId] ?? ZERO_COUNTS;

export const selectTotalCounts = createSelector(
  selectCountsBySurvey,
  countsBySurvey => {
    const totals = { ...ZERO_COUNTS };
    for (const counts of Object.values(countsBySurvey)) {
      for (const status of Object.keys(totals)) {
        totals[status] += counts[status];
      }
    }
    return totals;
  },
);

/** Counts the interviews finished on the local calendar day of `nowMs`. */
export function selectFinishedCount(state, nowMs) {
  const { dayKey, finishedCount } = state.responses.counters.lastFinishDay;
  return dayKey === getLocalDayKey(nowMs) ? finishedCount : 0;
}

export const selectFinishConfirmation = createStableSelector(
  [
    state => state.responses.confirmation,
    state => state.responses.unsyncedById,
  ],
  (confirmation, unsyncedById) =>
    confirmation && {
      ...confirmation,
      status: unsyncedById[confirmation.responseId]?.status ?? 'synced',
    },
);
