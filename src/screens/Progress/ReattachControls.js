import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { showToast } from '../../components/toast.js';
import { reattachFile } from '../../controllers/attachments.js';
import { loadFinishedResponse } from '../../controllers/finishedResponses.js';
import { syncNow } from '../../controllers/sync.js';
import { getQuestion, MAX_ATTACHMENT_BYTES } from '../../core/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useThunkResult } from '../../hooks/useThunkResult.js';

function findQuestion({ response, survey }, attachmentId) {
  const attachment = response.attachments.find(({ id }) => id === attachmentId);
  return survey && attachment && getQuestion(survey, attachment.questionId);
}

/** Names the question whose file is missing, and picks the file again. */
export function ReattachControls({ responseId, attachmentId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatBytes } = useFormatters();
  const { data } = useThunkResult(loadFinishedResponse, responseId);
  const question = data && findQuestion(data, attachmentId);

  const reattachment = useAsyncAction(async () => {
    try {
      if (await dispatch(reattachFile(responseId, attachmentId))) {
        dispatch(syncNow());
      }
    } catch (error) {
      const message = t(
        [`progress.attachError.${error.code}`, 'progress.attachError.unknown'],
        { limit: formatBytes(MAX_ATTACHMENT_BYTES) },
      );
      showToast(message, 'error');
    }
  });

  return (
    <>
      {question ? (
        <AppText variant="captionStrong" numberOfLines={3}>
          {t('progress.failedQuestion', { label: question.label })}
        </AppText>
      ) : null}
      <Button
        variant="tinted"
        icon="attach"
        label={t('progress.attachAgain')}
        isLoading={reattachment.isRunning}
        onPress={reattachment.run}
      />
    </>
  );
}
