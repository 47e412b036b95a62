import { hasHeading, matchTitle, pressButton } from './actions.js';

export const SurveyDetailPage = {
  isShown: () => hasHeading('Survey'),
  startInterview: () => pressButton('Start interview'),
  resumeDraft: title => pressButton(matchTitle(title)),
  openDraftOptions: title => pressButton(`Add a note or delete: ${title}`),
  openFinishedInterviews: () => pressButton(matchTitle('Finished interviews')),
  goBack: () => pressButton('Go back'),
};
