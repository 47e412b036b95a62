import { signIn } from '../../src/controllers/session.js';
import { selectSurvey } from '../../src/redux/surveySelectors.js';
import { createUniqueId, PASSWORD } from '../support/backendFixtures.js';
import { setUpProxyScenarios } from './proxyScenario.js';

/** Sync request, workspace, survey page, list, and two chunks. */
const FIRST_SYNC_REQUEST_COUNT = 6;

const createScenario = setUpProxyScenarios();

const buildNodes = prefix =>
  Array.from({ length: 25 }, (_, index) => ({
    id: `${prefix}-${index}`,
    label: `Village ${prefix} ${index}`,
  }));

const CHUNKS = [buildNodes('a'), buildNodes('b')];

/** Returns a scenario whose survey needs a list of two chunks. */
async function createCascadeScenario() {
  const listId = createUniqueId('list');
  const scenario = await createScenario({
    questions: [
      { id: 'area', type: 'cascade', label: 'Area', cascadeListId: listId },
    ],
  });
  await scenario.office.putCascadeList({
    id: listId,
    workspaceId: scenario.account.workspaceId,
    levels: ['Village'],
    chunks: CHUNKS,
  });
  return { scenario, list: { id: listId, version: 1, chunkCount: 2 } };
}

async function expectCompleteDownload({ phone, surveyId }, list) {
  expect(phone.select(selectSurvey, surveyId).state).toBe('ready');
  expect(await phone.storage.cascadeLists.readChildren(list, null)).toEqual(
    CHUNKS.flat(),
  );
}

const listFirestoreRequests = proxy =>
  proxy.requests.filter(({ service }) => service === 'firestore');

test('a survey check that finds no change takes at most 2 requests and 3 KB', async () => {
  const { scenario } = await createCascadeScenario();
  const { proxy } = scenario;
  await scenario.signIn();
  proxy.requests = [];

  await scenario.sync();

  proxy.requests = proxy.requests.filter(
    ({ body }) => !body.includes('"syncRequests"'),
  );
  expect(proxy.requests.map(({ operation }) => operation)).toEqual([
    'runQuery',
    'runAggregationQuery',
  ]);
  expect(proxy.getBodyByteCount()).toBeLessThanOrEqual(3000);
});

test('a download completes at 50 kbit/s with 1 s of latency', async () => {
  const { scenario, list } = await createCascadeScenario();
  const { phone, proxy, account, surveyId } = scenario;
  Object.assign(proxy, { bitsPerSecond: 50_000, latencyMs: 1000 });

  await phone.dispatch(signIn(account.email, PASSWORD));
  await phone.waitForState(state => selectSurvey(state, surveyId)?.canStart);

  await expectCompleteDownload(scenario, list);
  expect(listFirestoreRequests(proxy)).toHaveLength(FIRST_SYNC_REQUEST_COUNT);
});

describe.each(['cut', 'cutReply'])('after the connection ends (%s)', fault => {
  const requestNumbers = Array.from(
    { length: FIRST_SYNC_REQUEST_COUNT },
    (_, index) => index + 1,
  );

  test.each(requestNumbers)(
    'from request %i on, a restart completes the download and repeats no chunk',
    async requestNumber => {
      const { scenario, list } = await createCascadeScenario();
      const { phone, proxy, surveyId } = scenario;
      proxy.chooseFault = () =>
        listFirestoreRequests(proxy).length >= requestNumber
          ? fault
          : undefined;
      await scenario.signIn();
      expect(phone.select(selectSurvey, surveyId)?.canStart).toBeFalsy();

      scenario.clearFault();
      await phone.restart();
      await scenario.sync();

      await expectCompleteDownload(scenario, list);
      expect(
        proxy.requests.filter(
          request => !request.fault && request.body.includes('/chunks/'),
        ),
      ).toHaveLength(CHUNKS.length);
    },
  );
});
