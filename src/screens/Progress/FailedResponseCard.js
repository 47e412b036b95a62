import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectSurvey } from '../../redux/surveySelectors.js';
import { spacing } from '../../theme/tokens.js';
import { describeError } from '../shared/describeError.js';
import { getResponseTitle } from '../shared/getResponseTitle.js';
import { RecoveryExportButton } from '../shared/RecoveryExportButton.js';
import { ReattachControls } from './ReattachControls.js';

function getRemedy({ code, isPermanent }) {
  if (code === 'attachment-missing') {
    return 'reattach';
  }
  return isPermanent ? 'signIn' : 'retry';
}

export function FailedResponseCard({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const surveyTitle = useFocusedSelector(
    state => selectSurvey(state, summary.surveyId)?.title,
  );
  const { id, lastError } = summary;
  const remedy = getRemedy(lastError);
  const title = getResponseTitle(summary, t('surveys.finished.untitled'));
  const subtitle = [surveyTitle, formatDateTime(summary.completedAt)]
    .filter(Boolean)
    .join(' · ');
  const cause = describeError(t, lastError);
  const advice = t(`progress.remedy.${remedy}`);

  return (
    <Card
      label={[title, subtitle, cause, advice].join(', ')}
      onPress={() =>
        navigation.navigate('FinishedInterview', { responseId: id })
      }
      footer={
        remedy !== 'retry' && (
          <View style={styles.buttons}>
            {remedy === 'reattach' ? (
              <ReattachControls
                responseId={id}
                attachmentId={lastError.attachmentId}
              />
            ) : (
              <Button
                variant="tinted"
                label={t('signIn.again.title')}
                onPress={() => navigation.navigate('SignInAgain')}
              />
            )}
            <RecoveryExportButton />
          </View>
        )
      }
    >
      <CardHeading
        trailingIcon="chevron-forward"
        icon={lastError.attachmentId ? 'attach' : 'alert-circle-outline'}
        tone="error"
        title={title}
        subtitle={subtitle}
      />
      <View style={styles.text}>
        <AppText variant="label" color="error">
          {cause}
        </AppText>
        <AppText variant="caption">{advice}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
          {lastError.message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
  buttons: { gap: spacing.sm },
});
