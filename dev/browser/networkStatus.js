import { getDeviceSettings, subscribeToSetting } from './deviceSettings.js';

export const networkStatus = {
  async fetchIsOnline() {
    return !getDeviceSettings().isAirplaneMode;
  },
  subscribe(handler) {
    return subscribeToSetting('isAirplaneMode', isAirplaneMode =>
      handler(!isAirplaneMode),
    );
  },
};
