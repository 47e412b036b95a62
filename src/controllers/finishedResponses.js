import orderBy from 'lodash-es/orderBy.js';
import { StorageError } from '../core/errors.js';
import { summarizeResponse } from '../core/responseSummary.js';
import { createAccountThunk } from '../redux/createAccountThunk.js';
import {
  positionStatusChanged,
  responseFinished,
  responseReleased,
  selectQueuedResponses,
  selectUnsyncedSummary,
} from '../redux/responsesSlice.js';
import { runWithDeadline } from '../sync/scheduling.js';
import { runSync } from './sync.js';

const POSITION_TIMEOUT_MS = 15_000;
const LOCATION_ALLOWED_STATUSES = ['allowed', 'approximate'];

/** The upload waits for this, so it does not rely on the native timeout alone. */
function readPosition({ clock, geolocation }) {
  return runWithDeadline({ clock, budgetMs: POSITION_TIMEOUT_MS }, () =>
    geolocation.readPosition({ timeoutMs: POSITION_TIMEOUT_MS }),
  );
}

/** Returns the position status that the confirmation shows. */
async function addPosition({ dispatch, services, storage }, responseId) {
  const status = await services.permissions.checkPermission('location');
  if (!LOCATION_ALLOWED_STATUSES.includes(status)) {
    return 'off';
  }
  dispatch(positionStatusChanged({ responseId, positionStatus: 'waiting' }));
  const gps = await readPosition(services);
  if (gps === null) {
    return 'unavailable';
  }
  await storage.responses.updateResponse(responseId, response => ({
    ...response,
    gps,
  }));
  return 'saved';
}

/**
 * Takes over a response that has just been stored as completed. It is held out
 * of the queue during the GPS reading, so its payload never changes afterwards.
 */
export const queueFinishedResponse = createAccountThunk(
  async (context, response) => {
    const { dispatch, storage } = context;
    dispatch(
      responseFinished({
        summary: summarizeResponse(response),
        counters: storage.responses.getCounters(),
      }),
    );
    const responseId = response.id;
    const positionStatus = await addPosition(context, responseId).catch(
      () => 'unavailable',
    );
    dispatch(positionStatusChanged({ responseId, positionStatus }));
    dispatch(responseReleased(responseId));
    await dispatch(runSync());
  },
);

/** Returns the summaries of a survey's stored finished responses, newest first. */
export const loadFinishedResponses = createAccountThunk(
  async ({ getState, storage }, surveyId) => {
    const queued = selectQueuedResponses(getState()).filter(
      summary => summary.surveyId === surveyId,
    );
    const synced = await storage.responses.listSyncedSummaries(surveyId);
    // A response that synced during the read is in both lists.
    const summariesById = new Map(
      [...queued, ...synced].map(summary => [summary.id, summary]),
    );
    return orderBy([...summariesById.values()], 'completedAt', 'desc');
  },
);

export const loadFinishedResponse = createAccountThunk(
  async ({ getState, storage }, responseId) => {
    const stored = await storage.responses.readResponse(responseId);
    if (stored === null) {
      throw new StorageError(
        'storage-failed',
        `Response ${responseId} is not stored`,
      );
    }
    const { surveyId, surveyVersion, attachments } = stored;
    const { status } = selectUnsyncedSummary(getState(), responseId) ?? stored;
    const storedAttachments = status === 'synced' ? [] : attachments;
    return {
      response: { ...stored, status },
      survey: await storage.surveys.readVersion(surveyId, surveyVersion),
      attachmentUris: Object.fromEntries(
        storedAttachments.map(({ id, relativePath }) => [
          id,
          storage.attachments.getUri(relativePath),
        ]),
      ),
    };
  },
);
