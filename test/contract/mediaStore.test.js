import fs from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import { FakeMediaStore } from '../../dev/FakeMediaStore.js';
import { MediaStore } from '../../src/api/MediaStore.js';
import { createXhrTransport } from '../../src/api/xhrTransport.js';
import { ApiError } from '../../src/core/errors.js';
import { createSignedInClient } from '../support/backendFixtures.js';
import { FakeBackend } from '../support/FakeBackend.js';
import { LoopbackServer } from '../support/LoopbackServer.js';
import { NodeXMLHttpRequest } from '../support/NodeXMLHttpRequest.js';

const FILE_URI = pathToFileURL(__filename).href;
const FILE_BYTES = fs.statSync(__filename).size;

let server;

beforeEach(async () => {
  server = await LoopbackServer.start();
});

afterEach(() => server.close());

/** The targets come from a FakeBackend, and point to the loopback server. */
async function setUpMediaStore() {
  const { responseApi, session } = await createSignedInClient(
    new FakeBackend(),
  );
  const files = new Map();
  const urls = [];
  let targetCount = 0;
  server.handleRequest = async (request, response) => {
    urls.push(request.url);
    files.set(request.url.slice(1).split('?')[0], {
      mimeType: request.headers['content-type'],
      sizeBytes: (await buffer(request)).length,
    });
    response.end();
  };
  const store = new MediaStore({
    transport: createXhrTransport({ XMLHttpRequest: NodeXMLHttpRequest }),
    responseApi: {
      async createUploadTarget(upload) {
        const { remoteKey } = await responseApi.createUploadTarget(upload);
        targetCount += 1;
        const url = `http://${server.host}/${remoteKey}?target=${targetCount}`;
        return { url, remoteKey };
      },
    },
  });
  return {
    store,
    files,
    urls,
    owner: { interviewerId: session.userId, workspaceId: session.workspaceId },
    refuseUploads(status = 403) {
      server.handleRequest = (_, response) => response.writeHead(status).end();
    },
    hangUploads(onStart) {
      server.handleRequest = onStart;
    },
  };
}

async function setUpFakeMediaStore() {
  const store = new FakeMediaStore();
  return {
    store,
    files: store.files,
    refuseUploads() {
      store.beforeUpload = () =>
        Promise.reject(new ApiError('upload-failed', 'HTTP 403'));
    },
    hangUploads(onStart) {
      store.beforeUpload = () => new Promise(() => onStart());
    },
  };
}

function uploadFile(
  { store, owner },
  { questionId = 'photo', ...options } = {},
) {
  return store.upload(FILE_URI, 'image/jpeg', 'response-1', questionId, {
    ...owner,
    sizeBytes: FILE_BYTES,
    ...options,
  });
}

describe.each([
  ['MediaStore', setUpMediaStore],
  ['FakeMediaStore', setUpFakeMediaStore],
])('%s', (_, setUp) => {
  test('stores the file under the key that it returns', async () => {
    const fixture = await setUp();

    const remoteKey = await uploadFile(fixture);

    expect(remoteKey).toMatch(/\/response-1\/photo$/);
    expect(fixture.files.get(remoteKey)).toMatchObject({
      mimeType: 'image/jpeg',
      sizeBytes: FILE_BYTES,
    });
  });

  test('keeps one file for each question', async () => {
    const fixture = await setUp();

    await uploadFile(fixture);
    await uploadFile(fixture);
    await uploadFile(fixture, { questionId: 'receipt' });

    expect(fixture.files.size).toBe(2);
  });

  test('reports progress up to the size of the file', async () => {
    const sentByteCounts = [];

    await uploadFile(await setUp(), {
      onProgress: sentBytes => sentByteCounts.push(sentBytes),
    });

    expect(sentByteCounts.at(-1)).toBe(FILE_BYTES);
  });

  test('rejects when the store refuses the file', async () => {
    const fixture = await setUp();
    fixture.refuseUploads();

    await expect(uploadFile(fixture)).rejects.toMatchObject({
      code: 'upload-failed',
    });
  });

  test('ends a hung upload when the signal aborts', async () => {
    const fixture = await setUp();
    const controller = new AbortController();
    fixture.hangUploads(() => controller.abort());

    await expect(
      uploadFile(fixture, { signal: controller.signal }),
    ).rejects.toMatchObject({ code: 'aborted' });
  });

  test('stores nothing when the signal has already aborted', async () => {
    const fixture = await setUp();
    const controller = new AbortController();
    controller.abort();

    await expect(
      uploadFile(fixture, { signal: controller.signal }),
    ).rejects.toMatchObject({ code: 'aborted' });
    expect(fixture.files.size).toBe(0);
  });
});

describe('MediaStore.upload', () => {
  test.each([302, 500])('does not count HTTP %i as uploaded', async status => {
    const fixture = await setUpMediaStore();
    fixture.refuseUploads(status);

    await expect(uploadFile(fixture)).rejects.toMatchObject({
      code: 'upload-failed',
    });
  });

  test('uses a new target for each attempt', async () => {
    const fixture = await setUpMediaStore();

    await uploadFile(fixture);
    await uploadFile(fixture);

    expect(new Set(fixture.urls).size).toBe(2);
  });
});
