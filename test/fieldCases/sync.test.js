import { refreshSurveys } from '../../src/controllers/surveys.js';
import { syncNow } from '../../src/controllers/sync.js';
import { ApiError } from '../../src/core/errors.js';
import { selectTotalCounts } from '../../src/redux/responsesSlice.js';
import { flushPromises, waitForever } from '../support/promises.js';
import {
  buildPhotoQuestions,
  conductInterview,
  queueInterviews,
} from '../support/interviews.js';
import {
  SURVEY_ID,
  WORKSPACE_ID,
  createSignedInPhone,
} from '../support/scenario.js';

const MINUTE_MS = 60_000;

/** SURVEY_ID has one text question, and the survey `photos` has `photoCount`. */
async function createPhoneWithPhotoSurvey(photoCount) {
  const scenario = await createSignedInPhone();
  const questions = buildPhotoQuestions(photoCount);
  await scenario.publishSurvey({ id: 'photos', questions });
  await scenario.phone.dispatch(refreshSurveys());
  return scenario;
}

test('a lost acknowledgement ends with one document and a synced response', async () => {
  const { phone, listResponses } = await createSignedInPhone();
  phone.interceptRequest = async (request, execute) => {
    await execute();
    throw new ApiError('timeout', 'The reply was lost');
  };
  await conductInterview(phone);

  phone.clearFaults();
  await phone.clock.advance(30_000);

  expect(await listResponses()).toHaveLength(1);
  expect(phone.select(selectTotalCounts)).toMatchObject({
    synced: 1,
    failed: 0,
  });
});

test('reconnect, foreground, push and Sync now together upload each response once', async () => {
  const { phone } = await createSignedInPhone();
  const responseIds = await queueInterviews(phone, 3);

  await Promise.all([
    phone.setOnline(true),
    phone.setForeground(true),
    phone.services.pushService.fireMessage({ type: 'syncRequest', id: 'any' }),
    phone.dispatch(syncNow()),
  ]);

  const writes = phone.listRequests('writeResponse');
  expect(writes.map(({ args }) => args[0])).toEqual(responseIds);
});

test('a response that was uploading when the process ended is sent again unchanged', async () => {
  const { phone } = await createSignedInPhone();
  phone.interceptRequest = waitForever;
  await conductInterview(phone);

  phone.clearFaults();
  await phone.restart();

  const [firstWrite, secondWrite] = phone.listRequests('writeResponse');
  expect(secondWrite.args).toEqual(firstWrite.args);
  expect(phone.select(selectTotalCounts).synced).toBe(1);
});

test('200 responses all arrive when the network drops after 70, and always total 200', async () => {
  const { phone, listResponses } = await createSignedInPhone();
  await queueInterviews(phone, 200);
  const totals = new Set();
  phone.store.subscribe(() => {
    const counts = Object.values(phone.select(selectTotalCounts));
    totals.add(counts.reduce((sum, count) => sum + count));
  });
  phone.interceptRequest = (request, execute) =>
    phone.listRequests('writeResponse').length > 70
      ? Promise.reject(new ApiError('network', 'The connection was cut'))
      : execute();
  await phone.setOnline(true);
  expect(await listResponses()).toHaveLength(70);

  phone.clearFaults();
  await phone.clock.advance(MINUTE_MS);

  expect(await listResponses()).toHaveLength(200);
  expect([...totals]).toEqual([200]);
});

describe('when the second of three attachments fails once', () => {
  async function failSecondAttachment() {
    const scenario = await createPhoneWithPhotoSurvey(3);
    const { phone } = scenario;
    phone.mediaStore.beforeUpload = ({ questionId }) => {
      if (questionId === 'photo2') {
        phone.mediaStore.beforeUpload = () => {};
        throw new ApiError('upload-failed', 'The store answered 500');
      }
    };
    await conductInterview(phone, 'photos');
    return scenario;
  }

  test('no document is sent yet', async () => {
    const { listResponses } = await failSecondAttachment();

    expect(await listResponses()).toEqual([]);
  });

  test('the retry does not resend the first', async () => {
    const { phone } = await failSecondAttachment();

    await phone.restart();
    await phone.clock.advance(30_000);

    const uploads = phone.listRequests('uploadMedia');
    expect(uploads.map(({ args }) => args[3])).toEqual([
      'photo1',
      'photo2',
      'photo2',
      'photo3',
    ]);
  });

  test('the document has three remote keys in the end', async () => {
    const { phone, listResponses } = await failSecondAttachment();

    await phone.clock.advance(30_000);

    const [{ attachments }] = await listResponses();
    expect(attachments.map(({ remoteKey }) => remoteKey)).toEqual([
      ...phone.mediaStore.files.keys(),
    ]);
    expect(attachments).toHaveLength(3);
  });
});

test('an attachment that always fails lets the others sync, and the request stays unhandled', async () => {
  const { phone, office } = await createPhoneWithPhotoSurvey(1);
  const [failingId] = await queueInterviews(phone, 3, 'photos');
  phone.mediaStore.beforeUpload = ({ responseId }) => {
    if (responseId === failingId) {
      throw new ApiError('upload-failed', 'The store answered 500');
    }
  };
  const requestId = await office.requestSync(WORKSPACE_ID);

  await phone.setOnline(true);

  expect(phone.select(selectTotalCounts)).toMatchObject({
    synced: 2,
    failed: 1,
  });
  expect(await office.getSyncRequest(requestId)).not.toHaveProperty(
    'handledAt',
  );
});

test.each([
  ['closed', office => office.updateSurvey(SURVEY_ID, { status: 'closed' })],
  ['unassigned', office => office.updateSurvey(SURVEY_ID, { assigneeIds: [] })],
  ['deleted', office => office.deleteSurvey(SURVEY_ID)],
])(
  'a pending response uploads after its survey is %s',
  async (_, changeSurvey) => {
    const { phone, office, listResponses } = await createSignedInPhone();
    phone.failRequests('writeResponse');
    await conductInterview(phone);
    await changeSurvey(office);
    await phone.dispatch(refreshSurveys());

    phone.clearFaults();
    await phone.restart();
    await phone.dispatch(syncNow());

    expect(await listResponses()).toHaveLength(1);
  },
);

test.each([
  ['in the same process', () => {}],
  ['across a restart', phone => phone.restart()],
])(
  'a clock moved back a year delays no retry beyond 30 minutes, %s',
  async (_, interrupt) => {
    const { phone, backend, listResponses } = await createSignedInPhone();
    phone.failRequests('writeResponse');
    await conductInterview(phone);
    await phone.clock.advance(13 * MINUTE_MS);
    phone.clearFaults();

    phone.clock.shiftWallClock(-365 * 24 * 60 * MINUTE_MS);
    backend.expireTokens();
    await interrupt(phone);
    await phone.clock.advance(30 * MINUTE_MS);

    expect(await listResponses()).toHaveLength(1);
    expect(phone.listRequests('refreshSession')).toHaveLength(1);
  },
);

test('an interview finished during the upload of a large file syncs without waiting', async () => {
  const { phone, listResponses } = await createPhoneWithPhotoSurvey(1);
  phone.mediaStore.beforeUpload = waitForever;
  await conductInterview(phone, 'photos');

  const responseId = await conductInterview(phone);
  await flushPromises();

  expect(await listResponses()).toMatchObject([{ id: responseId }]);
});
