import { hasHeading, pressButton, typeText } from './actions.js';

export const SignInPage = {
  isShown: () => hasHeading('Sign in'),

  async signIn(email, password) {
    await typeText('Email', email);
    await SignInPage.submitPassword(password);
  },

  /** Also serves Sign in again, whose email is fixed. */
  async submitPassword(password) {
    await typeText('Password', password);
    await pressButton('Sign in');
  },
};
