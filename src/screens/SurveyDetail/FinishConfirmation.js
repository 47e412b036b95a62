import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import { selectIsOnline } from '../../redux/deviceSlice.js';
import {
  finishConfirmationCleared,
  selectFinishConfirmation,
} from '../../redux/responsesSlice.js';
import { selectIsSessionExpired } from '../../redux/syncSlice.js';

function selectUploadOutcome(state) {
  const status = selectFinishConfirmation(state)?.status;
  if (status === 'synced') {
    return 'synced';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (selectIsSessionExpired(state)) {
    return 'signInNeeded';
  }
  return status === 'failed' ? 'failed' : 'uploading';
}

/** Follows the interview that was just finished through GPS and upload. */
export function FinishConfirmation({ surveyId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirmation = useFocusedSelector(selectFinishConfirmation);
  const uploadOutcome = useFocusedSelector(selectUploadOutcome);
  if (confirmation?.surveyId !== surveyId) {
    return null;
  }
  const { positionStatus } = confirmation;
  const sentences = [
    t(`surveys.confirmation.upload.${uploadOutcome}`),
    positionStatus !== 'off' &&
      t(`surveys.confirmation.position.${positionStatus}`),
  ];
  return (
    <Banner
      isAnnounced
      tone="success"
      title={t('surveys.confirmation.title')}
      message={sentences.filter(Boolean).join('\n')}
      onDismiss={() => dispatch(finishConfirmationCleared())}
    />
  );
}
