import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash-es/orderBy.js';
import { isConnectionError } from '../core/errors.js';
import { createStableSelector } from './createStableSelector.js';
import { selectCountsBySurvey } from './responsesSlice.js';

function getDownloadState(summary, isDownloading, error) {
  if (!summary.isAssigned) {
    return 'unassigned';
  }
  if (summary.status === 'closed') {
    return 'closed';
  }
  if (summary.problems.length > 0) {
    return 'needsFix';
  }
  if (summary.readyVersion === summary.version) {
    return 'ready';
  }
  if (isDownloading) {
    return summary.readyVersion === null ? 'downloading' : 'updating';
  }
  return error && !isConnectionError(error) ? 'failed' : 'paused';
}

function describeSurvey(summary, downloadingIds, downloadFailures) {
  const { id, title, description, readyVersion, problems } = summary;
  const isDownloading = downloadingIds.includes(id);
  const failure = downloadFailures.find(({ surveyId }) => surveyId === id);
  const error = isDownloading ? null : failure?.error ?? null;
  const state = getDownloadState(summary, isDownloading, error);
  const isEnded = state === 'closed' || state === 'unassigned';
  const shownVersion = summary.storedVersions.find(
    ({ version }) => version === (readyVersion ?? summary.version),
  );
  return {
    id,
    title,
    description,
    version: summary.version,
    readyVersion,
    questionCount: shownVersion?.questionCount ?? 0,
    state,
    isEnded,
    canStart: readyVersion !== null && !isEnded,
    progress: summary.progress,
    error,
    problems,
  };
}

/** Every stored survey by title, with the closed and unassigned ones last. */
export const selectAllSurveys = createSelector(
  [
    state => state.surveys.summaries,
    state => state.surveys.downloadingIds,
    state => state.surveys.downloadFailures,
  ],
  (summaries, downloadingIds, downloadFailures) =>
    orderBy(
      summaries.map(summary =>
        describeSurvey(summary, downloadingIds, downloadFailures),
      ),
      [survey => survey.isEnded, survey => survey.title.toLowerCase()],
    ),
);

export const selectSurvey = (state, surveyId) =>
  selectAllSurveys(state).find(survey => survey.id === surveyId);

const hasUnsyncedResponses = counts =>
  counts !== undefined &&
  counts.draft + counts.completed + counts.uploading + counts.failed > 0;

/** An unassigned survey is listed while it has a draft or an unsynced response. */
export const selectSurveys = createStableSelector(
  [selectAllSurveys, selectCountsBySurvey],
  (surveys, countsBySurvey) =>
    surveys.filter(
      survey =>
        survey.state !== 'unassigned' ||
        hasUnsyncedResponses(countsBySurvey[survey.id]),
    ),
);
