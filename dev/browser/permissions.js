import { getDeviceSettings, updateDeviceSettings } from './deviceSettings.js';
import { promptForChoice } from './systemUi.js';

const PROMPTS = {
  location: {
    title: 'Allow Doorstep to access this device’s location?',
    grants: { allowed: 'While using the app', approximate: 'Approximate only' },
  },
  notifications: {
    title: 'Allow Doorstep to send you notifications?',
    grants: { allowed: 'Allow' },
  },
  camera: {
    title: 'Allow Doorstep to take pictures?',
    grants: { allowed: 'Allow' },
  },
};

/** As on Android, a second refusal blocks further prompts. */
const STATUS_AFTER_REFUSAL = { notAsked: 'denied', denied: 'blocked' };

function getStatus(name) {
  return getDeviceSettings()[`${name}Permission`];
}

async function promptForStatus(name, refusedStatus) {
  const { title, grants } = PROMPTS[name];
  const status = await promptForChoice(title, {
    ...grants,
    [refusedStatus]: 'Don’t allow',
  });
  if (status) {
    updateDeviceSettings({ [`${name}Permission`]: status });
  }
}

export const permissions = {
  async checkPermission(name) {
    return getStatus(name);
  },
  async requestPermission(name) {
    const refusedStatus = STATUS_AFTER_REFUSAL[getStatus(name)];
    if (refusedStatus) {
      await promptForStatus(name, refusedStatus);
    }
    return getStatus(name);
  },
  async openSettings(name) {
    await promptForStatus(name, 'blocked');
  },
};
