import { randomUUID } from 'node:crypto';
import {
  assignSurvey,
  createUsers,
  createWorkspace,
  publishCascadeList,
  publishSurvey,
  readCascadeListFile,
} from '../../admin/index.js';
import { LOCATIONS_PATH } from '../../dev/seed.js';

/** Publishes a demo survey under new ids, for a new account in a new workspace. */
export async function createAssignment(connection, demoSurvey) {
  const [workspaceId, surveyId, listId] = [1, 2, 3].map(() => randomUUID());
  const emails = [`${randomUUID()}@example.org`];
  const questions = demoSurvey.questions.map(question =>
    question.cascadeListId ? { ...question, cascadeListId: listId } : question,
  );

  await createWorkspace(connection, { workspaceId, name: 'Browser test' });
  const [account] = await createUsers(connection, { workspaceId, emails });
  await publishCascadeList(connection, {
    workspaceId,
    listId,
    list: await readCascadeListFile(LOCATIONS_PATH),
  });
  await publishSurvey(connection, {
    workspaceId,
    definition: { ...demoSurvey, id: surveyId, questions },
  });
  await assignSurvey(connection, { surveyId, emails });
  return { account, workspaceId, surveyId };
}
