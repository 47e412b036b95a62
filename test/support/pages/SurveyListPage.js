import {
  hasHeading,
  listButtonNames,
  matchTitle,
  pressButton,
} from './actions.js';

export const SurveyListPage = {
  isShown: () => hasHeading('Surveys'),

  listSurveyTitles: () =>
    listButtonNames()
      .filter(name => name.includes('Version '))
      .map(name => name.split(', ')[0]),

  refresh: () => pressButton(/^Check (for new surveys|again)$/),
  openSurvey: title => pressButton(matchTitle(title)),
  openProgress: () => pressButton('Progress'),
  openSettings: () => pressButton('Settings'),
};
