import { selectSession, selectSessionNumber } from './sessionSlice.js';

/**
 * Wraps a use case of the signed-in account. It binds that account's storage
 * before the first `await`, and drops dispatches once the session has changed.
 */
export function createAccountThunk(run) {
  return (...args) =>
    (dispatch, getState, services) => {
      const session = selectSession(getState());
      const sessionNumber = selectSessionNumber(getState());
      const isCurrent = () => selectSessionNumber(getState()) === sessionNumber;
      const context = {
        dispatch: action => (isCurrent() ? dispatch(action) : undefined),
        getState,
        services,
        storage: services.getAccountStorage(session),
        session,
        isCurrent,
      };
      return run(context, ...args);
    };
}
