import { signInAgain, signOut } from '../../src/controllers/session.js';
import { refreshSurveys } from '../../src/controllers/surveys.js';
import { syncNow } from '../../src/controllers/sync.js';
import {
  selectDrafts,
  selectTotalCounts,
} from '../../src/redux/responsesSlice.js';
import { selectSession } from '../../src/redux/sessionSlice.js';
import { selectSurveys } from '../../src/redux/surveySelectors.js';
import { selectSignInReason } from '../../src/redux/syncSlice.js';
import {
  createDeferred,
  flushPromises,
  waitForever,
} from '../support/promises.js';
import {
  conductInterview,
  leaveDraft,
  queueInterviews,
} from '../support/interviews.js';
import {
  SURVEY_ID,
  WORKSPACE_ID,
  createSignedInPhone,
  signInPhone,
} from '../support/scenario.js';

const HOUR_MS = 3_600_000;

const listSurveyIds = phone => phone.select(selectSurveys).map(({ id }) => id);

async function switchToSecondAccount({ phone, office, publishSurvey }) {
  const account = { email: 'second@example.test', password: 'second-password' };
  const userId = await office.createUser({
    ...account,
    workspaceId: WORKSPACE_ID,
  });
  await publishSurvey({ id: 'clinic', assigneeIds: [userId] });
  await phone.dispatch(signOut());
  await signInPhone(phone, account.email, account.password);
}

test('a cold start lists the stored surveys while every request stays pending', async () => {
  const { phone } = await createSignedInPhone();
  phone.interceptRequest = waitForever;

  await phone.restart();

  expect(listSurveyIds(phone)).toEqual([SURVEY_ID]);
});

test('an expired token in airplane mode asks for no sign-in, and interviews work', async () => {
  const { phone } = await createSignedInPhone();
  await phone.setOnline(false);
  await phone.clock.advance(2 * HOUR_MS);

  await phone.dispatch(syncNow());
  await conductInterview(phone);

  expect(phone.select(selectSignInReason)).toBeNull();
  expect(phone.select(selectTotalCounts).completed).toBe(1);
});

test('a failing Auth server keeps the session, and the upload follows with no password', async () => {
  const { phone, listResponses } = await createSignedInPhone();
  await queueInterviews(phone, 1);
  await phone.clock.advance(2 * HOUR_MS);
  phone.failRequests('refreshSession');
  await phone.setOnline(true);
  await phone.restart();

  phone.clearFaults();
  await phone.clock.advance(30_000);

  expect(phone.select(selectSignInReason)).toBeNull();
  expect(await listResponses()).toHaveLength(1);
});

test('a phone clock two days ahead uploads without a sign-in', async () => {
  const { phone, listResponses } = await createSignedInPhone();
  phone.clock.shiftWallClock(48 * HOUR_MS);
  await phone.restart();

  await conductInterview(phone);

  expect(phone.select(selectSignInReason)).toBeNull();
  expect(await listResponses()).toHaveLength(1);
});

describe('after the password is changed', () => {
  async function changePassword() {
    const scenario = await createSignedInPhone();
    await queueInterviews(scenario.phone, 1);
    await scenario.office.setPassword(scenario.userId, 'new-password');
    scenario.backend.expireTokens();
    await scenario.phone.setOnline(true);
    return scenario;
  }

  test('interviews continue and their uploads wait for a sign-in', async () => {
    const { phone } = await changePassword();

    await conductInterview(phone);

    expect(phone.select(selectSignInReason)).toBe('expired');
    expect(phone.select(selectTotalCounts).completed).toBe(2);
  });

  test('the pending response uploads after Sign in again', async () => {
    const { phone, listResponses } = await changePassword();

    await phone.dispatch(signInAgain('new-password'));
    await flushPromises();

    expect(await listResponses()).toHaveLength(1);
    expect(phone.select(selectSignInReason)).toBeNull();
  });
});

test("the next account sees none of the previous one's data", async () => {
  const scenario = await createSignedInPhone();
  await leaveDraft(scenario.phone);

  await switchToSecondAccount(scenario);

  expect(listSurveyIds(scenario.phone)).toEqual(['clinic']);
  expect(scenario.phone.select(selectTotalCounts).draft).toBe(0);
});

test('a draft is there when its account signs in again', async () => {
  const scenario = await createSignedInPhone();
  const { phone } = scenario;
  const draftId = await leaveDraft(phone);
  await switchToSecondAccount(scenario);

  await phone.dispatch(signOut());
  await signInPhone(phone);

  expect(phone.select(selectDrafts, SURVEY_ID)).toMatchObject([
    { id: draftId },
  ]);
});

test("a refresh that resolves after sign-out leaves the next account's list unchanged", async () => {
  const scenario = await createSignedInPhone();
  const { phone } = scenario;
  const reply = createDeferred();
  phone.interceptRequest = async (request, execute) => {
    const result = await execute();
    await reply.promise;
    return result;
  };
  phone.dispatch(refreshSurveys());
  await flushPromises();
  phone.clearFaults();
  await switchToSecondAccount(scenario);

  reply.resolve();
  await flushPromises();

  expect(listSurveyIds(phone)).toEqual(['clinic']);
  expect(phone.select(selectSession).email).toBe('second@example.test');
});
