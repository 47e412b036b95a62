export { AdminError } from './AdminError.js';
export {
  parseCascadeCsv,
  readCascadeListFile,
} from './cascadeLists/cascadeCsv.js';
export { publishCascadeList } from './cascadeLists/publishCascadeList.js';
export { assertCredentials, openConnection } from './connection.js';
export { publishSurvey } from './surveys/publishSurvey.js';
export {
  assignSurvey,
  setSurveyStatus,
  unassignSurvey,
} from './surveys/surveyAccess.js';
export { requestSync } from './syncRequests.js';
export { createUsers, setPassword, setUserDisabled } from './users.js';
export { createWorkspace } from './workspaces.js';
export { exportResponses } from './export/exportResponses.js';
export { openMediaBucket } from './mediaBucket.js';
export { importRecovery } from './recovery/importRecovery.js';
export { getStatus } from './status.js';
