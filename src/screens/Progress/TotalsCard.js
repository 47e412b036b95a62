import sumBy from 'lodash-es/sumBy.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { CountTile } from '../../components/CountTile.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import {
  getStatusAppearance,
  RESPONSE_STATUSES,
} from '../../components/responseStatuses.js';
import { WrappingRow } from '../../components/WrappingRow.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectTotalCounts } from '../../redux/responsesSlice.js';
import { selectSyncStatus } from '../../redux/syncSlice.js';
import { spacing } from '../../theme/tokens.js';
import { countFinished } from '../shared/responseCounts.js';

/** Below this width, three tiles do not fit on a line inside the card. */
const THREE_COLUMN_WIDTH = 380;

export function TotalsCard() {
  const { t } = useTranslation();
  const counts = useFocusedSelector(selectTotalCounts);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < THREE_COLUMN_WIDTH;
  const finishedCount = countFinished(counts);
  const headline =
    finishedCount > 0
      ? t('progress.headline', { count: counts.synced, finishedCount })
      : t('progress.nothingFinished');
  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {headline}
        </AppText>
        <LastSync />
      </View>
      {finishedCount > 0 && (
        <ProgressBar
          progress={counts.synced / finishedCount}
          label={headline}
        />
      )}
      <WrappingRow>
        {RESPONSE_STATUSES.map(status => (
          <CountTile
            key={status}
            label={t(`progress.tile.${status}`)}
            count={counts[status]}
            style={isNarrow && styles.halfTile}
            {...getStatusAppearance(status, counts[status])}
          />
        ))}
      </WrappingRow>
      <FileTransfers />
    </Card>
  );
}

function LastSync() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { isRunning, lastSyncAt } = useFocusedSelector(selectSyncStatus);
  const parts = [
    isRunning && t('progress.syncing'),
    lastSyncAt
      ? t('progress.lastSync', { time: formatDateTime(lastSyncAt) })
      : t('progress.neverSynced'),
  ];
  return (
    <AppText variant="caption" color="textSecondary">
      {parts.filter(Boolean).join(' · ')}
    </AppText>
  );
}

function FileTransfers() {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const transfers = Object.values(
    useFocusedSelector(state => selectSyncStatus(state).transfers),
  );
  const sentBytes = sumBy(transfers, 'sentBytes');
  const totalBytes = sumBy(transfers, 'totalBytes');
  if (totalBytes === 0) {
    return null;
  }
  const title = t('progress.transfer.title', { count: transfers.length });
  return (
    <View style={styles.transfers}>
      <View style={styles.transferText}>
        <AppText variant="label" color="accent">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('progress.transfer.size', {
            sent: formatBytes(sentBytes),
            total: formatBytes(totalBytes),
          })}
        </AppText>
      </View>
      <ProgressBar progress={sentBytes / totalBytes} label={title} />
      <AppText variant="caption" color="textSecondary">
        {t('progress.transfer.hint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  halfTile: { minWidth: '48%' },
  transfers: { gap: spacing.sm },
  transferText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
});
