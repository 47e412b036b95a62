import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { CardSegment } from '../../components/CardSegment.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Header } from '../../components/Header.js';
import { List } from '../../components/List.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Screen } from '../../components/Screen.js';
import { ScrollContent } from '../../components/ScrollContent.js';
import { loadFinishedResponses } from '../../controllers/finishedResponses.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import { useThunkResult } from '../../hooks/useThunkResult.js';
import { selectSurveyCounts } from '../../redux/responsesSlice.js';
import { selectSurvey } from '../../redux/surveySelectors.js';
import { commonStyles } from '../../theme/commonStyles.js';
import { spacing } from '../../theme/tokens.js';
import { countFinished } from '../shared/responseCounts.js';
import { FinishedInterviewRow } from './FinishedInterviewRow.js';

const getResponseId = summary => summary.id;

export function FinishedInterviewsScreen({ route }) {
  const { surveyId } = route.params;
  const { t } = useTranslation();
  const surveyTitle = useFocusedSelector(
    state => selectSurvey(state, surveyId)?.title,
  );
  return (
    <Screen
      header={
        <Header title={t('surveys.finished.title')} subtitle={surveyTitle} />
      }
    >
      <FinishedInterviewList surveyId={surveyId} />
    </Screen>
  );
}

function FinishedInterviewList({ surveyId }) {
  const { t } = useTranslation();
  const finishedCount = useFocusedSelector(state =>
    countFinished(selectSurveyCounts(state, surveyId)),
  );
  const {
    data: summaries,
    error,
    isLoading,
    reload,
  } = useThunkResult(loadFinishedResponses, surveyId);

  if (isLoading) {
    return <LoadingState />;
  }
  if (error) {
    return (
      <ScrollContent contentContainerStyle={commonStyles.grow}>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('surveys.finished.loadFailed')}
          detail={error.message}
          action={{
            icon: 'refresh',
            label: t('common.retry'),
            onPress: reload,
          }}
        />
      </ScrollContent>
    );
  }

  const clearedCount = finishedCount - summaries.length;
  const clearedNote =
    clearedCount > 0 && t('surveys.finished.cleared', { count: clearedCount });
  if (summaries.length === 0) {
    return (
      <ScrollContent contentContainerStyle={commonStyles.grow}>
        <EmptyState
          icon="cloud-done-outline"
          title={t('surveys.finished.empty')}
          message={clearedNote}
        />
      </ScrollContent>
    );
  }
  return (
    <List
      data={summaries}
      keyExtractor={getResponseId}
      renderItem={({ item, index }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === summaries.length - 1}
        >
          <FinishedInterviewRow summary={item} />
        </CardSegment>
      )}
      ListFooterComponent={
        clearedNote ? (
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {clearedNote}
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.gutter, textAlign: 'center' },
});
