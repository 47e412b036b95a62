import { createOpenInterview } from '../../test/support/interviewScenario.js';
import {
  buildOptions,
  buildQuestion,
  buildRule,
} from '../../test/support/questionBuilders.js';
import {
  selectCanGoBack,
  selectJumpItems,
  selectQuestionNumber,
  selectReviewCounts,
} from '../redux/interviewSelectors.js';
import {
  continueInterview,
  editFromReview,
  goBack,
  jumpToQuestion,
  openReview,
} from './interviewNavigation.js';

const questions = [
  buildQuestion('hasTap', 'single', {
    required: true,
    options: buildOptions('yes', 'no'),
    skipRules: [buildRule('hasTap', 'equals', 'no', 'remark')],
  }),
  buildQuestion('cost', 'number'),
  buildQuestion('remark', 'text'),
];

async function createAnsweredInterview(...values) {
  const scenario = await createOpenInterview(questions);
  for (const value of values) {
    await scenario.interview.answer(value);
  }
  return scenario;
}

describe('Continue', () => {
  test('stays on a required question without an answer', async () => {
    const { interview } = await createAnsweredInterview();
    await interview.pressContinue();
    expect(interview.getErrorCode()).toBe('required');
    expect(interview.getQuestionId()).toBe('hasTap');
  });

  test('ignores a second tap that names the previous question', async () => {
    const { phone, interview } = await createAnsweredInterview('yes');
    await phone.clock.advance(1000);
    await phone.dispatch(continueInterview('hasTap'));
    expect(interview.getQuestionId()).toBe('cost');
  });

  test('ignores a second tap that lands on the next, optional question', async () => {
    const { phone, interview } = await createAnsweredInterview('yes');
    await phone.clock.advance(150);
    await phone.dispatch(continueInterview('cost'));
    expect(interview.getQuestionId()).toBe('cost');
  });
});

describe('Back and the jump list', () => {
  test('Back follows the path that was taken', async () => {
    const { phone, interview } = await createAnsweredInterview('no');
    expect(phone.select(selectQuestionNumber)).toBe(2);

    await phone.dispatch(goBack());

    expect(interview.getQuestionId()).toBe('hasTap');
    expect(phone.select(selectCanGoBack)).toBe(false);
  });

  test('Back from Review opens the last question', async () => {
    const { phone, interview } = await createAnsweredInterview('no', 'Dry');
    await phone.dispatch(goBack());
    expect(interview.getQuestionId()).toBe('remark');
  });

  test('Back keeps unconfirmed input for the return', async () => {
    const { phone, interview } = await createAnsweredInterview('yes');
    await interview.enter('12,');
    await phone.dispatch(goBack());
    await interview.pressContinue();
    expect(interview.getInput().value).toBe('12,');
  });

  test('the jump list ends at the first question that was not answered', async () => {
    const { phone } = await createAnsweredInterview('yes');
    await phone.dispatch(jumpToQuestion('hasTap'));
    const ids = phone.select(selectJumpItems).map(item => item.question.id);
    expect(ids).toEqual(['hasTap', 'cost']);
  });

  test('neither a jump nor Review can pass an unasked question', async () => {
    const { phone, interview } = await createAnsweredInterview('yes');
    await phone.dispatch(jumpToQuestion('remark'));
    await phone.dispatch(openReview());
    expect(interview.getQuestionId()).toBe('cost');
  });
});

describe('Review', () => {
  test('counts answered and blank questions', async () => {
    const { phone } = await createAnsweredInterview('yes', '', 'Dry');
    expect(phone.select(selectReviewCounts)).toEqual({
      answered: 2,
      blank: 1,
      toFix: 0,
    });
  });

  test('an edit returns to Review, also after a restart', async () => {
    const { phone, interview, restartAndResume } =
      await createAnsweredInterview('yes', '5', 'Dry');
    await phone.dispatch(editFromReview('cost'));
    await restartAndResume();
    await interview.answer('6');
    expect(interview.getQuestionId()).toBe('END');
  });

  test('an edit asks only the newly reachable questions', async () => {
    const { phone, interview } = await createAnsweredInterview('no', 'Dry');
    await phone.dispatch(editFromReview('hasTap'));

    await interview.answer('yes');
    expect(interview.getQuestionId()).toBe('cost');
    await interview.answer('5');
    expect(interview.getQuestionId()).toBe('END');
  });

  test('a newly reachable question must be asked before Finish', async () => {
    const { phone, interview } = await createAnsweredInterview('no', 'Dry');
    await phone.dispatch(editFromReview('hasTap'));
    await interview.answer('yes');
    await phone.dispatch(openReview());

    expect(phone.select(selectReviewCounts).toFix).toBe(1);
    expect(await interview.finish()).toBe(false);
  });

  test('undoing an edit restores the answers that it skipped', async () => {
    const { phone, interview, finishAndUpload } = await createAnsweredInterview(
      'yes',
      '5',
      'Dry',
    );
    for (const value of ['no', 'yes']) {
      await phone.dispatch(editFromReview('hasTap'));
      await interview.answer(value);
    }
    expect((await finishAndUpload()).answers).toContainEqual({
      questionId: 'cost',
      value: 5,
    });
  });

  test('a change that was left without Continue is to fix, and blocks Finish', async () => {
    const { phone, interview } = await createAnsweredInterview(
      'yes',
      '5',
      'Dry',
    );
    await phone.dispatch(editFromReview('cost'));
    await interview.enter('6');
    await phone.dispatch(goBack());

    expect(interview.getQuestionId()).toBe('END');
    expect(phone.select(selectReviewCounts).toFix).toBe(1);
    expect(await interview.finish()).toBe(false);
  });

  test('a change that was typed back is not to fix', async () => {
    const { phone, interview } = await createAnsweredInterview(
      'yes',
      '5',
      'Dry',
    );
    await phone.dispatch(editFromReview('cost'));
    await interview.enter('56');
    await interview.enter('5');
    expect(phone.select(selectReviewCounts).toFix).toBe(0);
  });
});
