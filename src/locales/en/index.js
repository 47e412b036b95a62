import common from './common.json';
import interview from './interview.json';
import notifications from './notifications.json';
import permissions from './permissions.json';
import progress from './progress.json';
import settings from './settings.json';
import signIn from './signIn.json';
import startup from './startup.json';
import storage from './storage.json';
import surveys from './surveys.json';

export const en = {
  common,
  interview,
  notifications,
  permissions,
  progress,
  settings,
  signIn,
  startup,
  storage,
  surveys,
};
