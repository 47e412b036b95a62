import { chooseFile } from '../../../dev/preview/chooseFile.js';

const DRAG_STEP_COUNT = 12;
const TAP_DURATION_MS = 200;

/** The Interview screen. `app` is the frame that shows the app. */
export class InterviewPage {
  constructor(app, survey) {
    this.app = app;
    this.survey = survey;
  }

  getButton(name) {
    return this.app.getByRole('button', { name, exact: true });
  }

  waitForQuestion(questionId) {
    const { label } = this.survey.questions.find(({ id }) => id === questionId);
    return this.app
      .getByRole('heading', { name: label, exact: true })
      .waitFor();
  }

  pressContinue() {
    return this.getButton('Continue').click();
  }

  /** Waits for the question, calls `enterAnswer()` and presses Continue. */
  async answerQuestion(questionId, enterAnswer) {
    await this.waitForQuestion(questionId);
    await enterAnswer();
    await this.pressContinue();
  }

  typeAnswer(text) {
    return this.app.getByRole('textbox').fill(text);
  }

  typeOtherAnswer(text) {
    return this.app.getByRole('textbox', { name: 'Other answer' }).fill(text);
  }

  /** Also selects a scale point, or a matrix cell named "Row: Column". */
  selectOption(name) {
    return this.app.getByRole('radio', { name, exact: true }).click();
  }

  toggleOption(name) {
    return this.app.getByRole('checkbox', { name, exact: true }).click();
  }

  async selectDate(date) {
    await this.app.getByRole('button', { name: /^Date:/ }).click();
    await this.app.locator('input[type=date]').fill(date);
    await this.getButton('Done').click();
    await this.app.locator('input[type=date]').waitFor({ state: 'detached' });
  }

  async selectCascadeNodes(labelsByLevel) {
    for (const [level, label] of Object.entries(labelsByLevel)) {
      await this.app.getByRole('button', { name: `${level}:` }).click();
      await this.selectOption(label);
      await this.getButton(`${level}: ${label}`).waitFor();
    }
  }

  /** Drags the row at `fromIndex`, which shows `label`, with the mouse. */
  async dragRankingRow(label, fromIndex, toIndex) {
    const handles = this.app.getByTestId('ranking-handle');
    const { mouse } = handles.page();
    await handles.nth(fromIndex).hover();
    const { x, y, width, height } = await handles.nth(toIndex).boundingBox();
    await mouse.down();
    await mouse.move(x + width / 2, y + height / 2, { steps: DRAG_STEP_COUNT });
    await mouse.up();
    await this.app.getByLabel(`${label}, position ${toIndex + 1}`).waitFor();
  }

  tapRankingHandle(index) {
    const handle = this.app.getByTestId('ranking-handle').nth(index);
    return handle.click({ delay: TAP_DURATION_MS });
  }

  scrollRankingRowToTop(index) {
    const handle = this.app.getByTestId('ranking-handle').nth(index);
    return handle.evaluate(element => element.scrollIntoView());
  }

  async attachPhoto(file) {
    await chooseFile(this.getButton('From gallery'), file);
    await this.app.getByRole('button', { name: /^Remove/ }).waitFor();
  }

  async attachFile(file) {
    await chooseFile(this.getButton('Choose file'), file);
    await this.app.getByText(file.name).waitFor();
  }
}
