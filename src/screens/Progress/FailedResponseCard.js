import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { showToast } from '../../components/toast.js';
import { reattachFile } from '../../controllers/attachments.js';
import { syncNow } from '../../controllers/sync.js';
import { MAX_ATTACHMENT_BYTES } from '../../core/index.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectSurvey } from '../../redux/surveySelectors.js';
import { spacing } from '../../theme/tokens.js';
import { describeError } from '../shared/describeError.js';
import { getResponseTitle } from '../shared/getResponseTitle.js';
import { RecoveryExportButton } from '../shared/RecoveryExportButton.js';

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
              <ReattachButton summary={summary} />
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
        hasChevron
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

function ReattachButton({ summary }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatBytes } = useFormatters();

  async function reattach() {
    const { id, lastError } = summary;
    try {
      if (await dispatch(reattachFile(id, lastError.attachmentId))) {
        dispatch(syncNow());
      }
    } catch (error) {
      const message = t(
        [`progress.attachError.${error.code}`, 'progress.attachError.unknown'],
        { limit: formatBytes(MAX_ATTACHMENT_BYTES) },
      );
      showToast(message, 'error');
    }
  }

  return (
    <Button
      variant="tinted"
      icon="attach"
      label={t('progress.attachAgain')}
      onPress={reattach}
    />
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
  buttons: { gap: spacing.sm },
});
