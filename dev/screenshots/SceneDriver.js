import { ApiError } from '../../src/core/errors.js';
import { FINISH_TAP_WINDOW_MS } from '../../src/core/index.js';
import { selectInterviewId } from '../../src/redux/interviewSelectors.js';
import { selectSession } from '../../src/redux/sessionSlice.js';
import {
  registerApp,
  registerConfigurationError,
} from '../../src/registerApp.js';
import { FakeBackend } from '../../test/support/FakeBackend.js';
import { DatePicker } from '../browser/DatePicker.js';
import { updateDeviceSettings } from '../browser/deviceSettings.js';
import { mountApp } from '../browser/mountApp.js';
import { controllers } from './controllers.js';
import { RequestFaults } from './RequestFaults.js';
import { SCENE_ACCOUNT } from './sceneAccount.js';

const { workspaceId, workspaceName, email, password } = SCENE_ACCOUNT;

const waitForever = () => new Promise(() => {});

/**
 * Runs the real app on a FakeBackend, inside the page. A scene calls these
 * methods as `app.method()`, so arguments and results are plain data.
 */
export class SceneDriver {
  faults = new RequestFaults();
  backend = new FakeBackend();
  office = this.backend.office;
  clockOffsetMs = 0;

  static async create(browserServices) {
    const driver = new SceneDriver(browserServices);
    await driver.office.createWorkspace({
      id: workspaceId,
      name: workspaceName,
    });
    driver.userId = await driver.office.createUser({
      email,
      password,
      workspaceId,
    });
    return driver;
  }

  constructor(browserServices) {
    this.services = {
      ...this.backend.createApi({
        persistence: browserServices.keychain,
        transport: this.faults.transport,
      }),
      ...browserServices,
      clock: {
        ...browserServices.clock,
        now: () => Date.now() + this.clockOffsetMs,
      },
    };
  }

  launch() {
    this.runtime = registerApp({ services: this.services, DatePicker });
    this.store = this.runtime.store;
    mountApp();
  }

  launchConfigurationError(missingKeys) {
    registerConfigurationError({ missingKeys });
    mountApp();
  }

  /** Launches the app and signs in. Downloads may still be running afterwards. */
  async signIn({ showsPermissions = false } = {}) {
    this.launch();
    await this.runtime.start();
    if (!showsPermissions) {
      await this.dispatch('completePermissionsIntro');
    }
    await this.dispatch('signIn', email, password);
  }

  dispatch(controllerName, ...args) {
    return this.store.dispatch(controllers[controllerName](...args));
  }

  /** Does nothing on the configuration error screen, which has no store. */
  async setLanguage(language) {
    await this.store?.dispatch(controllers.setPreferences({ language }));
  }

  /** Changes the simulated phone: see deviceSettings.js. */
  setDevice(settings) {
    updateDeviceSettings(settings);
  }

  /** Stores an active survey that is assigned to the scene's account. */
  publishSurvey(survey) {
    return this.office.putSurvey({
      workspaceId,
      assigneeIds: [this.userId],
      description: '',
      version: 1,
      status: 'active',
      ...survey,
    });
  }

  publishCascadeList(list) {
    return this.office.putCascadeList({
      workspaceId,
      version: 1,
      nodes: [],
      chunks: [],
      ...list,
    });
  }

  callOffice(methodName, ...args) {
    return this.office[methodName](...args);
  }

  /** Makes the API method `name` reject, after `afterCount` more successes. */
  failRequests(name, { code = 'network', message, afterCount = 0 } = {}) {
    this.faults.add(name, afterCount, () => {
      throw new ApiError(code, message ?? `${name} failed with code ${code}`);
    });
  }

  /** Leaves the API method `name` pending, after `afterCount` more successes. */
  holdRequests(name, { afterCount = 0 } = {}) {
    this.faults.add(name, afterCount, waitForever);
  }

  clearFaults() {
    this.faults.clear();
  }

  /** Leaves each attachment upload pending at `fraction` of its size. */
  holdUploads(fraction) {
    this.services.mediaStore.beforeUpload = ({ sizeBytes, onProgress }) => {
      onProgress(Math.round(sizeBytes * fraction));
      return waitForever();
    };
  }

  /** Makes a method of the account's `storage.responses` reject. */
  failStorage(methodName) {
    const session = selectSession(this.store.getState());
    this.services.getAccountStorage(session).responses[methodName] = () =>
      Promise.reject(new Error('No space left on device'));
  }

  /** Lets the next Continue or Finish count as a separate tap. */
  skipDoubleTapWindow() {
    this.clockOffsetMs += FINISH_TAP_WINDOW_MS;
  }

  /** Enters each of `inputs` (by question id) in the open interview, with Continue. */
  async answerQuestions(inputs) {
    for (const [questionId, input] of Object.entries(inputs)) {
      await this.dispatch('changeInput', questionId, input);
      this.skipDoubleTapWindow();
      await this.dispatch('continueInterview', questionId);
    }
    this.skipDoubleTapWindow();
  }

  /** Stores a draft without opening its screen, and returns its id. */
  async createDraft(surveyId, inputs) {
    await this.dispatch('startInterview', surveyId);
    await this.answerQuestions(inputs);
    await this.dispatch('exitInterview');
    return selectInterviewId(this.store.getState());
  }

  /** Finishes `count` interviews without opening their screens. */
  async finishInterviews(surveyId, inputs, count = 1) {
    for (let index = 0; index < count; index++) {
      await this.dispatch('startInterview', surveyId);
      await this.answerQuestions(inputs);
      if (!(await this.dispatch('finishInterview'))) {
        throw new Error(`inputs do not complete the survey ${surveyId}`);
      }
    }
  }
}
