import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import { selectSurveyCounts } from '../../redux/responsesSlice.js';
import { CountPills } from '../shared/CountPills.js';
import { describeSurveyState } from '../shared/describeSurveyState.js';
import {
  condenseCounts,
  countAll,
  describeCounts,
} from '../shared/responseCounts.js';
import { useSurveyRefresh } from '../shared/useSurveyRefresh.js';

function getSubtitle(t, survey, { name, progress, versionText }) {
  const parts =
    survey.state === 'ready'
      ? [versionText, t('surveys.questions', { count: survey.questionCount })]
      : [name, progress ? progress.text : versionText];
  return parts.join(' · ');
}

export function SurveyCard({ survey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshSurveys = useSurveyRefresh();
  const counts = useFocusedSelector(state =>
    selectSurveyCounts(state, survey.id),
  );
  const description = describeSurveyState(t, survey);
  const { icon, tone, name, cause, progress, canRetry } = description;
  const subtitle = getSubtitle(t, survey, description);
  const shownCounts =
    (survey.canStart || countAll(counts) > 0) && condenseCounts(counts);
  const labelParts = [
    survey.title,
    subtitle,
    cause,
    shownCounts && describeCounts(t, shownCounts),
  ];

  return (
    <Card
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('SurveyDetail', { surveyId: survey.id })
      }
      footer={
        canRetry && (
          <Button
            variant="tinted"
            icon="refresh"
            label={t('surveys.retryDownload')}
            onPress={refreshSurveys}
          />
        )
      }
    >
      <CardHeading
        trailingIcon="chevron-forward"
        icon={icon}
        tone={tone}
        title={survey.title}
        subtitle={subtitle}
      />
      {progress && <ProgressBar progress={progress.fraction} label={name} />}
      {cause && (
        <AppText variant="caption" color={tone}>
          {cause}
        </AppText>
      )}
      {shownCounts && <CountPills counts={shownCounts} />}
    </Card>
  );
}
