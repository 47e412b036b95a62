import { completePermissionsIntro } from '../../src/controllers/permissions.js';
import { signIn } from '../../src/controllers/session.js';
import { FakeBackend } from './FakeBackend.js';
import { FakeClock } from './FakeClock.js';
import { flushPromises } from './promises.js';
import { TestPhone } from './TestPhone.js';

export const WORKSPACE_ID = 'lakeside';
export const SURVEY_ID = 'water';
export const EMAIL = 'first@example.test';
export const PASSWORD = 'first-password';

const DEFAULT_QUESTIONS = [{ id: 'name', type: 'text', label: 'Name' }];

/**
 * Returns `{ phone, backend, office, userId, publishSurvey, listResponses }`:
 * a started phone that is signed out, and an office with one interviewer.
 * The survey SURVEY_ID has `questions` and the fields of `survey`; pass
 * `questions: null` for none. `lists` are cascade lists for `putCascadeList`.
 */
export async function createSignedOutPhone({
  questions = DEFAULT_QUESTIONS,
  survey,
  lists = [],
  permissions,
  createServices,
} = {}) {
  const clock = new FakeClock();
  const startMs = clock.now();
  const backend = new FakeBackend({ now: () => startMs + clock.elapsedMs });
  const { office } = backend;
  await office.createWorkspace({ id: WORKSPACE_ID, name: 'Lakeside Research' });
  const userId = await office.createUser({
    email: EMAIL,
    password: PASSWORD,
    workspaceId: WORKSPACE_ID,
  });

  const publishSurvey = fields =>
    office.putSurvey({
      id: SURVEY_ID,
      workspaceId: WORKSPACE_ID,
      title: 'Household water use',
      version: 1,
      status: 'active',
      assigneeIds: [userId],
      questions: questions ?? DEFAULT_QUESTIONS,
      ...fields,
    });
  const publishList = list =>
    office.putCascadeList({ workspaceId: WORKSPACE_ID, version: 1, ...list });
  const listResponses = () => office.listResponses(WORKSPACE_ID);

  await Promise.all(lists.map(publishList));
  if (questions) {
    await publishSurvey(survey);
  }
  const phone = new TestPhone({
    createApi: options => backend.createApi(options),
    createServices,
    clock,
  });
  Object.assign(phone.devices.permissions.statuses, permissions);
  await phone.start();
  return {
    phone,
    backend,
    office,
    userId,
    publishSurvey,
    publishList,
    listResponses,
  };
}

/** Signs in, and waits for the download that follows. */
export async function signInPhone(phone, email = EMAIL, password = PASSWORD) {
  await phone.dispatch(signIn(email, password));
  await phone.dispatch(completePermissionsIntro());
  await flushPromises();
}

/** As `createSignedOutPhone`, then signed in and past the permissions screen. */
export async function createSignedInPhone(options) {
  const scenario = await createSignedOutPhone(options);
  await signInPhone(scenario.phone);
  return scenario;
}
