import { createSlice } from '@reduxjs/toolkit';
import { sessionOpened } from './sessionSlice.js';

export const surveysSlice = createSlice({
  name: 'surveys',
  initialState: {
    workspaceName: null,
    summaries: [],
    listStatus: { hasLoaded: false, isRefreshing: false, error: null },
    /** Surveys whose cascade lists are being fetched, or wait for their turn. */
    downloadingIds: [],
    /** `{ surveyId, error }` for each download whose last attempt failed. */
    downloadFailures: [],
  },
  reducers: {
    workspaceNameLoaded(state, { payload: workspaceName }) {
      state.workspaceName = workspaceName;
    },
    surveySummariesChanged(state, { payload: summaries }) {
      state.summaries = summaries;
    },
    surveyListStatusChanged(state, { payload: changes }) {
      Object.assign(state.listStatus, changes);
    },
    downloadsStarted(state, { payload: surveyIds }) {
      state.downloadingIds = [
        ...new Set([...state.downloadingIds, ...surveyIds]),
      ];
    },
    downloadEnded(state, { payload: { surveyId, error } }) {
      state.downloadingIds = state.downloadingIds.filter(id => id !== surveyId);
      state.downloadFailures = state.downloadFailures.filter(
        failure => failure.surveyId !== surveyId,
      );
      if (error) {
        state.downloadFailures.push({ surveyId, error });
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionOpened, (state, { payload }) => {
      state.workspaceName = payload.account.workspaceName;
      state.summaries = payload.surveySummaries;
      state.listStatus.hasLoaded = payload.account.surveyQuery !== null;
    });
  },
});

export const {
  workspaceNameLoaded,
  surveySummariesChanged,
  surveyListStatusChanged,
  downloadsStarted,
  downloadEnded,
} = surveysSlice.actions;

export const selectWorkspaceName = state => state.surveys.workspaceName;
export const selectSurveyListStatus = state => state.surveys.listStatus;
