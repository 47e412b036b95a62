// Accounts and documents for a FakeBackend or the emulators. Ids are unique, so
// that tests can share the emulators.
import { randomUUID } from 'node:crypto';
import { createFakeDevices } from './fakeDevices.js';

export const PASSWORD = 'correct horse';

export function createUniqueId(prefix) {
  return `${prefix}-${randomUUID()}`;
}

export function createMemoryKeychain() {
  return createFakeDevices().keychain;
}

/** Pass `workspaceId: null` for an account without the claim. */
export async function createAccount(
  office,
  { workspaceId = createUniqueId('workspace') } = {},
) {
  const email = `${createUniqueId('user')}@example.org`;
  const userId = await office.createUser({
    email,
    password: PASSWORD,
    workspaceId: workspaceId ?? undefined,
  });
  return { email, userId, workspaceId };
}

/**
 * `backend` is `{ office, createApi }`. Returns the five adapters, signed in to
 * a new account, with their `session` and `persistence`.
 */
export async function createSignedInClient(backend, accountOptions) {
  const { email } = await createAccount(backend.office, accountOptions);
  const persistence = createMemoryKeychain();
  const api = backend.createApi({ persistence });
  const session = await api.auth.signIn(email, PASSWORD);
  return { ...api, session, persistence };
}

/** Stores a survey that is assigned to `userId`, and returns its id. */
export async function assignSurvey(office, { workspaceId, userId }, fields) {
  const id = createUniqueId('survey');
  await office.putSurvey({
    id,
    workspaceId,
    title: 'Water access',
    version: 1,
    status: 'active',
    assigneeIds: [userId],
    questions: [{ id: 'name', type: 'text', label: 'Name' }],
    ...fields,
  });
  return id;
}

export function createResponseDocument({ workspaceId, userId }, fields) {
  return {
    workspaceId,
    surveyId: 'deleted-survey',
    surveyVersion: 1,
    interviewerId: userId,
    startedAt: new Date('2026-03-01T09:00:00.123Z'),
    completedAt: new Date('2026-03-01T09:20:00.456Z'),
    answers: [{ questionId: 'name', value: 'Amina' }],
    path: ['name'],
    attachments: [],
    ...fields,
  };
}

/** The argument of `createUploadTarget`. */
export function createUpload({ workspaceId, userId }, fields) {
  return {
    workspaceId,
    userId,
    responseId: createUniqueId('response'),
    questionId: 'photo',
    mimeType: 'image/jpeg',
    sizeBytes: 1000,
    ...fields,
  };
}
