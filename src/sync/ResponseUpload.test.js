import { flushPromises, waitForever } from '../../test/support/promises.js';
import {
  buildPhotoQuestions,
  conductInterview,
  queueInterviews,
} from '../../test/support/interviews.js';
import { PASSWORD, createSignedInPhone } from '../../test/support/scenario.js';
import { reattachFile } from '../controllers/attachments.js';
import { signInAgain } from '../controllers/session.js';
import { syncNow } from '../controllers/sync.js';
import { buildResponseDocument } from '../core/index.js';
import {
  selectFailedResponses,
  selectTotalCounts,
} from '../redux/responsesSlice.js';
import { selectSignInReason, selectSyncStatus } from '../redux/syncSlice.js';

const getLastError = phone => phone.select(selectFailedResponses)[0].lastError;
const createPhotoPhone = () =>
  createSignedInPhone({ questions: buildPhotoQuestions(1) });

/** Writes a queued response to the office, as an administrator's import does. */
async function importResponse(phone, backend, responseId, changes) {
  const response = await phone.storage.responses.readResponse(responseId);
  const { responseApi } = backend.createApi({
    persistence: phone.devices.keychain,
  });
  await responseApi.writeResponse(responseId, {
    ...buildResponseDocument(response),
    ...changes,
  });
}

test('refreshes a token that the server calls expired, and retries at once', async () => {
  const { phone, backend } = await createSignedInPhone();
  backend.expireTokens();

  await conductInterview(phone);

  expect(phone.select(selectTotalCounts).synced).toBe(1);
});

test('never takes unauthenticated for a permanent refusal', async () => {
  const { phone } = await createSignedInPhone();
  phone.failRequests('writeResponse', 'unauthenticated');

  await conductInterview(phone);

  expect(getLastError(phone).isPermanent).toBe(false);
});

describe('a refusal with a fresh token', () => {
  async function refuseResponse() {
    const { phone } = await createSignedInPhone();
    phone.failRequests('writeResponse', 'permission-denied');
    await conductInterview(phone);
    phone.clearFaults();
    return phone;
  }

  test('is not retried, even by Sync now', async () => {
    const phone = await refuseResponse();

    await phone.dispatch(syncNow());
    await phone.clock.advance(3_600_000);

    expect(phone.select(selectTotalCounts).failed).toBe(1);
    expect(phone.select(selectSignInReason)).toBe('refused');
  });

  test('is retried after the next sign-in', async () => {
    const phone = await refuseResponse();

    await phone.dispatch(signInAgain(PASSWORD));
    await flushPromises();

    expect(phone.select(selectTotalCounts).synced).toBe(1);
  });
});

test('names a changed workspace claim as the cause of a refusal', async () => {
  const { phone, backend, office, userId } = await createSignedInPhone();
  await queueInterviews(phone, 1);
  await office.setWorkspaceClaim(userId, 'hillside');
  backend.expireTokens();

  await phone.setOnline(true);

  expect(getLastError(phone)).toMatchObject({
    code: 'workspace-changed',
    isPermanent: true,
  });
});

test('counts a refused response as synced when the office has the same answers', async () => {
  const { phone, backend } = await createSignedInPhone();
  const [responseId] = await queueInterviews(phone, 1);
  await importResponse(phone, backend, responseId, {
    completedAt: new Date(0),
  });

  await phone.setOnline(true);

  expect(phone.select(selectTotalCounts).synced).toBe(1);
});

test('keeps a refused response when the office has other answers under its id', async () => {
  const { phone, backend } = await createSignedInPhone();
  const [responseId] = await queueInterviews(phone, 1);
  await importResponse(phone, backend, responseId, { answers: [] });

  await phone.setOnline(true);

  expect(getLastError(phone).isPermanent).toBe(true);
});

test('uploads when the disk is full', async () => {
  const { phone, listResponses } = await createPhotoPhone();
  await queueInterviews(phone, 1);
  phone.failDatabaseWrites();

  await phone.setOnline(true);

  expect(await listResponses()).toHaveLength(1);
});

test('keeps the files until the synced status is stored', async () => {
  const { phone } = await createPhotoPhone();
  await queueInterviews(phone, 1);
  phone.failDatabaseWrites();

  await phone.setOnline(true);

  expect(await phone.storage.attachments.listFiles()).toHaveLength(1);
});

test('sends no document without a remote key that could not be stored', async () => {
  const { phone, listResponses } = await createPhotoPhone();
  await queueInterviews(phone, 1);
  phone.failDatabaseWrites();
  phone.failRequests('writeResponse');
  await phone.setOnline(true);

  phone.clearFaults();
  await phone.dispatch(syncNow());

  expect(await listResponses()).toMatchObject([
    { attachments: [{ remoteKey: expect.any(String) }] },
  ]);
});

test('deletes the files of a synced response', async () => {
  const { phone } = await createPhotoPhone();

  await conductInterview(phone);

  expect(await phone.storage.attachments.listFiles()).toEqual([]);
});

test('reports the progress of an attachment', async () => {
  const { phone } = await createPhotoPhone();
  phone.mediaStore.beforeUpload = ({ onProgress }) => {
    onProgress(2);
    return waitForever();
  };

  await conductInterview(phone);

  expect(Object.values(phone.select(selectSyncStatus).transfers)).toEqual([
    { sentBytes: 2, totalBytes: 5 },
  ]);
});

test('uploads a response whose missing file is attached again', async () => {
  const { phone } = await createPhotoPhone();
  const [responseId] = await queueInterviews(phone, 1);
  phone.devices.fileSystem.files.clear();
  await phone.setOnline(true);
  const { code, attachmentId } = getLastError(phone);
  expect(code).toBe('attachment-missing');

  await phone.dispatch(reattachFile(responseId, attachmentId));
  await phone.dispatch(syncNow());

  expect(phone.select(selectTotalCounts).synced).toBe(1);
});
