import * as attachments from '../../src/controllers/attachments.js';
import * as cascade from '../../src/controllers/cascade.js';
import * as interview from '../../src/controllers/interview.js';
import * as interviewInput from '../../src/controllers/interviewInput.js';
import * as interviewNavigation from '../../src/controllers/interviewNavigation.js';
import * as permissions from '../../src/controllers/permissions.js';
import * as preferences from '../../src/controllers/preferences.js';
import * as session from '../../src/controllers/session.js';
import * as surveys from '../../src/controllers/surveys.js';
import * as sync from '../../src/controllers/sync.js';

/** The controllers that a scene can dispatch by name. */
export const controllers = {
  ...attachments,
  ...cascade,
  ...interview,
  ...interviewInput,
  ...interviewNavigation,
  ...permissions,
  ...preferences,
  ...session,
  ...surveys,
  ...sync,
};
