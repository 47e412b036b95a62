import { randomUUID } from 'node:crypto';
import { importRecovery, openMediaBucket } from '../../admin/index.js';
import { buildQuestion } from '../support/questionBuilders.js';
import { setUpBucketServer } from './bucketServer.js';
import { setUpWorkspaces } from './TestWorkspace.js';

const { connection, createTestWorkspace } = setUpWorkspaces();
const bucket = setUpBucketServer();
const HEADER = {
  type: 'header',
  format: 'doorstep-recovery',
  formatVersion: 1,
  userId: 'user',
};
const PHOTO = {
  id: 'p',
  questionId: 'photo',
  mimeType: 'image/jpeg',
  sizeBytes: 4,
  status: 'pending',
};
let workspace;
let responseId;
beforeEach(async () => {
  workspace = await createTestWorkspace();
  responseId = randomUUID();
  bucket.objects.clear();
});

function buildChunk(offset, content) {
  const base64 = Buffer.from(content).toString('base64');
  return {
    type: 'fileChunk',
    responseId,
    attachmentId: PHOTO.id,
    offset,
    base64,
  };
}

/** Returns the text of an export with one finished response that has a photo. */
function buildExport(
  fields,
  fileRecords = [buildChunk(0, 'jp'), buildChunk(2, 'eg')],
) {
  const response = {
    id: responseId,
    workspaceId: workspace.id,
    interviewerId: HEADER.userId,
    surveyId: workspace.surveyId,
    surveyVersion: 1,
    status: 'failed',
    startedAt: '2026-03-19T09:00:00.000Z',
    completedAt: '2026-03-19T09:30:00.000Z',
    path: ['name', 'photo'],
    answers: { name: { value: 'House 14' }, photo: { value: PHOTO.id } },
    attachments: [PHOTO],
    ...fields,
  };
  return [
    HEADER,
    { type: 'response', response },
    ...fileRecords,
    { type: 'end', responseCount: 1 },
  ]
    .map(record => `${JSON.stringify(record)}\n`)
    .join('');
}

async function importText(text, options) {
  return importRecovery(connection, {
    workspaceId: workspace.id,
    filePath: await workspace.writeFile('recovery.ndjson', text),
    openBucket: () => openMediaBucket(bucket.environment),
    ...options,
  });
}

const readResponse = () => workspace.readDocument(`responses/${responseId}`);

test('uploads the file and writes a response that refers to it', async () => {
  expect(await importText(buildExport())).toMatchObject({
    importedCount: 1,
    refusals: [],
  });
  const [{ remoteKey }] = (await readResponse()).attachments;
  expect(remoteKey).toBe(`${workspace.id}/user/${responseId}/photo`);
  expect(String(bucket.objects.get(remoteKey))).toBe('jpeg');
});

test('changes nothing on a second import', async () => {
  await importText(buildExport());
  const imported = await readResponse();
  expect(await importText(buildExport())).toMatchObject({
    importedCount: 0,
    existingCount: 1,
    refusals: [],
  });
  expect(await readResponse()).toEqual(imported);
});

test('keeps a different stored response and uploads nothing over its files', async () => {
  await workspace.addResponse(
    { name: 'House 9' },
    { id: responseId, interviewerId: 'user' },
  );
  const { refusals } = await importText(buildExport());
  expect(refusals).toEqual([expect.stringContaining('a different response')]);
  expect((await readResponse()).answers).toEqual([
    { questionId: 'name', value: 'House 9' },
  ]);
  expect(bucket.objects.size).toBe(0);
});

test('needs no media store for an attachment that the phone uploaded', async () => {
  const attachments = [{ ...PHOTO, status: 'uploaded', remoteKey: 'key' }];
  await importText(buildExport({ attachments }), {
    openBucket: () => openMediaBucket({}),
  });
  expect((await readResponse()).attachments).toMatchObject([
    { remoteKey: 'key' },
  ]);
});

test('writes no response when its file cannot be uploaded', async () => {
  await expect(
    importText(buildExport(), { openBucket: () => openMediaBucket({}) }),
  ).rejects.toThrow('MEDIA_BUCKET_URL');
  expect(await readResponse()).toBeUndefined();
});

test('counts drafts and unreadable records without importing them', async () => {
  const text = buildExport({ status: 'draft' }, [
    { type: 'unreadableRecord', key: 'k', text: '{' },
  ]);
  expect(await importText(text)).toMatchObject({
    importedCount: 0,
    draftCount: 1,
    unreadableCount: 1,
  });
  expect(await readResponse()).toBeUndefined();
});

test('refuses a response whose file is incomplete', async () => {
  const { refusals } = await importText(buildExport({}, [buildChunk(0, 'jp')]));
  expect(refusals).toEqual([expect.stringContaining('--allow-missing-files')]);
  expect(await readResponse()).toBeUndefined();
});

test('imports the other answers when missing files are allowed', async () => {
  const text = buildExport({}, [
    { type: 'missingFile', responseId, attachmentId: PHOTO.id },
  ]);
  await importText(text, { allowsMissingFiles: true });
  expect(await readResponse()).toMatchObject({
    answers: [{ questionId: 'name', value: 'House 14' }],
    attachments: [],
  });
});

test('refuses a response of another workspace', async () => {
  const { refusals } = await importText(
    buildExport({ workspaceId: 'another' }),
  );
  expect(refusals).toEqual([expect.stringContaining('workspace "another"')]);
  expect(await readResponse()).toBeUndefined();
});

test("refuses a response to another workspace's survey", async () => {
  const other = await createTestWorkspace();
  await other.publishSurvey([buildQuestion('name', 'text')]);
  const { refusals } = await importText(
    buildExport({ surveyId: other.surveyId }),
  );
  expect(refusals).toEqual([
    expect.stringContaining('belongs to another workspace'),
  ]);
  expect(await readResponse()).toBeUndefined();
});

test.each([
  [
    'no end line',
    () => buildExport().replace(/.*\n$/, ''),
    /truncated: it has no end line/,
  ],
  ['a cut line', () => buildExport().slice(0, -5), /Line 5: .*truncated/],
  [
    'a wrong count',
    () => buildExport().replace('"responseCount":1', '"responseCount":2'),
    /counts 2 responses/,
  ],
  [
    'lines after the end',
    () => buildExport().repeat(2),
    /Line 6: .*after its end line/,
  ],
  [
    'a newer format',
    () => buildExport().replace('"formatVersion":1', '"formatVersion":2'),
    /formatVersion is 2/,
  ],
  ['no header', () => '{"id":"survey"}', /not a Doorstep recovery export/],
  [
    'a gap between chunks',
    () => buildExport({}, [buildChunk(2, 'eg')]),
    /Line 3: .*expected 0/,
  ],
  [
    'an invalid time',
    () => buildExport({ completedAt: 'x' }),
    /invalid "completedAt"/,
  ],
  ['a path as an id', () => buildExport({ id: 'a/b/c' }, []), /invalid "id"/],
  [
    "another account's response",
    () => buildExport({ interviewerId: 'x' }),
    /does not belong/,
  ],
])(
  'refuses a file with %s before writing',
  async (_description, buildText, expectedMessage) => {
    await expect(importText(buildText())).rejects.toThrow(expectedMessage);
    expect(await readResponse()).toBeUndefined();
    expect(bucket.objects.size).toBe(0);
  },
);
