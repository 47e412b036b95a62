import sumBy from 'lodash-es/sumBy.js';
import { createAccountThunk } from '../redux/createAccountThunk.js';
import { freeBytesMeasured, selectFreeBytes } from '../redux/deviceSlice.js';

/** Keeps the last reading if the free space cannot be read. */
export const refreshFreeBytes =
  () =>
  (dispatch, getState, { fileSystem }) =>
    fileSystem.getFreeBytes().then(
      freeBytes => dispatch(freeBytesMeasured(freeBytes)),
      () => {},
    );

/** `syncedCount` is the number of synced responses that are still stored. */
export const loadStorageUsage = createAccountThunk(
  async ({ dispatch, getState, storage }) => {
    await dispatch(refreshFreeBytes());
    return {
      usedBytes: await storage.measureUsedBytes(),
      freeBytes: selectFreeBytes(getState()),
      syncedCount: sumBy(
        storage.responses.getCounters().syncedSurveys,
        'storedCount',
      ),
    };
  },
);

export const clearSyncedResponses = createAccountThunk(({ storage }) =>
  storage.responses.clearSyncedResponses(),
);
