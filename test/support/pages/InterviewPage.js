import { act, screen, userEvent } from '@testing-library/react-native';
import { DOUBLE_TAP_WINDOW_MS } from '../../../src/core/index.js';
import { pressButton, typeText } from './actions.js';

/** Lets the next Continue or Finish count as a separate tap. */
export function passDoubleTapWindow(phone) {
  return act(() => phone.clock.advance(DOUBLE_TAP_WINDOW_MS));
}

async function pressOption(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export const InterviewPage = {
  findQuestion: label => screen.findByRole('heading', { name: label }),

  /** Presses a single choice option, a scale point or a matrix cell. */
  choose: label => pressOption('radio', label),

  toggle: label => pressOption('checkbox', label),

  /** Types into the field of the text or number question `label`. */
  typeAnswer: (label, text) => typeText(label, text),

  typeOtherAnswer: text => typeText('Other answer', text),

  openLevel: level => pressButton(new RegExp(`^${level}:`)),

  async chooseNode(level, label) {
    await InterviewPage.openLevel(level);
    await InterviewPage.choose(label);
    await screen.findByRole('button', { name: `${level}: ${label}` });
  },

  async takePhoto() {
    await pressButton('Take photo');
    await screen.findByRole('img', { name: 'Attached photo' });
  },

  /** With no input since the last Continue, call `passDoubleTapWindow` first. */
  pressContinue: () => pressButton('Continue'),

  pressBack: () => pressButton('Back'),

  /** Answers a text or number question and presses Continue. */
  async submitAnswer(label, text) {
    await InterviewPage.typeAnswer(label, text);
    await InterviewPage.pressContinue();
  },

  /** Leaves an interview that has input, and returns to Survey detail. */
  async saveAndExit() {
    await pressButton('Exit');
    await pressButton('Save and exit');
    await screen.findByRole('button', { name: 'Start interview' });
  },
};
