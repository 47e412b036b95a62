import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Pill } from '../../components/Pill.js';
import { WrappingRow } from '../../components/WrappingRow.js';
import { spacing } from '../../theme/tokens.js';
import { describeSurveyState } from '../shared/describeSurveyState.js';

export function SurveyOverview({ survey }) {
  const { t } = useTranslation();
  const { title, description, questionCount, canStart } = survey;
  return (
    <Card>
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {description ? (
          <AppText color="textSecondary">{description}</AppText>
        ) : null}
      </View>
      <WrappingRow>
        {canStart && (
          <Pill
            tone="success"
            icon="checkmark-circle"
            label={t('surveys.state.ready')}
          />
        )}
        {questionCount > 0 && (
          <Pill label={t('surveys.questions', { count: questionCount })} />
        )}
        <Pill label={describeSurveyState(t, survey).versionText} />
      </WrappingRow>
    </Card>
  );
}

const styles = StyleSheet.create({ text: { gap: spacing.xs } });
