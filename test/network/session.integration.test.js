import { signOut } from '../../src/controllers/session.js';
import { selectTotalCounts } from '../../src/redux/responsesSlice.js';
import { selectSurveys } from '../../src/redux/surveySelectors.js';
import {
  selectSignInReason,
  selectSyncStatus,
} from '../../src/redux/syncSlice.js';
import { pollUntil } from '../support/pollUntil.js';
import { HOUR_MS, setUpProxyScenarios } from './proxyScenario.js';

const createScenario = setUpProxyScenarios();
let scenario;
let phone;

const createErrorReply = (status, message) => ({
  status,
  json: { error: { code: status, message } },
});

const countRequests = operation =>
  scenario.proxy.requests.filter(request => request.operation === operation)
    .length;

beforeEach(async () => {
  scenario = await createScenario();
  ({ phone } = scenario);
});

async function queueInterview() {
  await scenario.signIn();
  await scenario.queueInterviews(1);
}

async function expectUploadWithoutPassword() {
  await scenario.sync();
  expect(phone.select(selectSignInReason)).toBeNull();
  expect(phone.select(selectTotalCounts).synced).toBe(1);
  expect(await scenario.listResponses()).toHaveLength(1);
}

test.each([
  ['cut', 'network'],
  ['unavailable', 'network'],
  ['html', 'network'],
  ['hang', 'timeout'],
  [createErrorReply(400, 'INVALID_LOGIN_CREDENTIALS'), 'wrong-credentials'],
  [createErrorReply(400, 'TOO_MANY_ATTEMPTS_TRY_LATER'), 'too-many-attempts'],
])('a sign-in that meets %j fails with %s', async (fault, code) => {
  scenario.setFault(fault);

  await expect(scenario.signIn()).rejects.toMatchObject({ code });
});

describe.each([
  ['a 503', 'unavailable'],
  ['a quota error', createErrorReply(400, 'QUOTA_EXCEEDED')],
  ['HTML', 'html'],
  ['nothing', 'hang'],
])('the session survives when Auth answers with %s', (_, fault) => {
  test('at a cold start with a valid token', async () => {
    await queueInterview();
    await phone.restart();
    scenario.setFault(fault, 'lookup');
    await phone.services.auth.refreshSession();
    scenario.clearFault();

    await expectUploadWithoutPassword();
  });

  test.each([
    ['at a cold start with an expired token', () => phone.restart()],
    ['during a refresh', () => {}],
  ])('%s', async (__, prepare) => {
    await queueInterview();
    scenario.shiftClock(2 * HOUR_MS);
    scenario.setFault(fault, 'token');
    await prepare();

    await scenario.sync();

    expect(phone.select(selectSyncStatus).lastError.code).toMatch(
      /^(network|timeout)$/,
    );
    scenario.clearFault();
    await expectUploadWithoutPassword();
  });
});

test('a refresh that Auth refuses asks for the password and keeps the response', async () => {
  await queueInterview();
  scenario.shiftClock(2 * HOUR_MS);
  scenario.setFault(createErrorReply(400, 'TOKEN_EXPIRED'), 'token');

  await scenario.sync();

  expect(phone.select(selectSignInReason)).toBe('expired');
  expect(phone.select(selectTotalCounts).completed).toBe(1);
});

test('a clock that is two days ahead causes no refresh and blocks no upload', async () => {
  scenario.shiftClock(48 * HOUR_MS);
  await queueInterview();

  await expectUploadWithoutPassword();
  expect(countRequests('token')).toBe(0);
});

test('an expired token that a clock a year behind hides is refreshed after a cold start', async () => {
  await queueInterview();
  scenario.shiftClock(-365 * 24 * HOUR_MS);
  // The emulators accept an expired token, so the proxy refuses it as production does.
  scenario.proxy.chooseFault = ({ service }) => {
    if (countRequests('token') > 0) {
      return undefined;
    }
    return service === 'auth'
      ? createErrorReply(400, 'INVALID_ID_TOKEN')
      : createErrorReply(401, 'Invalid authentication credentials');
  };
  await phone.restart();

  await expectUploadWithoutPassword();
});

describe('at a cold start where every request stays pending', () => {
  beforeEach(async () => {
    await scenario.signIn();
    scenario.proxy.chooseFault = () => 'hang';
    await phone.restart();
    await pollUntil(() => countRequests('lookup') === 2);
  });

  test('the surveys come from storage', () => {
    expect(phone.select(selectSurveys)).toMatchObject([{ state: 'ready' }]);
  });

  test('sign-out empties the keychain without waiting', async () => {
    await phone.setOnline(false);

    await phone.dispatch(signOut());

    expect(phone.devices.keychain.items.size).toBe(0);
  });
});

test('a refresh that ends after sign-out does not store the user again', async () => {
  await scenario.signIn();
  const { auth } = phone.services;
  await scenario.office.setWorkspaceClaim(scenario.account.userId, 'other');
  scenario.proxy.chooseFault = () => {
    auth.signOut();
  };

  await auth.refreshSession({ force: true });

  expect([...phone.devices.keychain.items.keys()]).toEqual(['session']);
});
