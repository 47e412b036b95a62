import { Linking, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import {
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

/**
 * The library's `denied` means that a prompt can be shown. From a check, that
 * is reported as not asked: Android cannot tell it from an earlier refusal.
 */
const CHECK = {
  queryPermissions: checkMultiple,
  queryNotifications: checkNotifications,
  deniedStatus: 'notAsked',
};

const REQUEST = {
  queryPermissions: requestMultiple,
  queryNotifications: () => requestNotifications(['alert', 'sound']),
  deniedStatus: 'denied',
};

function convertResult(result, operation) {
  switch (result) {
    case RESULTS.GRANTED:
      return 'allowed';
    case RESULTS.DENIED:
      return operation.deniedStatus;
    default:
      return 'blocked';
  }
}

/** Android 12 and later ignore a request for fine location alone. */
async function queryAndroidLocation(operation) {
  const results = await operation.queryPermissions([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  const status = convertResult(results[ACCESS_FINE_LOCATION], operation);
  const hasCoarseAccess = results[ACCESS_COARSE_LOCATION] === RESULTS.GRANTED;
  return status !== 'allowed' && hasCoarseAccess ? 'approximate' : status;
}

async function queryIosLocation(operation) {
  const results = await operation.queryPermissions([LOCATION_WHEN_IN_USE]);
  const status = convertResult(results[LOCATION_WHEN_IN_USE], operation);
  // checkLocationAccuracy rejects unless access is granted.
  const isReduced =
    status === 'allowed' && (await checkLocationAccuracy()) === 'reduced';
  return isReduced ? 'approximate' : status;
}

async function queryStatus(name, operation) {
  if (name === 'notifications') {
    const { status } = await operation.queryNotifications();
    return convertResult(status, operation);
  }
  const status = await (Platform.OS === 'ios'
    ? queryIosLocation(operation)
    : queryAndroidLocation(operation));
  return (await isLocationEnabled()) ? status : 'switchedOff';
}

/** `name` is 'location' or 'notifications'; `openSettings` also takes 'camera'. */
export const permissions = {
  checkPermission: name => queryStatus(name, CHECK),

  requestPermission: name => queryStatus(name, REQUEST),

  async openSettings(name) {
    if (name === 'notifications') {
      await openSettings('notifications');
    } else if (
      name === 'location' &&
      Platform.OS === 'android' &&
      !(await isLocationEnabled())
    ) {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await openSettings('application');
    }
  },
};
