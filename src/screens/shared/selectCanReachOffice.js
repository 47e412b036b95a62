import { selectIsOnline } from '../../redux/deviceSlice.js';
import { selectIsSessionExpired } from '../../redux/syncSlice.js';

/** When this is false no request is sent, and a banner gives the reason. */
export const selectCanReachOffice = state =>
  selectIsOnline(state) && !selectIsSessionExpired(state);
