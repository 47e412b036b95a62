/**
 * The index lets startup find the unsynced responses and the counters without
 * scanning keys. It is written in the same batch as the response it describes.
 */
import union from 'lodash-es/union.js';
import { getLocalDayKey } from '../core/responseSummary.js';

export const EMPTY_INDEX = {
  unsyncedIds: [],
  /** `{ surveyId, syncedCount, storedCount, storedVersions }` for each survey. */
  syncedSurveys: [],
  lastFinishDay: { dayKey: null, finishedCount: 0 },
};

export function addUnsyncedId(index, responseId) {
  return { ...index, unsyncedIds: union(index.unsyncedIds, [responseId]) };
}

export function removeUnsyncedId(index, responseId) {
  return {
    ...index,
    unsyncedIds: index.unsyncedIds.filter(id => id !== responseId),
  };
}

export function countFinishedResponse(index, response) {
  const dayKey = getLocalDayKey(response.completedAt);
  const { lastFinishDay } = index;
  const previousCount =
    lastFinishDay.dayKey === dayKey ? lastFinishDay.finishedCount : 0;
  return {
    ...addUnsyncedId(index, response.id),
    lastFinishDay: { dayKey, finishedCount: previousCount + 1 },
  };
}

export function countSyncedResponse(index, { id, surveyId, surveyVersion }) {
  const previous = index.syncedSurveys.find(
    entry => entry.surveyId === surveyId,
  );
  return {
    ...removeUnsyncedId(index, id),
    syncedSurveys: [
      ...index.syncedSurveys.filter(entry => entry !== previous),
      {
        surveyId,
        syncedCount: (previous?.syncedCount ?? 0) + 1,
        storedCount: (previous?.storedCount ?? 0) + 1,
        storedVersions: union(previous?.storedVersions, [surveyVersion]),
      },
    ],
  };
}

/** Records that no synced response is stored any more. The counts remain. */
export function clearStoredCounts(index) {
  return {
    ...index,
    syncedSurveys: index.syncedSurveys.map(entry => ({
      ...entry,
      storedCount: 0,
      storedVersions: [],
    })),
  };
}
