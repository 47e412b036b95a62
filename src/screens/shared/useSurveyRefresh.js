import { refreshSurveys } from '../../controllers/surveys.js';
import { selectAllSurveys } from '../../redux/surveySelectors.js';
import { selectSurveyListStatus } from '../../redux/surveysSlice.js';
import { useReportedAction } from './useReportedAction.js';

const SURVEY_REFRESH = {
  createThunk: refreshSurveys,
  selectIsComplete: state =>
    !selectSurveyListStatus(state).error &&
    selectAllSurveys(state).every(survey => !survey.error),
  getMessageKey: outcome => `surveys.refresh.${outcome}`,
};

/** Returns a function that refreshes the surveys and reports the outcome. */
export function useSurveyRefresh() {
  return useReportedAction(SURVEY_REFRESH);
}
