import { syncNow } from '../../src/controllers/sync.js';
import { selectFinishConfirmation } from '../../src/redux/responsesSlice.js';
import {
  createDeferred,
  flushPromises,
  waitForever,
} from '../support/promises.js';
import { conductInterview } from '../support/interviews.js';
import { createSignedInPhone } from '../support/scenario.js';

const createPhoneWithLocation = () =>
  createSignedInPhone({ permissions: { location: 'allowed' } });

test('two interviews at different positions get two fresh readings', async () => {
  const { phone, listResponses } = await createPhoneWithLocation();
  const { geolocation } = phone.devices;

  geolocation.position = { lat: 1, lng: 2, accuracyM: 5 };
  await conductInterview(phone);
  geolocation.position = { lat: 3, lng: 4, accuracyM: 9 };
  await conductInterview(phone);

  expect(await listResponses()).toMatchObject([
    { gps: { lat: 1, lng: 2, accuracyM: 5 } },
    { gps: { lat: 3, lng: 4, accuracyM: 9 } },
  ]);
});

test('a process that ends 5 s into the reading uploads without gps', async () => {
  const { phone, listResponses } = await createPhoneWithLocation();
  phone.devices.geolocation.readPosition = waitForever;
  await conductInterview(phone);
  await phone.clock.advance(5000);

  await phone.restart();

  const [document] = await listResponses();
  expect(document).not.toHaveProperty('gps');
});

test('the upload waits for the reading, even through Sync now', async () => {
  const { phone, listResponses } = await createPhoneWithLocation();
  phone.devices.geolocation.readPosition = waitForever;
  await conductInterview(phone);

  await phone.dispatch(syncNow());

  expect(await listResponses()).toEqual([]);
  expect(phone.select(selectFinishConfirmation).positionStatus).toBe('waiting');
});

test('no fix within 15 s uploads the response and says that it has no position', async () => {
  const { phone } = await createPhoneWithLocation();
  phone.devices.geolocation.readPosition = waitForever;
  await conductInterview(phone);

  await phone.clock.advance(15_000);

  expect(phone.select(selectFinishConfirmation)).toMatchObject({
    status: 'synced',
    positionStatus: 'unavailable',
  });
});

test('a reading that arrives after the timeout does not change the response', async () => {
  const { phone } = await createPhoneWithLocation();
  const reading = createDeferred();
  phone.devices.geolocation.readPosition = () => reading.promise;
  phone.failRequests('writeResponse', 'timeout');
  const responseId = await conductInterview(phone);
  await phone.clock.advance(15_000);

  reading.resolve({ lat: 1, lng: 2, accuracyM: 5 });
  await flushPromises();

  const response = await phone.storage.responses.readResponse(responseId);
  expect(response).not.toHaveProperty('gps');
});
