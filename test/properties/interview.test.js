import fc from 'fast-check';
import { attachPhoto } from '../../src/controllers/attachments.js';
import {
  changeInput,
  clearInput,
} from '../../src/controllers/interviewInput.js';
import {
  editFromReview,
  goBack,
  jumpToQuestion,
  openReview,
} from '../../src/controllers/interviewNavigation.js';
import { computePath, END, validateAnswer } from '../../src/core/index.js';
import {
  selectCurrentQuestion,
  selectInterviewId,
  selectInterviewSurvey,
  selectJumpItems,
  selectReviewItems,
  selectSaveStatus,
} from '../../src/redux/interviewSelectors.js';
import { flushPromises } from '../support/promises.js';
import { createOpenInterview } from '../support/interviewScenario.js';
import { SURVEY_ID } from '../support/scenario.js';
import {
  pickItem,
  QUESTION_TEMPLATES,
  questionsArbitrary,
  SEED,
} from './surveyArbitraries.js';

/** Drives an interview, and models the values that it must end with. */
class InterviewModel {
  /** The value that Continue must confirm; undefined for an invalid input. */
  enteredValues = new Map();
  confirmedValues = new Map();

  constructor({ phone, interview }) {
    this.phone = phone;
    this.interview = interview;
  }

  async enter(seed) {
    const question = this.phone.select(selectCurrentQuestion);
    if (question?.type === 'photo') {
      await this.phone.dispatch(attachPhoto(question.id, 'camera'));
      this.enteredValues.set(question.id, this.interview.getInput().value);
    } else if (question) {
      const [input, value] = pickItem(
        QUESTION_TEMPLATES[question.type].inputs,
        seed,
      );
      await this.phone.dispatch(changeInput(question.id, input));
      this.enteredValues.set(question.id, value);
    }
  }

  async clear() {
    const questionId = this.interview.getQuestionId();
    if (questionId !== END) {
      await this.phone.dispatch(clearInput(questionId));
      this.enteredValues.delete(questionId);
    }
  }

  /** Resolves to whether the input was accepted. */
  async pressContinue() {
    const question = this.phone.select(selectCurrentQuestion);
    await this.interview.pressContinue();
    if (!question) {
      return false;
    }
    const { id, required } = question;
    const value = this.enteredValues.has(id)
      ? this.enteredValues.get(id)
      : null;
    const isValid = value === null ? !required : value !== undefined;
    expect(this.interview.getQuestionId() !== id).toBe(isValid);
    if (isValid) {
      this.confirmedValues.set(id, value);
    }
    return isValid;
  }

  async answer(seed) {
    await this.enter(seed);
    await this.pressContinue();
  }

  goBack() {
    return this.phone.dispatch(goBack());
  }

  jump(seed) {
    const { question } = pickItem(this.phone.select(selectJumpItems), seed);
    return this.phone.dispatch(jumpToQuestion(question.id));
  }

  async edit(seed) {
    await this.phone.dispatch(openReview());
    const { question } = pickItem(this.phone.select(selectReviewItems), seed);
    await this.phone.dispatch(editFromReview(question.id));
  }

  async restart() {
    const responseId = this.phone.select(selectInterviewId);
    const isStored = this.phone.select(selectSaveStatus) === 'saved';
    const questionId = this.interview.getQuestionId();
    await this.phone.restart();
    if (isStored) {
      await this.interview.resume(responseId);
      expect(this.interview.getQuestionId()).toBe(questionId);
    } else {
      expect(this.enteredValues.size).toBe(0);
      this.confirmedValues.clear();
      await this.interview.start(SURVEY_ID);
    }
  }

  /** Confirms the remaining questions, then whatever Review lists as to fix. */
  async completeReview() {
    while (this.interview.getQuestionId() !== END) {
      if (!(await this.pressContinue())) {
        await this.enter(0);
      }
    }
    const item = this.phone
      .select(selectReviewItems)
      .find(({ status }) => status === 'toFix');
    if (item) {
      await this.phone.dispatch(editFromReview(item.question.id));
      await this.completeReview();
    }
  }
}

const commandName = fc.oneof(
  fc.constant('answer'),
  fc.constantFrom(
    'enter',
    'clear',
    'pressContinue',
    'goBack',
    'jump',
    'edit',
    'restart',
  ),
);
const commandsArbitrary = fc.array(fc.tuple(commandName, fc.nat()), {
  maxLength: 30,
  size: 'max',
});

async function checkInterview(questions, commands) {
  const scenario = await createOpenInterview(questions);
  const { phone, interview, listResponses, listFileContents } = scenario;
  const model = new InterviewModel(scenario);
  for (const [name, seed] of commands) {
    await model[name](seed);
  }
  await model.completeReview();
  const survey = phone.select(selectInterviewSurvey);
  expect(await interview.finish()).toBe(true);
  await flushPromises();

  const path = computePath(
    survey,
    Object.fromEntries(
      [...model.confirmedValues].map(([id, value]) => [id, { value }]),
    ),
  );
  const [document] = await listResponses();
  expect(document.path).toEqual(path);
  // Comparing with the last entered values shows that no input was dropped.
  expect(document.answers).toMatchObject(
    path
      .filter(id => model.enteredValues.has(id))
      .map(id => ({ questionId: id, value: model.enteredValues.get(id) })),
  );
  const pathQuestions = survey.questions.filter(({ id }) => path.includes(id));
  for (const question of pathQuestions) {
    const answer = document.answers.find(
      ({ questionId }) => questionId === question.id,
    );
    expect(validateAnswer(question, answer)).toBeNull();
  }
  expect(document.attachments.map(({ id }) => id).sort()).toEqual(
    pathQuestions
      .filter(({ type }) => type === 'photo')
      .flatMap(({ id }) => model.enteredValues.get(id) ?? [])
      .sort(),
  );
  expect(listFileContents()).toEqual([]);
}

test('any sequence of actions finishes with exactly the valid answers on the path', () =>
  fc.assert(
    fc.asyncProperty(questionsArbitrary, commandsArbitrary, checkInterview),
    { seed: SEED, numRuns: 150 },
  ));
