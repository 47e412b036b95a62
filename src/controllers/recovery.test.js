import { Buffer } from 'node:buffer';
import { randomBytes } from 'node:crypto';
import {
  buildPhotoQuestions,
  conductInterview,
  leaveDraft,
  queueInterviews,
} from '../../test/support/interviews.js';
import { createSignedInPhone } from '../../test/support/scenario.js';
import { setDraftNote } from './interview.js';
import { exportRecoveryFile } from './recovery.js';

const createPhotoPhone = () =>
  createSignedInPhone({ questions: buildPhotoQuestions(1) });

async function exportLines(phone, type) {
  const { fileSystem, shareSheet } = phone.devices;
  await phone.dispatch(exportRecoveryFile({ title: 'Recovery' }));
  const text = fileSystem.readFile(shareSheet.sharedPaths[0]).toString();
  const lines = text
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));
  return lines.filter(line => line.type === type);
}

test('exports the drafts and the unsynced responses, but no synced one', async () => {
  const { phone } = await createSignedInPhone();
  await conductInterview(phone);
  const draftId = await leaveDraft(phone);
  const [queuedId] = await queueInterviews(phone, 1);

  const lines = await exportLines(phone, 'response');

  expect(lines.map(line => line.response.id)).toEqual([draftId, queuedId]);
});

test("leaves out the interviewer's note", async () => {
  const { phone } = await createSignedInPhone();
  await phone.dispatch(setDraftNote(await leaveDraft(phone), 'Blue gate'));

  const [{ response }] = await exportLines(phone, 'response');

  expect(response).not.toHaveProperty('note');
});

test('exports a large file whole, in several chunks', async () => {
  const { phone } = await createPhotoPhone();
  const photo = randomBytes(1_000_000);
  phone.devices.photoPicker.nextPhoto = photo;
  await queueInterviews(phone, 1);

  const lines = await exportLines(phone, 'fileChunk');

  const chunks = lines.map(line => Buffer.from(line.base64, 'base64'));
  expect(chunks).toHaveLength(3);
  expect(Buffer.concat(chunks).equals(photo)).toBe(true);
});

test('says which file is missing', async () => {
  const { phone } = await createPhotoPhone();
  const [responseId] = await queueInterviews(phone, 1);
  phone.devices.fileSystem.files.clear();

  expect(await exportLines(phone, 'missingFile')).toMatchObject([
    { responseId },
  ]);
});

test('exports the text of a record that cannot be parsed', async () => {
  const { phone, userId } = await createSignedInPhone();
  const key = `response/${await leaveDraft(phone)}`;
  phone.getDatabase(`account-${userId}`).values.set(key, '{"id":');

  expect(await exportLines(phone, 'unreadableRecord')).toMatchObject([
    { key, text: '{"id":' },
  ]);
});

test('deletes the export at the next startup', async () => {
  const { phone } = await createSignedInPhone();
  await exportLines(phone, 'header');

  await phone.restart();

  expect(phone.devices.fileSystem.listPaths('/cache')).toEqual([]);
});
