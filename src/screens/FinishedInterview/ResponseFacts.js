import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Pill } from '../../components/Pill.js';
import { StatusPill } from '../../components/StatusPill.js';
import { WrappingRow } from '../../components/WrappingRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { commonStyles } from '../../theme/commonStyles.js';
import { spacing } from '../../theme/tokens.js';
import { SurveyText } from '../Interview/controls/SurveyText.js';
import { getResponseTitle } from '../shared/getResponseTitle.js';

/** About one metre. */
const COORDINATE_DECIMAL_COUNT = 5;

function Fact({ icon, text }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={20} color="textSecondary" />
      <AppText style={commonStyles.fill}>{text}</AppText>
    </View>
  );
}

/** The status, times and position of a finished response. */
export function ResponseFacts({ response, isLocating }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { status, surveyVersion, startedAt, completedAt, gps } = response;
  const title = getResponseTitle(response, '');

  const missingPosition = isLocating
    ? t('interview.finished.findingPosition')
    : t('interview.finished.noPosition');
  const position = gps
    ? t('interview.finished.position', {
        latitude: gps.lat.toFixed(COORDINATE_DECIMAL_COUNT),
        longitude: gps.lng.toFixed(COORDINATE_DECIMAL_COUNT),
        accuracy: Math.round(gps.accuracyM),
      })
    : missingPosition;

  return (
    <Card>
      {Boolean(title) && (
        <SurveyText role="heading" variant="heading">
          {title}
        </SurveyText>
      )}
      <WrappingRow>
        <StatusPill status={status} />
        <Pill label={t('interview.finished.version', { surveyVersion })} />
      </WrappingRow>
      <AppText variant="caption" color="textSecondary">
        {t(`interview.finished.status.${status}`)}
      </AppText>
      <View style={styles.facts}>
        <Fact
          icon="play-outline"
          text={t('interview.finished.startedAt', {
            time: formatDateTime(startedAt),
          })}
        />
        <Fact
          icon="flag-outline"
          text={t('interview.finished.completedAt', {
            time: formatDateTime(completedAt),
          })}
        />
        <Fact icon="location-outline" text={position} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
