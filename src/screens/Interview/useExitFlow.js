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
 * The steps of leaving an unfinished interview. `step` is null, 'save',
 * 'delete' (its confirmation) or 'unsaved' (the draft could not be stored).
 */
export function useExitFlow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const responseId = useSelector(selectInterviewId);
  const survey = useSelector(selectInterviewSurvey);
  const saveStatus = useSelector(selectSaveStatus);
  const [step, setStep] = useState(null);

  function showSurvey() {
    setStep(null);
    navigation.popTo('SurveyDetail', { surveyId: survey.id });
  }

  async function exit(options) {
    try {
      if (await dispatch(exitInterview(options))) {
        showSurvey();
      }
    } catch {
      setStep('unsaved');
    }
  }

  async function deleteAndExit() {
    try {
      await dispatch(deleteDraft(responseId));
      showToast(t('surveys.deletion.done'));
      showSurvey();
    } catch {
      showToast(t('surveys.deletion.failed'), 'error');
    }
  }

  function requestExit() {
    if (saveStatus === 'saved') {
      setStep('save');
    } else {
      exit();
    }
  }

  return { step, setStep, requestExit, exit, deleteAndExit };
}
