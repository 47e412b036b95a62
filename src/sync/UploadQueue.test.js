import { flushPromises, waitForever } from '../../test/support/promises.js';
import {
  buildPhotoQuestions,
  conductInterview,
  queueInterviews,
} from '../../test/support/interviews.js';
import { createSignedInPhone } from '../../test/support/scenario.js';
import { syncNow } from '../controllers/sync.js';
import { ApiError } from '../core/errors.js';
import {
  selectFailedResponses,
  selectTotalCounts,
} from '../redux/responsesSlice.js';

const countWrites = phone => phone.listRequests('writeResponse').length;

async function createPhoneWithFailedResponse() {
  const { phone } = await createSignedInPhone();
  phone.failRequests('writeResponse');
  await conductInterview(phone);
  return phone;
}

test('retries after 30 s, 2 min, 10 min, and then every 30 min', async () => {
  const phone = await createPhoneWithFailedResponse();
  const startMs = phone.clock.now();
  const offsetsSeconds = [];
  const failRequest = phone.interceptRequest;
  phone.interceptRequest = (request, execute) => {
    if (request.name === 'writeResponse') {
      offsetsSeconds.push((phone.clock.now() - startMs) / 1000);
    }
    return failRequest(request, execute);
  };

  await phone.clock.advance(80 * 60_000);

  expect(offsetsSeconds).toEqual([30, 150, 750, 2550, 4350]);
});

test('records the cause and the attempt count of a failure', async () => {
  const phone = await createPhoneWithFailedResponse();

  await phone.restart();

  expect(phone.select(selectFailedResponses)).toMatchObject([
    { attempts: 1, lastError: { code: 'network', isPermanent: false } },
  ]);
});

test('respects the backoff when the app returns to the foreground', async () => {
  const phone = await createPhoneWithFailedResponse();

  await phone.setForeground(true);

  expect(countWrites(phone)).toBe(1);
});

test.each([
  ['Sync now', phone => phone.dispatch(syncNow())],
  [
    'a reconnect',
    phone => phone.setOnline(false).then(() => phone.setOnline(true)),
  ],
])('ignores the backoff on %s', async (_, trigger) => {
  const phone = await createPhoneWithFailedResponse();
  phone.clearFaults();

  await trigger(phone);

  expect(phone.select(selectTotalCounts).synced).toBe(1);
});

test('counts no attempt while the phone is offline', async () => {
  const phone = await createPhoneWithFailedResponse();
  await phone.setOnline(false);

  await phone.dispatch(syncNow());
  await phone.clock.advance(3_600_000);

  expect(phone.select(selectFailedResponses)).toMatchObject([{ attempts: 1 }]);
});

test('sends the eight oldest documents at once', async () => {
  const { phone } = await createSignedInPhone();
  const responseIds = await queueInterviews(phone, 12);
  phone.interceptRequest = waitForever;

  await phone.setOnline(true);

  expect(
    phone.listRequests('writeResponse').map(({ args }) => args[0]),
  ).toEqual(responseIds.slice(0, 8));
});

test('sends two attachments at once', async () => {
  const { phone } = await createSignedInPhone({
    questions: buildPhotoQuestions(1),
  });
  await queueInterviews(phone, 4);
  phone.mediaStore.beforeUpload = waitForever;

  await phone.setOnline(true);

  expect(phone.listRequests('uploadMedia')).toHaveLength(2);
});

test('leaves most of the queue untried when the whole network fails', async () => {
  const { phone } = await createSignedInPhone();
  await queueInterviews(phone, 40);
  phone.failRequests('writeResponse');

  await phone.setOnline(true);
  await flushPromises();

  expect(phone.select(selectTotalCounts).completed).toBeGreaterThanOrEqual(30);
});

test('counts no attempt for a request that a locked screen cut', async () => {
  const { phone } = await createSignedInPhone();
  phone.interceptRequest = async () => {
    await phone.setForeground(false);
    throw new ApiError('network', 'The connection was lost');
  };

  await conductInterview(phone);
  await flushPromises();

  expect(phone.select(selectTotalCounts)).toMatchObject({
    completed: 1,
    failed: 0,
  });
});
