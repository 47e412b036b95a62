import { matchTitle, pressButton, pressElement } from './actions.js';

export const SettingsPage = {
  openRow: title => pressButton(matchTitle(title)),
  startSignOut: () => pressButton('Sign out'),
  confirmSignOut: () => pressButton('Yes, sign out'),

  async choosePreference(title, choice) {
    await SettingsPage.openRow(title);
    await pressElement('radio', choice);
  },
};
