import { jest } from '@jest/globals';
import { signIn } from '../../src/controllers/session.js';
import { syncNow } from '../../src/controllers/sync.js';
import { selectSurveyListStatus } from '../../src/redux/surveysSlice.js';
import {
  assignSurvey,
  createAccount,
  PASSWORD,
} from '../support/backendFixtures.js';
import {
  createEmulatorApi,
  createNodeTransport,
} from '../support/emulatorApi.js';
import { setUpEmulatorBackend } from '../support/emulatorBackend.js';
import { FaultProxy } from '../support/FaultProxy.js';
import { flushPromises } from '../support/promises.js';
import { queueInterviews } from '../support/interviews.js';
import { TestPhone } from '../support/TestPhone.js';

export const HOUR_MS = 60 * 60 * 1000;

const isDownloadIdle = state => state.surveys.downloadingIds.length === 0;

/** A phone that runs the real Firebase client through a FaultProxy. */
class ProxyScenario {
  transport = createNodeTransport();

  constructor(office, proxy, account, surveyId) {
    Object.assign(this, { office, proxy, account, surveyId });
    this.phone = new TestPhone({
      createApi: ({ persistence }) =>
        createEmulatorApi({
          persistence,
          config: proxy.config,
          transport: request => this.transport(request),
        }),
    });
  }

  /** Resolves once the first survey query has ended and no request is in flight. */
  async signIn() {
    await this.phone.dispatch(signIn(this.account.email, PASSWORD));
    await this.phone.waitForState(state => {
      const { hasLoaded, error } = selectSurveyListStatus(state);
      return hasLoaded || error;
    });
    await this.sync();
  }

  /** Goes online, and resolves when Sync now and its downloads have ended. */
  async sync() {
    await this.phone.setOnline(true);
    await this.phone.dispatch(syncNow());
    await flushPromises();
    // A download that ends can be followed at once by one that was queued.
    while (!isDownloadIdle(this.phone.store.getState())) {
      await this.phone.waitForState(isDownloadIdle);
      await flushPromises();
    }
  }

  /** Leaves the phone offline. */
  queueInterviews(count) {
    return queueInterviews(this.phone, count, this.surveyId);
  }

  /** Ends `shiftClock` for the SDK: the office's gRPC deadlines need the real time. */
  listResponses() {
    jest.restoreAllMocks();
    return this.office.listResponses(this.account.workspaceId);
  }

  /** Applies `fault` to each later request of `operation`, or to all of them. */
  setFault(fault, operation) {
    this.proxy.chooseFault = request =>
      !operation || request.operation === operation ? fault : undefined;
    // Only a hung request needs the timeout, so it can be short.
    this.transport = createNodeTransport({
      idleTimeoutMs: fault === 'hang' ? 100 : undefined,
    });
  }

  clearFault() {
    this.setFault(undefined);
  }

  /** Changes the clock of the app and of the Firebase SDK. */
  shiftClock(offsetMs) {
    this.phone.clock.shiftWallClock(offsetMs);
    jest.spyOn(Date, 'now').mockImplementation(() => this.phone.clock.now());
  }
}

/** Returns `createScenario(surveyFields)`: a started, signed-out phone with one survey. */
export function setUpProxyScenarios() {
  const { office } = setUpEmulatorBackend();
  const scenarios = [];

  afterEach(async () => {
    jest.restoreAllMocks();
    for (const { phone, proxy } of scenarios.splice(0)) {
      phone.endProcess();
      await proxy.close();
    }
  });

  return async surveyFields => {
    const account = await createAccount(office);
    const surveyId = await assignSurvey(office, account, surveyFields);
    const proxy = await FaultProxy.start();
    const scenario = new ProxyScenario(office, proxy, account, surveyId);
    scenarios.push(scenario);
    await scenario.phone.start();
    return scenario;
  };
}
