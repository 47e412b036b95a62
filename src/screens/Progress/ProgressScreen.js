import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Header } from '../../components/Header.js';
import { List } from '../../components/List.js';
import { ListGap } from '../../components/ListGap.js';
import { ListHeader } from '../../components/ListHeader.js';
import { Screen } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import {
  selectFailedResponses,
  selectSurveyCounts,
} from '../../redux/responsesSlice.js';
import { selectAllSurveys } from '../../redux/surveySelectors.js';
import { countAll } from '../shared/responseCounts.js';
import { FailedResponseCard } from './FailedResponseCard.js';
import { ProgressBanners } from './ProgressBanners.js';
import { SurveyProgressCard } from './SurveyProgressCard.js';
import { SyncNowButton } from './SyncNowButton.js';
import { TotalsCard } from './TotalsCard.js';

/** Keeps the survey breakdown within reach when many uploads have failed. */
const COLLAPSED_FAILURE_COUNT = 3;

const selectCountedSurveys = state =>
  selectAllSurveys(state).filter(
    survey =>
      survey.canStart || countAll(selectSurveyCounts(state, survey.id)) > 0,
  );

function buildItems(failedResponses, surveys, isExpanded) {
  const shownFailures = isExpanded
    ? failedResponses
    : failedResponses.slice(0, COLLAPSED_FAILURE_COUNT);
  return [
    shownFailures.length > 0 && { type: 'title', id: 'failed' },
    ...shownFailures.map(summary => ({
      type: 'failure',
      id: summary.id,
      summary,
    })),
    shownFailures.length < failedResponses.length && {
      type: 'showAll',
      id: 'failed',
    },
    surveys.length > 0 && { type: 'title', id: 'bySurvey' },
    ...surveys.map(survey => ({ type: 'survey', id: survey.id, survey })),
  ].filter(Boolean);
}

const getItemKey = item => `${item.type}:${item.id}`;
const getItemType = item => item.type;

export function ProgressScreen() {
  const { t } = useTranslation();
  const failedResponses = useFocusedSelector(selectFailedResponses);
  const surveys = useFocusedSelector(selectCountedSurveys, shallowEqual);
  const [isExpanded, setIsExpanded] = useState(false);
  const items = useMemo(
    () => buildItems(failedResponses, surveys, isExpanded),
    [failedResponses, surveys, isExpanded],
  );

  function renderItem({ item }) {
    switch (item.type) {
      case 'title':
        return <SectionTitle>{t(`progress.section.${item.id}`)}</SectionTitle>;
      case 'failure':
        return <FailedResponseCard summary={item.summary} />;
      case 'showAll':
        return (
          <Button
            variant="outlined"
            label={t('progress.showAll', { total: failedResponses.length })}
            onPress={() => setIsExpanded(true)}
          />
        );
      default:
        return <SurveyProgressCard survey={item.survey} />;
    }
  }

  return (
    <Screen
      header={<Header title={t('progress.title')} />}
      footer={<SyncNowButton />}
    >
      <List
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={
          <ListHeader>
            <TotalsCard />
            <ProgressBanners />
          </ListHeader>
        }
      />
    </Screen>
  );
}
