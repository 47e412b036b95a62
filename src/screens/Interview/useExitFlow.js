import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../../components/toast.js';
import { deleteDraft, exitInterview } from '../../controllers/interview.js';
import {
  selectInterviewId,
  selectInterviewSurvey,
  selectSaveStatus,
} from '../../redux/interviewSelectors.js';

/**
 * The steps of leaving an unfinished interview. `openSheet` is null, 'exit',
 * 'delete' (its confirmation) or 'unsaved' (the draft could not be stored).
 */
export function useExitFlow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const responseId = useSelector(selectInterviewId);
  const survey = useSelector(selectInterviewSurvey);
  const saveStatus = useSelector(selectSaveStatus);
  const [openSheet, setOpenSheet] = useState(null);

  const showSurvey = () =>
    navigation.popTo('SurveyDetail', { surveyId: survey.id });

  async function exit(options) {
    try {
      if (await dispatch(exitInterview(options))) {
        showSurvey();
      }
    } catch {
      setOpenSheet('unsaved');
    }
  }

  async function deleteAndExit() {
    try {
      await dispatch(deleteDraft(responseId));
      showSurvey();
    } catch {
      showToast(t('interview.exit.deleteFailed'), 'error');
    }
  }

  function requestExit() {
    if (saveStatus === 'saved') {
      setOpenSheet('exit');
    } else {
      exit();
    }
  }

  return { openSheet, setOpenSheet, requestExit, exit, deleteAndExit };
}
