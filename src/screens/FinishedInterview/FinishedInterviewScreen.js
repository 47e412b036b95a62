import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { Header } from '../../components/Header.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Screen } from '../../components/Screen.js';
import { ScrollContent } from '../../components/ScrollContent.js';
import { loadFinishedResponse } from '../../controllers/finishedResponses.js';
import { useThunkResult } from '../../hooks/useThunkResult.js';
import {
  selectHeldIds,
  selectUnsyncedSummary,
} from '../../redux/responsesSlice.js';
import { FinishedAnswerList } from './FinishedAnswerList.js';

/** Loads a response, and again when its status or GPS reading changes. */
function useFinishedResponse(responseId) {
  const result = useThunkResult(loadFinishedResponse, responseId);
  const status = useSelector(
    state => selectUnsyncedSummary(state, responseId)?.status,
  );
  const isLocating = useSelector(state =>
    selectHeldIds(state).includes(responseId),
  );
  const revision = `${status} ${isLocating}`;
  const loadedRevisionRef = useRef(revision);
  const { reload } = result;

  useEffect(() => {
    if (revision !== loadedRevisionRef.current) {
      loadedRevisionRef.current = revision;
      reload();
    }
  }, [reload, revision]);

  return { ...result, isLocating };
}

export function FinishedInterviewScreen({ route }) {
  const { t } = useTranslation();
  const { data, error, isLoading, isLocating, reload } = useFinishedResponse(
    route.params.responseId,
  );

  function renderContent() {
    if (isLoading) {
      return <LoadingState />;
    }
    if (data?.survey) {
      return <FinishedAnswerList {...data} isLocating={isLocating} />;
    }
    return (
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('interview.finished.loadFailedTitle')}
          message={t('interview.finished.loadFailedMessage')}
          detail={error?.message}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            onPress: reload,
          }}
        />
      </ScrollContent>
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('interview.finished.title')}
          subtitle={data?.survey?.title}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
