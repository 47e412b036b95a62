import { fileURLToPath } from 'node:url';
import {
  assignSurvey,
  createUsers,
  createWorkspace,
  openConnection,
  publishCascadeList,
  publishSurvey,
  readCascadeListFile,
} from '../admin/index.js';
import { LOCATION_LIST_ID } from './demo/builders.js';
import { clinicExitInterview } from './demo/clinicExitInterview.js';
import { harvestEstimate } from './demo/harvestEstimate.js';
import { householdWaterUse } from './demo/householdWaterUse.js';
import { marketPrices } from './demo/marketPrices.js';
import { schoolAttendance } from './demo/schoolAttendance.js';
import { DEMO_PROJECT_ID } from './emulatorConfig.js';
import { DEMO_WORKSPACE, OTHER_WORKSPACE, TEST_LOGINS } from './testLogins.js';

export const LOCATIONS_PATH = fileURLToPath(
  new URL('./demo/locations.csv', import.meta.url),
);

async function publishAndAssign(connection, login, definitions) {
  const { workspaceId, email } = login;
  for (const definition of definitions) {
    await publishSurvey(connection, { workspaceId, definition });
    await assignSurvey(connection, {
      surveyId: definition.id,
      emails: [email],
    });
  }
}

async function writeDemoData(connection) {
  for (const { id, name } of [DEMO_WORKSPACE, OTHER_WORKSPACE]) {
    await createWorkspace(connection, { workspaceId: id, name });
  }
  for (const { workspaceId, email, password } of TEST_LOGINS) {
    await createUsers(connection, { workspaceId, emails: [email], password });
  }
  await publishCascadeList(connection, {
    workspaceId: DEMO_WORKSPACE.id,
    listId: LOCATION_LIST_ID,
    list: await readCascadeListFile(LOCATIONS_PATH),
  });
  const [interviewer, , otherInterviewer] = TEST_LOGINS;
  await publishAndAssign(connection, interviewer, [
    householdWaterUse,
    clinicExitInterview,
    marketPrices,
    schoolAttendance,
  ]);
  await publishAndAssign(connection, otherInterviewer, [harvestEstimate]);
}

/** Writes the demo data to the emulators, unless they already have the demo workspace. */
export async function seedDemoData() {
  const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = process.env;
  if (!FIRESTORE_EMULATOR_HOST || !FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error(
      'seedDemoData requires FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST.',
    );
  }
  const connection = openConnection({ projectId: DEMO_PROJECT_ID });
  try {
    const workspace = connection.firestore.doc(
      `workspaces/${DEMO_WORKSPACE.id}`,
    );
    if (!(await workspace.get()).exists) {
      await writeDemoData(connection);
    }
  } finally {
    await connection.close();
  }
}
