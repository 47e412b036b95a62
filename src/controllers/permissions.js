import { permissionsChanged, selectPreferences } from '../redux/deviceSlice.js';
import { setPreferences } from './preferences.js';
import { runSync } from './sync.js';

const PERMISSION_NAMES = ['location', 'notifications'];
const REFUSED_STATUSES = ['denied', 'blocked'];

/** Android reports a refused permission as one that was never requested. */
function refineStatus(status, lastOutcome) {
  return status === 'notAsked' && REFUSED_STATUSES.includes(lastOutcome)
    ? lastOutcome
    : status;
}

/** A permission that cannot be read keeps its last status. */
export const refreshPermissions =
  () =>
  async (dispatch, getState, { permissions }) => {
    const { permissionOutcomes } = selectPreferences(getState());
    await Promise.allSettled(
      PERMISSION_NAMES.map(async name => {
        const status = await permissions.checkPermission(name);
        dispatch(
          permissionsChanged({
            [name]: refineStatus(status, permissionOutcomes[name]),
          }),
        );
      }),
    );
  };

/** Shows the system prompt. Only a tap on the interviewer's part may call this. */
export const requestPermission =
  name =>
  async (dispatch, getState, { permissions }) => {
    const status = await permissions.requestPermission(name);
    const { permissionOutcomes } = selectPreferences(getState());
    dispatch(permissionsChanged({ [name]: status }));
    await dispatch(
      setPreferences({
        permissionOutcomes: { ...permissionOutcomes, [name]: status },
      }),
    );
    if (name === 'notifications') {
      dispatch(runSync());
    }
  };

export const openPermissionSettings =
  name =>
  (dispatch, getState, { permissions }) =>
    permissions.openSettings(name);

export const completePermissionsIntro = () =>
  setPreferences({ hasSeenPermissions: true });
