import { refreshSurveys } from '../../src/controllers/surveys.js';
import { getRetryDelayMs } from '../../src/core/backoff.js';
import {
  selectFailedResponses,
  selectTotalCounts,
} from '../../src/redux/responsesSlice.js';
import { selectSurveys } from '../../src/redux/surveySelectors.js';
import { setUpProxyScenarios } from './proxyScenario.js';

const createScenario = setUpProxyScenarios();
let scenario;
let phone;

beforeEach(async () => {
  scenario = await createScenario();
  ({ phone } = scenario);
  await scenario.signIn();
});

const listReceivedIds = async () =>
  (await scenario.listResponses()).map(({ id }) => id).sort();

test.each([
  ['html', 'network'],
  ['hang', 'timeout'],
])(
  'a captive portal (%s) changes no survey and syncs nothing',
  async (fault, code) => {
    await scenario.queueInterviews(1);
    const surveys = phone.select(selectSurveys);
    scenario.setFault(fault);

    await scenario.sync();
    await phone.dispatch(refreshSurveys());

    expect(phone.select(selectSurveys)).toEqual(surveys);
    expect(phone.select(selectFailedResponses)).toMatchObject([
      { lastError: { code, isPermanent: false } },
    ]);
  },
);

test.each(['dropReply', 'cutReply'])(
  'a commit whose acknowledgement is lost (%s) ends as one synced document',
  async fault => {
    const responseIds = await scenario.queueInterviews(1);
    scenario.setFault(fault, 'commit');
    await scenario.sync();
    expect(await listReceivedIds()).toEqual(responseIds);
    expect(phone.select(selectTotalCounts).failed).toBe(1);

    scenario.clearFault();
    await scenario.sync();

    expect(await listReceivedIds()).toEqual(responseIds);
    expect(phone.select(selectTotalCounts).synced).toBe(1);
  },
);

test('a 503 from Firestore is retried after the backoff', async () => {
  const responseIds = await scenario.queueInterviews(1);
  scenario.setFault('unavailable', 'commit');
  await scenario.sync();
  scenario.clearFault();

  await phone.clock.advance(getRetryDelayMs(Infinity));
  await phone.waitForState(state => selectTotalCounts(state).synced === 1);

  expect(await listReceivedIds()).toEqual(responseIds);
});

test('every response arrives when the network drops during a run', async () => {
  const responseIds = await scenario.queueInterviews(20);
  let commitCount = 0;
  scenario.proxy.chooseFault = ({ operation }) =>
    operation === 'commit' && ++commitCount > 7 ? 'cut' : undefined;
  await scenario.sync();
  expect(phone.select(selectTotalCounts).synced).toBe(7);

  scenario.clearFault();
  await scenario.sync();

  expect(await listReceivedIds()).toEqual(responseIds.sort());
  expect(phone.select(selectTotalCounts).synced).toBe(20);
});
