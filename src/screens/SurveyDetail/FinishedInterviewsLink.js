import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { commonStyles } from '../../theme/commonStyles.js';
import { spacing } from '../../theme/tokens.js';
import { CountPills } from '../shared/CountPills.js';
import {
  condenseCounts,
  countFinished,
  describeCounts,
} from '../shared/responseCounts.js';

export function FinishedInterviewsLink({ surveyId, counts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (countFinished(counts) === 0) {
    return null;
  }
  const title = t('surveys.finished.title');
  const { draft, ...finishedCounts } = condenseCounts(counts);
  return (
    <View style={[commonStyles.stack, draft > 0 && styles.belowDrafts]}>
      <SectionTitle>{title}</SectionTitle>
      <Card
        label={`${title}, ${describeCounts(t, finishedCounts)}`}
        onPress={() => navigation.navigate('FinishedInterviews', { surveyId })}
      >
        <View style={commonStyles.row}>
          <View style={commonStyles.fill}>
            <CountPills counts={finishedCounts} />
          </View>
          <Icon name="chevron-forward" size={20} color="outline" />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ belowDrafts: { marginTop: spacing.gap } });
