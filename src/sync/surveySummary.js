/**
 * A summary is what startup reads of a survey:
 *
 * - `id`, `workspaceId`, `title`, `description`, `status`, `isAssigned`
 * - `version`: the newest that the office has published
 * - `readyVersion`: the one that new interviews use, or null
 * - `problems`: why `version` cannot be used
 * - `progress`: `{ completedPartCount, partCount }` of its lists, or null
 * - `storedVersions`: `{ version, questionCount, listIds, pinnedLists, isReady }`
 */
import { getCascadeListIds } from '../core/index.js';
import { surveySummariesChanged } from '../redux/surveysSlice.js';

const readText = (value, fallback) =>
  typeof value === 'string' && value !== '' ? value : fallback;

export function getStoredVersion(summary, version) {
  return summary?.storedVersions.find(stored => stored.version === version);
}

/** Whether the newest version is usable and still waits for cascade lists. */
export function needsDownload(summary) {
  return (
    summary.isAssigned &&
    summary.status !== 'closed' &&
    summary.problems.every(problem => problem.code === 'missingList') &&
    getStoredVersion(summary, summary.version)?.isReady === false
  );
}

export function describeVersion(survey) {
  const listIds = getCascadeListIds(survey);
  return {
    version: survey.version,
    questionCount: survey.questions.length,
    listIds,
    pinnedLists: [],
    isReady: listIds.length === 0,
  };
}

/** Applies a downloaded `document`; `newVersion` is null unless it is stored with it. */
export function applyDocument(previous, document, problems, newVersion) {
  const storedVersions = [
    ...(previous?.storedVersions ?? []),
    ...(newVersion ? [newVersion] : []),
  ];
  const version = Number.isInteger(document.version) ? document.version : 1;
  const isReady =
    problems.length === 0 &&
    getStoredVersion({ storedVersions }, version).isReady;
  return {
    id: document.id,
    workspaceId: document.workspaceId,
    title: readText(document.title, document.id),
    description: readText(document.description, ''),
    status: document.status === 'closed' ? 'closed' : 'active',
    isAssigned: true,
    version,
    readyVersion: isReady ? version : previous?.readyVersion ?? null,
    problems,
    progress: previous?.version === version ? previous.progress : null,
    storedVersions,
  };
}

export function updateStoredVersion(summary, version, changes) {
  return {
    ...summary,
    storedVersions: summary.storedVersions.map(stored =>
      stored.version === version ? { ...stored, ...changes } : stored,
    ),
  };
}

/** Stores `update(summary)` with an optional `surveyVersion`, and shows it. */
export async function storeSummary(context, surveyId, update, surveyVersion) {
  const { dispatch, storage } = context;
  await storage.surveys.updateSummary(surveyId, update, surveyVersion);
  dispatch(surveySummariesChanged(storage.surveys.getSummaries()));
}
