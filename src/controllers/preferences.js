import { preferencesChanged } from '../redux/deviceSlice.js';

export const loadPreferences =
  () =>
  async (dispatch, getState, { preferenceStorage }) => {
    dispatch(preferencesChanged(await preferenceStorage.readFields()));
  };

/** The change takes effect at once, and lasts until a restart if its write fails. */
export const setPreferences =
  changes =>
  async (dispatch, getState, { preferenceStorage }) => {
    dispatch(preferencesChanged(changes));
    await preferenceStorage.writeFields(changes).catch(() => {});
  };
