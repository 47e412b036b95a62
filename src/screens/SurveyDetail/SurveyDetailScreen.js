import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { CardSegment } from '../../components/CardSegment.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Header } from '../../components/Header.js';
import { List } from '../../components/List.js';
import { ListHeader } from '../../components/ListHeader.js';
import { Screen } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { showToast } from '../../components/toast.js';
import {
  resumeInterview,
  startInterview,
} from '../../controllers/interview.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import {
  finishConfirmationCleared,
  selectDrafts,
  selectFinishConfirmation,
  selectSurveyCounts,
} from '../../redux/responsesSlice.js';
import { selectSurvey } from '../../redux/surveySelectors.js';
import { countAll } from '../shared/responseCounts.js';
import { FreeSpaceBanner } from '../shared/StatusBanners.js';
import { DraftRow } from './DraftRow.js';
import { DraftSheet } from './DraftSheet.js';
import { FinishConfirmation } from './FinishConfirmation.js';
import { FinishedInterviewsLink } from './FinishedInterviewsLink.js';
import { MissingSurvey } from './MissingSurvey.js';
import { SurveyOverview } from './SurveyOverview.js';
import { SurveyStateBanner } from './SurveyStateBanner.js';

const getDraftId = draft => draft.id;

export function SurveyDetailScreen({ navigation, route }) {
  const { surveyId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const survey = useFocusedSelector(state => selectSurvey(state, surveyId));
  const drafts = useFocusedSelector(
    state => selectDrafts(state, surveyId),
    shallowEqual,
  );
  const [editedDraft, setEditedDraft] = useState(null);
  const counts = useFocusedSelector(state =>
    selectSurveyCounts(state, surveyId),
  );
  const finishedId = useFocusedSelector(
    state => selectFinishConfirmation(state)?.responseId,
  );
  const listRef = useRef(null);

  // The confirmation is at the top, and a resumed draft can be far below it.
  useEffect(() => {
    if (finishedId) {
      listRef.current?.scrollToTop({ animated: false });
    }
  }, [finishedId]);

  useEffect(
    () => () => {
      dispatch(finishConfirmationCleared());
    },
    [dispatch],
  );

  async function openInterview(openThunk) {
    try {
      if (await dispatch(openThunk)) {
        dispatch(finishConfirmationCleared());
        navigation.navigate('Interview');
      }
    } catch (error) {
      showToast(
        t([`surveys.openError.${error.code}`, 'surveys.openError.unknown']),
        'error',
      );
    }
  }

  const header = <Header title={t('surveys.detailTitle')} />;
  if (!survey) {
    return (
      <Screen header={header}>
        <MissingSurvey />
      </Screen>
    );
  }

  const startButton = (
    <Button
      icon="add"
      label={t('surveys.start')}
      isDisabled={!survey.canStart}
      onPress={() => openInterview(startInterview(surveyId))}
    />
  );
  const renderDraft = ({ item: draft, index }) => (
    <CardSegment isFirst={index === 0} isLast={index === drafts.length - 1}>
      <DraftRow
        draft={draft}
        surveyVersion={survey.readyVersion}
        onResume={() => openInterview(resumeInterview(draft.id))}
        onEdit={() => setEditedDraft(draft)}
      />
    </CardSegment>
  );

  return (
    <Screen header={header} footer={!survey.isEnded && startButton}>
      <List
        ref={listRef}
        data={drafts}
        keyExtractor={getDraftId}
        renderItem={renderDraft}
        ListHeaderComponent={
          <ListHeader>
            <FinishConfirmation surveyId={surveyId} />
            <FreeSpaceBanner />
            <SurveyOverview survey={survey} />
            <SurveyStateBanner survey={survey} />
            {drafts.length > 0 && (
              <SectionTitle>{t('surveys.drafts.title')}</SectionTitle>
            )}
          </ListHeader>
        }
        ListFooterComponent={
          survey.canStart && countAll(counts) === 0 ? (
            <EmptyState
              icon="chatbubbles-outline"
              title={t('surveys.noInterviews.title')}
              message={t('surveys.noInterviews.message')}
            />
          ) : (
            <FinishedInterviewsLink surveyId={surveyId} counts={counts} />
          )
        }
      />
      {editedDraft && (
        <DraftSheet draft={editedDraft} onClose={() => setEditedDraft(null)} />
      )}
    </Screen>
  );
}
