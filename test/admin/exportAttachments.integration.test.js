import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { openMediaBucket } from '../../admin/index.js';
import { buildRemoteKey } from '../../functions/mediaRules.js';
import { buildQuestion } from '../support/questionBuilders.js';
import { setUpBucketServer } from './bucketServer.js';
import { setUpWorkspaces } from './TestWorkspace.js';

const { createTestWorkspace } = setUpWorkspaces();
const bucket = setUpBucketServer();
let workspace;
beforeEach(async () => {
  workspace = await createTestWorkspace();
});

/** Stores a response with one photo, and the photo itself. */
async function addPhotoResponse({ questionId = 'photo', ...fields } = {}) {
  const responseId = randomUUID();
  const attachment = {
    id: 'attachment',
    questionId,
    mimeType: 'image/jpeg',
    sizeBytes: 4,
    remoteKey: buildRemoteKey({
      workspaceId: workspace.id,
      userId: 'user',
      responseId,
      questionId,
    }),
    ...fields,
  };
  bucket.objects.set(attachment.remoteKey, Buffer.from('jpeg'));
  await workspace.publishSurvey([buildQuestion(questionId, 'photo')]);
  await workspace.addResponse(
    { [questionId]: attachment.id },
    { id: responseId, interviewerId: 'user', attachments: [attachment] },
  );
  return { responseId, remoteKey: attachment.remoteKey };
}

function exportWithAttachments(options) {
  return workspace.exportResponses({
    mediaBucket: openMediaBucket(bucket.environment),
    ...options,
  });
}

test('writes the remote key when attachments are not downloaded', async () => {
  const { remoteKey } = await addPhotoResponse();
  expect((await workspace.exportResponses()).rows).toMatchObject([
    { photo: remoteKey },
  ]);
});

test('downloads a file to the relative path in its cell', async () => {
  await addPhotoResponse();
  const { rows } = await exportWithAttachments();
  expect(await readFile(workspace.getPath(rows[0].photo), 'utf8')).toBe('jpeg');
});

test('keeps path characters of a question id out of the file name', async () => {
  const { responseId } = await addPhotoResponse({ questionId: '../a\\b' });
  await exportWithAttachments();
  expect(await readdir(workspace.getPath('export-attachments'))).toEqual([
    `${responseId}_1____a_b.jpg`,
  ]);
});

test('does not download a file that an earlier export has', async () => {
  const { remoteKey } = await addPhotoResponse();
  await exportWithAttachments();
  bucket.objects.delete(remoteKey);
  expect(
    (await exportWithAttachments({ canOverwrite: true })).attachmentFailures,
  ).toEqual([]);
});

test('reports a missing file and still writes its row', async () => {
  const { remoteKey } = await addPhotoResponse();
  bucket.objects.delete(remoteKey);
  expect(await exportWithAttachments()).toMatchObject({
    rows: [{ photo: remoteKey }],
    attachmentFailures: [expect.stringContaining('HTTP 404')],
  });
});

test('keeps no file whose size differs from the recorded one', async () => {
  await addPhotoResponse({ sizeBytes: 5 });
  const { attachmentFailures } = await exportWithAttachments();
  expect(attachmentFailures).toEqual([expect.stringContaining('expected 5')]);
  expect(await readdir(workspace.getPath('export-attachments'))).toEqual([]);
});

test("does not download a remote key that is not the response's own", async () => {
  await addPhotoResponse({ remoteKey: 'another/user/response/photo' });
  const { attachmentFailures } = await exportWithAttachments();
  expect(attachmentFailures).toEqual([
    expect.stringContaining("not this response's key"),
  ]);
  expect(await readdir(workspace.directory)).toEqual(['export.csv']);
});
