import { combineSlices, configureStore, isAnyOf } from '@reduxjs/toolkit';
import { deviceSlice } from './deviceSlice.js';
import { interviewSlice } from './interviewSlice.js';
import { responsesSlice } from './responsesSlice.js';
import { sessionClosed, sessionOpened, sessionSlice } from './sessionSlice.js';
import { surveysSlice } from './surveysSlice.js';
import { syncSlice } from './syncSlice.js';

const reduceSlices = combineSlices(
  deviceSlice,
  sessionSlice,
  surveysSlice,
  responsesSlice,
  syncSlice,
  interviewSlice,
);

const isSessionChange = isAnyOf(sessionOpened, sessionClosed);

/** A session change resets every slice that belongs to an account. */
function reduceRoot(state, action) {
  return reduceSlices(
    isSessionChange(action)
      ? { device: state.device, session: state.session }
      : state,
    action,
  );
}

export function createStore(services) {
  return configureStore({
    reducer: reduceRoot,
    // The development checks walk the open survey on every keystroke.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
