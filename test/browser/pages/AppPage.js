import { FINISH_TAP_WINDOW_MS } from '../../../src/core/index.js';
import { InterviewPage } from './InterviewPage.js';

/** The screens around an interview. `app` is the frame that shows the app. */
export class AppPage {
  constructor(app) {
    this.app = app;
  }

  pressButton(name) {
    return this.app.getByRole('button', { name }).click();
  }

  waitForText(text) {
    return this.app.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Signs in, and skips the permissions screen that follows the first sign-in. */
  async signIn({ email, password }) {
    await this.app.getByLabel('Email', { exact: true }).fill(email);
    await this.app.getByLabel('Password', { exact: true }).fill(password);
    await this.pressButton('Sign in');
    await this.pressButton('Continue');
  }

  /** Opens Survey detail, and waits until the survey is downloaded. */
  async openSurvey(title) {
    await this.pressButton(title);
    await this.waitForText('Ready offline');
  }

  async startInterview(survey) {
    await this.pressButton('Start interview');
    return new InterviewPage(this.app, survey);
  }

  async finishInterview() {
    const button = this.app.getByRole('button', {
      name: 'Finish',
      exact: true,
    });
    // A press that ends sooner after Continue counts as part of a double tap.
    await button.click({ delay: FINISH_TAP_WINDOW_MS });
    await this.waitForText('Interview finished');
  }
}
