import { screen } from '@testing-library/react-native';
import { pressButton } from './actions.js';
import { passDoubleTapWindow } from './InterviewPage.js';

export const ReviewPage = {
  findTitle: () => screen.findByRole('heading', { name: 'Review' }),

  editAnswer: questionLabel => pressButton(questionLabel),

  async pressFinish(phone) {
    await ReviewPage.findTitle();
    await passDoubleTapWindow(phone);
    await pressButton('Finish');
  },

  /** Finishes the interview, and returns to Survey detail. */
  async finish(phone) {
    await ReviewPage.pressFinish(phone);
    await screen.findByText('Interview finished');
  },
};
