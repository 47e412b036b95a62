import {
  selectQueuedResponses,
  selectTotalCounts,
} from '../redux/responsesSlice.js';
import {
  selectNewestSyncRequest,
  selectPendingSyncRequest,
  syncRequestChanged,
} from '../redux/syncSlice.js';

async function storeSyncRequest({ dispatch, storage }, syncRequest) {
  dispatch(syncRequestChanged(syncRequest));
  await storage.account.writeFields({ syncRequest });
}

/** Reads the office's newest request, and returns whether it is a new one. */
export async function checkSyncRequest(context, authorizer) {
  const { getState, services } = context;
  const newest = await authorizer.send(session =>
    services.syncRequestApi.fetchNewestSyncRequest(session),
  );
  authorizer.assertActive();
  if (newest?.id === selectNewestSyncRequest(getState())?.id) {
    return false;
  }
  if (newest === null) {
    await storeSyncRequest(context, null);
    return false;
  }
  const { id, requestedAt, isHandled } = newest;
  await storeSyncRequest(context, {
    id,
    requestedAt,
    isAcknowledged: isHandled,
  });
  return !isHandled;
}

/** Acknowledges the pending request, if there is one and the queue is empty. */
export async function acknowledgeSyncRequest(context, authorizer) {
  const { getState, services } = context;
  const request = selectPendingSyncRequest(getState());
  if (!request || selectQueuedResponses(getState()).length > 0) {
    return;
  }
  const draftCount = selectTotalCounts(getState()).draft;
  await authorizer.send(session =>
    services.syncRequestApi.acknowledgeSyncRequest(session, request.id, {
      draftCount,
    }),
  );
  if (selectPendingSyncRequest(getState())?.id === request.id) {
    await storeSyncRequest(context, { ...request, isAcknowledged: true });
  }
}
