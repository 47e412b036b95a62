// `npm run test:media`. Needs an existing bucket of an S3-compatible server, named by
// MEDIA_BUCKET_URL, MEDIA_REGION, MEDIA_ACCESS_KEY_ID and MEDIA_SECRET_ACCESS_KEY.
import { createHash, randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { MAX_ATTACHMENT_BYTES } from '../../functions/mediaRules.js';
import {
  presignDownload,
  readMediaStoreSettings,
} from '../../functions/presign.js';
import { MediaStore } from '../../src/api/MediaStore.js';
import {
  createSignedInClient,
  createUniqueId,
  createUpload,
} from '../support/backendFixtures.js';
import { createNodeTransport } from '../support/emulatorApi.js';
import { setUpEmulatorBackend } from '../support/emulatorBackend.js';

const settings = readMediaStoreSettings(process.env);
const backend = setUpEmulatorBackend();
const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'doorstep-media-'));
let responseApi;
let session;

beforeAll(async () => {
  ({ responseApi, session } = await createSignedInClient(backend));
});

afterAll(() => fs.rmSync(directory, { recursive: true }));

const computeHash = bytes => createHash('sha256').update(bytes).digest('hex');

function uploadBytes(
  bytes,
  { questionId = 'file', sizeBytes = bytes.length } = {},
) {
  const responseId = createUniqueId('response');
  const filePath = path.join(directory, responseId);
  fs.writeFileSync(filePath, bytes);
  const store = new MediaStore({
    responseApi,
    transport: createNodeTransport(),
  });
  return store.upload(
    pathToFileURL(filePath).href,
    'application/pdf',
    responseId,
    questionId,
    {
      interviewerId: session.userId,
      workspaceId: session.workspaceId,
      sizeBytes,
    },
  );
}

async function downloadObject(remoteKey) {
  return fetch(await presignDownload(settings, remoteKey));
}

test('stores a 20 MB file unchanged, with its content type', async () => {
  const bytes = randomBytes(MAX_ATTACHMENT_BYTES);

  const reply = await downloadObject(await uploadBytes(bytes));

  expect(reply.headers.get('content-type')).toBe('application/pdf');
  expect(computeHash(new Uint8Array(await reply.arrayBuffer()))).toBe(
    computeHash(bytes),
  );
});

test('stores the file of a question whose id has path characters', async () => {
  const remoteKey = await uploadBytes('receipt', { questionId: '../é a?#%' });

  expect(await (await downloadObject(remoteKey)).text()).toBe('receipt');
});

test('fails when the file is not of the signed size', async () => {
  await expect(uploadBytes('receipt', { sizeBytes: 3 })).rejects.toMatchObject({
    code: 'upload-failed',
  });
});

test('the store refuses another content type than the signed one', async () => {
  const { url } = await responseApi.createUploadTarget(
    createUpload(session, { sizeBytes: 4 }),
  );

  const { status } = await fetch(url, {
    method: 'PUT',
    headers: { 'Content-Type': 'text/html' },
    body: 'html',
  });

  expect(status).toBe(403);
});
