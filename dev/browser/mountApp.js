import { AppRegistry } from 'react-native';
import { getDeviceSettings, subscribeToSetting } from './deviceSettings.js';
import { emulateFontScale } from './fontScale.js';

/** Shows the registered component, as the native host does on a phone. */
export function mountApp() {
  emulateFontScale(getDeviceSettings().fontScale);
  subscribeToSetting('fontScale', () => window.location.reload());
  AppRegistry.runApplication('Doorstep', {
    rootTag: document.getElementById('root'),
  });
}
