import {
  exitInterview,
  finishInterview,
  resumeInterview,
  startInterview,
} from '../../src/controllers/interview.js';
import { changeInput } from '../../src/controllers/interviewInput.js';
import { continueInterview } from '../../src/controllers/interviewNavigation.js';
import {
  DOUBLE_TAP_WINDOW_MS,
  END,
  FINISH_TAP_WINDOW_MS,
} from '../../src/core/index.js';
import {
  selectCurrentQuestion,
  selectInput,
  selectInputError,
  selectInterviewId,
} from '../../src/redux/interviewSelectors.js';

/** Conducts interviews on a TestPhone through the controllers, without a UI. */
export class InterviewDriver {
  constructor(phone) {
    this.phone = phone;
  }

  /** Resolves to the id of the new response. */
  async start(surveyId) {
    await this.phone.dispatch(startInterview(surveyId));
    return this.phone.select(selectInterviewId);
  }

  resume(responseId) {
    return this.phone.dispatch(resumeInterview(responseId));
  }

  /** Returns END at Review. */
  getQuestionId() {
    return this.phone.select(selectCurrentQuestion)?.id ?? END;
  }

  getInput(questionId = this.getQuestionId()) {
    return this.phone.select(state => selectInput(state, questionId));
  }

  getErrorCode() {
    return this.phone.select(selectInputError)?.code ?? null;
  }

  /** Changes the current input, without Continue. A number's `value` is text. */
  enter(value, otherText) {
    return this.phone.dispatch(
      changeInput(this.getQuestionId(), { value, otherText }),
    );
  }

  async answer(value, otherText) {
    await this.enter(value, otherText);
    await this.phone.dispatch(continueInterview(this.getQuestionId()));
  }

  async pressContinue() {
    await this.phone.clock.advance(DOUBLE_TAP_WINDOW_MS);
    await this.phone.dispatch(continueInterview(this.getQuestionId()));
  }

  async finish() {
    await this.phone.clock.advance(FINISH_TAP_WINDOW_MS);
    return this.phone.dispatch(finishInterview());
  }

  exit(options) {
    return this.phone.dispatch(exitInterview(options));
  }
}
