import { getVersion } from 'react-native-device-info';

export const deviceInfo = { appVersion: getVersion() };
