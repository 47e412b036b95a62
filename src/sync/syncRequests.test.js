import { waitForever } from '../../test/support/promises.js';
import { conductInterview, leaveDraft } from '../../test/support/interviews.js';
import {
  WORKSPACE_ID,
  createSignedInPhone,
} from '../../test/support/scenario.js';
import { selectTotalCounts } from '../redux/responsesSlice.js';
import { selectPendingSyncRequest } from '../redux/syncSlice.js';

const DENIED = { permissions: { notifications: 'denied' } };

async function requestSyncOfFailingPhone() {
  const scenario = await createSignedInPhone(DENIED);
  scenario.phone.failRequests('writeResponse');
  await conductInterview(scenario.phone);
  const requestId = await scenario.office.requestSync(WORKSPACE_ID);
  return { ...scenario, requestId };
}

test('finds a request on foreground, and acknowledges it with the draft count', async () => {
  const { phone, office, userId } = await createSignedInPhone(DENIED);
  await leaveDraft(phone);
  const requestId = await office.requestSync(WORKSPACE_ID);

  await phone.setForeground(true);

  expect(await office.getAcknowledgement(requestId, userId)).toMatchObject({
    draftCount: 1,
  });
});

test('retries a failed response at once when a request arrives', async () => {
  const { phone } = await requestSyncOfFailingPhone();
  phone.clearFaults();

  await phone.setForeground(true);

  expect(phone.select(selectTotalCounts).synced).toBe(1);
});

test('keeps the request pending, also offline, while the queue is not empty', async () => {
  const { phone, requestId } = await requestSyncOfFailingPhone();
  await phone.setForeground(true);

  await phone.setOnline(false);
  await phone.restart();

  expect(phone.select(selectPendingSyncRequest).id).toBe(requestId);
});

test('acknowledges when a later retry empties the queue', async () => {
  const { phone, office, requestId } = await requestSyncOfFailingPhone();
  await phone.setForeground(true);
  phone.clearFaults();

  await phone.clock.advance(120_000);

  expect(await office.getSyncRequest(requestId)).toHaveProperty('handledAt');
  expect(phone.select(selectPendingSyncRequest)).toBeNull();
});

test('does not acknowledge while a response waits for its GPS reading', async () => {
  const { phone, office, userId } = await createSignedInPhone({
    permissions: { location: 'allowed' },
  });
  phone.devices.geolocation.readPosition = waitForever;
  await conductInterview(phone);
  const requestId = await office.requestSync(WORKSPACE_ID);

  await phone.setForeground(true);

  expect(await office.getAcknowledgement(requestId, userId)).toBeNull();
});

test('repeats an acknowledgement that the connection cut within a minute', async () => {
  const { phone, office } = await createSignedInPhone(DENIED);
  const requestId = await office.requestSync(WORKSPACE_ID);
  phone.failRequests('acknowledgeSyncRequest');
  await phone.setForeground(true);

  phone.clearFaults();
  await phone.clock.advance(60_000);

  expect(await office.getSyncRequest(requestId)).toHaveProperty('handledAt');
});

test('drops a pending request that the office has deleted', async () => {
  const { phone, backend } = await requestSyncOfFailingPhone();
  await phone.setForeground(true);
  backend.server.syncRequests.clear();

  await phone.setForeground(true);

  expect(phone.select(selectPendingSyncRequest)).toBeNull();
});
