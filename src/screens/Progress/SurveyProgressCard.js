import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import { selectSurveyCounts } from '../../redux/responsesSlice.js';
import { CountPills } from '../shared/CountPills.js';
import { countAll, describeCounts } from '../shared/responseCounts.js';

export function SurveyProgressCard({ survey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useFocusedSelector(state =>
    selectSurveyCounts(state, survey.id),
  );
  const hasInterviews = countAll(counts) > 0;
  const summary = hasInterviews
    ? describeCounts(t, counts)
    : t('surveys.noInterviews.title');
  return (
    <Card
      label={`${survey.title}, ${summary}`}
      onPress={() =>
        navigation.navigate('SurveyDetail', { surveyId: survey.id })
      }
    >
      <CardHeading
        trailingIcon="chevron-forward"
        title={survey.title}
        subtitle={!hasInterviews && summary}
      />
      {hasInterviews && <CountPills counts={counts} />}
    </Card>
  );
}
