import { getEndpoints } from '../../src/api/endpoints.js';
import { MAX_ATTACHMENT_BYTES } from '../../functions/mediaRules.js';
import {
  createResponseDocument,
  createSignedInClient,
  createUpload,
} from '../support/backendFixtures.js';
import { setUpEmulatorBackend } from '../support/emulatorBackend.js';
import { getEmulatorConfig } from '../support/emulatorConfig.js';

const backend = setUpEmulatorBackend();
let client;

beforeAll(async () => {
  client = await createSignedInClient(backend);
});

/** Calls the function without the adapter, to see its own status. */
async function callFunction(data, { accessToken } = client.session) {
  const { functionsUrl } = getEndpoints(getEmulatorConfig());
  const reply = await fetch(`${functionsUrl}/createUploadTarget`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: JSON.stringify({ data }),
  });
  return reply.json();
}

test('signs the content type and length for 15 minutes', async () => {
  const { result } = await callFunction(
    createUpload(client.session, { sizeBytes: MAX_ATTACHMENT_BYTES }),
  );

  expect(Object.fromEntries(new URL(result.url).searchParams)).toMatchObject({
    'X-Amz-Expires': '900',
    'X-Amz-SignedHeaders': 'content-length;content-type;host',
  });
});

test("keeps a question id with path characters under the caller's response", async () => {
  const upload = createUpload(client.session, { questionId: '../../x' });

  const { result } = await callFunction(upload);

  expect(new URL(result.url).pathname.split('/').slice(-4, -1)).toEqual([
    upload.workspaceId,
    upload.userId,
    upload.responseId,
  ]);
});

test.each([
  [{ userId: 'other' }, 'PERMISSION_DENIED'],
  [{ workspaceId: 'other' }, 'PERMISSION_DENIED'],
  [{ mimeType: 'text/html' }, 'INVALID_ARGUMENT'],
  [{ sizeBytes: MAX_ATTACHMENT_BYTES + 1 }, 'INVALID_ARGUMENT'],
  [{ sizeBytes: -1 }, 'INVALID_ARGUMENT'],
  [{ sizeBytes: '1000' }, 'INVALID_ARGUMENT'],
  [{ responseId: 'a/b' }, 'INVALID_ARGUMENT'],
  [{ questionId: '' }, 'INVALID_ARGUMENT'],
])('refuses %j with %s', async (fields, status) => {
  const { error } = await callFunction(createUpload(client.session, fields));

  expect(error.status).toBe(status);
});

test('refuses a key that is too long for the store', async () => {
  const { error } = await callFunction(
    createUpload(client.session, { questionId: 'q'.repeat(1024) }),
  );

  expect(error.message).toMatch(/exceeds 1024/);
});

test('refuses a request without data', async () => {
  expect((await callFunction(null)).error.status).toBe('PERMISSION_DENIED');
});

test('refuses a caller who is signed out', async () => {
  const { error } = await callFunction(createUpload(client.session), {});

  expect(error.status).toBe('UNAUTHENTICATED');
});

test('refuses a caller without the claim', async () => {
  const { auth, session } = await createSignedInClient(backend);
  await backend.office.setWorkspaceClaim(session.userId, null);
  const unclaimedSession = await auth.refreshSession({ force: true });

  const { error } = await callFunction(
    createUpload(session, { workspaceId: undefined }),
    unclaimedSession,
  );

  expect(error.status).toBe('PERMISSION_DENIED');
});

test('refuses once the response document exists', async () => {
  const upload = createUpload(client.session);
  await client.responseApi.writeResponse(
    upload.responseId,
    createResponseDocument(client.session),
  );

  expect((await callFunction(upload)).error.status).toBe('ALREADY_EXISTS');
});
