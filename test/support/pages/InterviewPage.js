import { screen } from '@testing-library/react-native';
import { FINISH_TAP_WINDOW_MS } from '../../../src/core/index.js';
import {
  pressButton,
  pressElement,
  runAndSettle,
  typeText,
} from './actions.js';

/** Lets the next Continue or Finish count as a separate tap. */
export function passDoubleTapWindow(phone) {
  return runAndSettle(() => phone.clock.advance(FINISH_TAP_WINDOW_MS));
}

export const InterviewPage = {
  findQuestion: label => screen.findByRole('heading', { name: label }),

  getOptionLabels: () =>
    screen.getAllByRole('radio').map(option => option.props.accessibilityLabel),

  /** Presses a single choice option, a scale point or a matrix cell. */
  choose: label => pressElement('radio', label),

  toggle: label => pressElement('checkbox', label),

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

  pressContinue: () => pressButton('Continue'),

  /** Presses Continue with no input, as a tap of its own. */
  async skipQuestion(phone) {
    await passDoubleTapWindow(phone);
    await InterviewPage.pressContinue();
  },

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
