import { matchTitle, pressButton } from './actions.js';

export const SurveyDetailPage = {
  startInterview: () => pressButton('Start interview'),
  resumeDraft: title => pressButton(matchTitle(title)),
  openDraftOptions: title => pressButton(`Add a note or delete: ${title}`),
  openFinishedInterviews: () => pressButton(matchTitle('Finished interviews')),
  goBack: () => pressButton('Go back'),
};
