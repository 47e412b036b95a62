import { flushPromises, waitForever } from '../../test/support/promises.js';
import { createOpenInterview } from '../../test/support/interviewScenario.js';
import { buildQuestion } from '../../test/support/questionBuilders.js';
import {
  DeviceError,
  MAX_ATTACHMENT_BYTES,
  MIN_CAPTURE_BYTES,
} from '../core/index.js';
import { selectInterviewAttachments } from '../redux/interviewSelectors.js';
import { selectFailedResponses } from '../redux/responsesSlice.js';
import { attachFile, attachPhoto, reattachFile } from './attachments.js';
import { deleteDraft } from './interview.js';
import { clearInput } from './interviewInput.js';
import { goBack } from './interviewNavigation.js';
import { syncNow } from './sync.js';

async function createPhotoInterview() {
  const scenario = await createOpenInterview([buildQuestion('tank', 'photo')]);
  const { phone } = scenario;
  const takePhoto = content => {
    phone.devices.photoPicker.nextPhoto = content;
    return phone.dispatch(attachPhoto('tank', 'camera'));
  };
  return { ...scenario, takePhoto };
}

describe('photos', () => {
  test('stores the resized JPEG and leaves nothing in the cache', async () => {
    const { phone, takePhoto, listFileContents } = await createPhotoInterview();
    const { fileSystem, imageResizer } = phone.devices;
    imageResizer.resizePhoto = async (uri, maxEdgePx) => ({
      uri: fileSystem.putFile('/cache/resized', `at most ${maxEdgePx} px`),
    });

    await takePhoto('original');

    expect(listFileContents()).toEqual(['at most 2048 px']);
    expect(phone.select(selectInterviewAttachments)).toMatchObject([
      { mimeType: 'image/jpeg', sizeBytes: 15 },
    ]);
    expect(fileSystem.listPaths('/cache')).toEqual([]);
  });

  test("does not delete a gallery's own file", async () => {
    const { phone } = await createPhotoInterview();
    const { fileSystem, photoPicker } = phone.devices;
    const uri = fileSystem.putFile('/pictures/tank.jpg', 'original');
    photoPicker.pickPhoto = async () => ({ uri });

    await phone.dispatch(attachPhoto('tank', 'gallery'));

    expect(await fileSystem.hasFile('/pictures/tank.jpg')).toBe(true);
  });

  test('a cancelled replacement keeps the photo', async () => {
    const { interview, takePhoto, listFileContents } =
      await createPhotoInterview();
    await takePhoto('first');
    await takePhoto(null);
    expect(listFileContents()).toEqual(['first']);
    expect(interview.getErrorCode()).toBeNull();
  });

  test('a confirmed photo stays until its replacement is confirmed', async () => {
    const { phone, interview, takePhoto, listFileContents } =
      await createPhotoInterview();
    await takePhoto('first');
    await interview.pressContinue();
    await phone.dispatch(goBack());

    await takePhoto('second');
    expect(listFileContents()).toEqual(['first', 'second']);
    await interview.pressContinue();
    expect(listFileContents()).toEqual(['second']);
  });

  test('removing a photo deletes its file', async () => {
    const { phone, takePhoto, listFileContents } = await createPhotoInterview();
    await takePhoto('first');
    await phone.dispatch(clearInput('tank'));
    expect(listFileContents()).toEqual([]);
  });

  test('keeps the file when the write that drops it fails', async () => {
    const { phone, takePhoto, listFileContents } = await createPhotoInterview();
    await takePhoto('first');
    phone.failDatabaseWrites();
    await phone.dispatch(clearInput('tank'));
    expect(listFileContents()).toEqual(['first']);
  });

  test('deleting a draft deletes its files', async () => {
    const { phone, interview, responseId, takePhoto, listFileContents } =
      await createPhotoInterview();
    await takePhoto('first');
    await interview.exit();
    await phone.dispatch(deleteDraft(responseId));
    expect(listFileContents()).toEqual([]);
  });

  test('Continue is ignored while a photo is being stored', async () => {
    const { phone, interview, takePhoto } = await createPhotoInterview();
    phone.devices.imageResizer.resizePhoto = waitForever;
    takePhoto('first');
    await interview.pressContinue();
    expect(interview.getQuestionId()).toBe('tank');
  });

  test.each([
    [
      'storage-full',
      ({ devices }) => {
        devices.fileSystem.freeBytes = MIN_CAPTURE_BYTES - 1;
      },
    ],
    [
      'camera-denied',
      ({ devices }) => {
        devices.photoPicker.capturePhoto = () =>
          Promise.reject(new DeviceError('camera-denied', 'Denied'));
      },
    ],
    [
      'attachment-failed',
      ({ devices }) => {
        devices.imageResizer.resizePhoto = () =>
          Promise.reject(new Error('Cannot decode'));
      },
    ],
    ['draft-not-saved', phone => phone.failDatabaseWrites()],
  ])('reports %s and keeps the earlier photo', async (code, injectFault) => {
    const { phone, interview, takePhoto, listFileContents } =
      await createPhotoInterview();
    await takePhoto('first');
    injectFault(phone);

    await takePhoto('second');

    expect(interview.getErrorCode()).toBe(code);
    expect(listFileContents()).toEqual(['first']);
  });
});

