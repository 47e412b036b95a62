import assert from 'node:assert/strict';
import { exitInterview } from '../../src/controllers/interview.js';
import { signIn, signInAgain, signOut } from '../../src/controllers/session.js';
import { refreshSurveys } from '../../src/controllers/surveys.js';
import { syncNow } from '../../src/controllers/sync.js';
import {
  selectSession,
  selectStartupStatus,
} from '../../src/redux/sessionSlice.js';
import { selectSignInReason } from '../../src/redux/syncSlice.js';
import { flushPromises } from '../support/promises.js';
import {
  EMAIL,
  PASSWORD,
  WORKSPACE_ID,
  createSignedOutPhone,
} from '../support/scenario.js';
import { FaultInjector } from './FaultInjector.js';
import { buildQuestions, takeInterviewerStep } from './interviewerStep.js';
import { Oracle } from './Oracle.js';
import { Random } from './Random.js';

const STEP_COUNT = 120;
const STEP_DURATION_MS = 1000;
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** One phone, two accounts, and a seeded sequence of interviews and faults. */
class Simulation {
  constructor(seed) {
    this.random = new Random(seed);
    this.oracle = new Oracle();
    this.surveyVersion = 0;
  }

  async setUp() {
    let idCount = 0;
    const createId = () => `id-${(idCount += 1)}`;
    this.scenario = await createSignedOutPhone({
      questions: null,
      permissions: {
        location: this.random.pickItem(['allowed', 'denied']),
        notifications: this.random.pickItem(['allowed', 'denied']),
      },
      createServices: () => ({ createId }),
    });
    const { phone, office, userId } = this.scenario;
    const second = {
      email: 'second@example.test',
      password: 'second-password',
    };
    second.userId = await office.createUser({
      ...second,
      workspaceId: WORKSPACE_ID,
    });
    this.accounts = [{ userId, email: EMAIL, password: PASSWORD }, second];
    await this.publishSurveys();

    this.phone = phone;
    this.faults = new FaultInjector(phone, this.random);
    phone.interceptWrite = (write, execute) =>
      this.faults.interceptWrite(execute);
    phone.interceptRequest = (request, execute) =>
      this.faults.interceptRequest(this.observeRequest(request, execute));
  }

  /** Returns `execute`, wrapped to tell the oracle what reaches the server. */
  observeRequest({ name, args }, execute) {
    if (name === 'writeResponse') {
      this.oracle.recordDocumentWrite(...args);
    }
    if (name !== 'uploadMedia') {
      return execute;
    }
    const content = this.phone.devices.fileSystem.readFile(args[0]).toString();
    return async () => {
      const remoteKey = await execute();
      this.oracle.recordUpload(remoteKey, content);
      return remoteKey;
    };
  }

  /** Each account has a survey of its own, named by its user id, and a shared one. */
  async publishSurveys() {
    const userIds = this.accounts.map(account => account.userId);
    this.surveyVersion += 1;
    for (const id of ['shared', ...userIds]) {
      await this.scenario.publishSurvey({
        id,
        version: this.surveyVersion,
        questions: buildQuestions(this.surveyVersion),
        assigneeIds: id === 'shared' ? userIds : [id],
      });
    }
  }

  getSignedInAccount() {
    const session = this.phone.select(selectSession);
    return this.accounts.find(account => account.userId === session?.userId);
  }

  /** The sign-in screens take one attempt at a time. */
  async submitSignIn(thunk) {
    const { process } = this.phone;
    if (!process.isSigningIn) {
      process.isSigningIn = true;
      await this.phone.dispatch(thunk).finally(() => {
        process.isSigningIn = false;
      });
    }
  }

  async revokeSession() {
    const account = this.random.pickItem(this.accounts);
    account.password += '!';
    await this.scenario.office.setPassword(account.userId, account.password);
    this.scenario.backend.expireTokens();
  }

  async leaveAccount() {
    const { dispatch } = this.phone.store;
    await dispatch(exitInterview());
    await dispatch(signOut());
  }

  pickEvent() {
    const { phone, random, faults, scenario } = this;
    const { signal } = new AbortController();
    return random.pickItem([
      () => phone.setOnline(random.getBoolean(0.7)),
      () => phone.setForeground(random.getBoolean(0.8)),
      () => phone.dispatch(syncNow()),
      () => phone.dispatch(refreshSurveys()),
      () => phone.runtime.runBackgroundTask({ signal }),
      () => phone.endProcess(),
      () => phone.clock.shiftWallClock(random.getInteger(-400, 400) * DAY_MS),
      () => faults.releaseOne(),
      () => faults.releaseOne(),
      () => scenario.office.requestSync(WORKSPACE_ID),
      () => scenario.backend.expireTokens(),
      () => this.publishSurveys(),
      () => this.revokeSession(),
      () => this.leaveAccount(),
    ]);
  }

  pickAction() {
    const { phone, random } = this;
    if (!phone.process.isRunning) {
      return () => phone.start();
    }
    if (phone.select(selectStartupStatus) !== 'ready') {
      return () => phone.restart();
    }
    const account = this.getSignedInAccount();
    if (!account) {
      const { email, password } = random.pickItem(this.accounts);
      return random.pickItem([
        () => this.submitSignIn(signIn(email, password)),
        () => phone.setOnline(true),
        () => this.faults.releaseOne(),
      ]);
    }
    if (phone.select(selectSignInReason) && random.getBoolean(0.2)) {
      return () => this.submitSignIn(signInAgain(account.password));
    }
    return random.getBoolean(0.7)
      ? () => takeInterviewerStep(this)
      : this.pickEvent();
  }

  async takeStep() {
    const { phone, random, oracle } = this;
    // An action may fail or never end, so only its effects are observed.
    // A programming error is not a fault that the app may meet.
    (async () => this.pickAction()())().catch(error => {
      if (error instanceof TypeError) {
        oracle.violations.push(error.stack);
      }
    });
    await phone.clock.advance(
      random.getBoolean(0.05) ? 5 * MINUTE_MS : STEP_DURATION_MS,
    );
    oracle.checkAccountSeparation(phone, [
      'shared',
      this.getSignedInAccount()?.userId,
    ]);
  }

  /** The queue must drain by itself: only an expired session needs the interviewer. */
  async drainQueue() {
    const { phone } = this;
    await phone.clock.advance(31 * MINUTE_MS);
    if (phone.select(selectSignInReason) === 'expired') {
      await phone.dispatch(signInAgain(this.getSignedInAccount().password));
      await flushPromises();
    }
    await this.oracle.checkDelivery(phone, await this.scenario.listResponses());
    await this.leaveAccount();
  }

  async recover() {
    const { phone } = this;
    this.faults.stop();
    await flushPromises();
    if (!phone.process.isRunning) {
      await phone.start();
    }
    await phone.setOnline(true);
    await phone.setForeground(true);
    if (this.getSignedInAccount()) {
      await this.drainQueue();
    }
    for (const { email, password } of this.accounts) {
      await phone.dispatch(signIn(email, password));
      await this.drainQueue();
    }
    assert.deepEqual(this.oracle.violations, []);
  }
}

/** Rejects if an invariant is broken. Returns how many responses reached the office. */
export async function runSimulation(seed) {
  const simulation = new Simulation(seed);
  await simulation.setUp();
  try {
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await simulation.takeStep();
    }
    await simulation.recover();
  } catch (error) {
    throw new Error(`Seed ${seed} failed: ${error.message}`, { cause: error });
  }
  return (await simulation.scenario.listResponses()).length;
}
