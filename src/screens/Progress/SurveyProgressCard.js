import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import { selectSurveyCounts } from '../../redux/responsesSlice.js';
import { CountPills } from '../shared/CountPills.js';
import { describeCounts } from '../shared/responseCounts.js';

export function SurveyProgressCard({ survey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useFocusedSelector(state =>
    selectSurveyCounts(state, survey.id),
  );
  return (
    <Card
      label={`${survey.title}, ${describeCounts(t, counts)}`}
      onPress={() =>
        navigation.navigate('SurveyDetail', { surveyId: survey.id })
      }
    >
      <CardHeading hasChevron title={survey.title} />
      <CountPills counts={counts} />
    </Card>
  );
}