describe('documents', () => {
  async function pickDocument(fields) {
    const scenario = await createOpenInterview([buildQuestion('bill', 'file')]);
    Object.assign(scenario.phone.devices.documentPicker.nextDocument, fields);
    await scenario.phone.dispatch(attachFile('bill'));
    return scenario;
  }

  test('keeps the original name out of the stored path', async () => {
    const { phone } = await pickDocument({
      fileName: '../bill.csv',
      mimeType: null,
    });
    expect(phone.select(selectInterviewAttachments)).toMatchObject([
      {
        fileName: '../bill.csv',
        mimeType: 'text/csv',
        relativePath: expect.stringMatching(/^[\w-]+\.csv$/),
      },
    ]);
  });

  test.each([
    [
      'file-type-unsupported',
      { fileName: 'a.zip', mimeType: 'application/zip' },
    ],
    ['file-empty', { content: '' }],
    ['file-too-large', { content: 'x'.repeat(MAX_ATTACHMENT_BYTES + 1) }],
  ])('refuses a document as %s', async (code, fields) => {
    const { interview, listFileContents } = await pickDocument(fields);
    expect(interview.getErrorCode()).toBe(code);
    expect(listFileContents()).toEqual([]);
  });
});

describe('reattachFile', () => {
  test('uploads a response whose file was missing, under the same id', async () => {
    const { phone, interview, responseId, takePhoto, listResponses } =
      await createPhotoInterview();
    await takePhoto('first');
    const attachmentId = interview.getInput().value;
    await interview.pressContinue();
    await phone.devices.fileSystem.deletePath('/documents');
    await interview.finish();
    await flushPromises();
    expect(phone.select(selectFailedResponses)).toHaveLength(1);

    phone.devices.photoPicker.nextPhoto = 'second';
    await phone.dispatch(reattachFile(responseId, attachmentId));
    await phone.dispatch(syncNow());

    expect(await listResponses()).toMatchObject([
      {
        answers: [{ value: attachmentId }],
        attachments: [{ id: attachmentId, sizeBytes: 6 }],
      },
    ]);
  });

  test('refuses to replace a file that is already uploaded', async () => {
    const { phone, interview, responseId, takePhoto, finishAndUpload } =
      await createPhotoInterview();
    await takePhoto('first');
    const attachmentId = interview.getInput().value;
    await interview.pressContinue();
    phone.failRequests('writeResponse');
    await finishAndUpload();

    await expect(
      phone.dispatch(reattachFile(responseId, attachmentId)),
    ).rejects.toMatchObject({ code: 'attachment-failed' });
  });
});
