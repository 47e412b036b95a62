import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useNow } from '../../hooks/useNow.js';
import {
  selectFinishedCount,
  selectTotalCounts,
} from '../../redux/responsesSlice.js';
import { selectSyncStatus } from '../../redux/syncSlice.js';
import { createStyleHook } from '../../theme/createStyleHook.js';
import { radius, spacing } from '../../theme/tokens.js';
import { countUnsynced } from '../shared/responseCounts.js';

/** The day's figures. `isInList` draws them outside the hero header. */
export function DailySummary({ isInList = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber, formatShortDateTime } = useFormatters();
  const nowMs = useNow();
  const finishedCount = useFocusedSelector(state =>
    selectFinishedCount(state, nowMs),
  );
  const pendingCount = useFocusedSelector(state =>
    countUnsynced(selectTotalCounts(state)),
  );
  const lastSyncAt = useFocusedSelector(
    state => selectSyncStatus(state).lastSyncAt,
  );
  return (
    <View style={[styles.summary, isInList && styles.inList]}>
      <Figure
        label={t('surveys.summary.finishedToday')}
        value={formatNumber(finishedCount)}
      />
      <Figure
        label={t('surveys.summary.pending')}
        value={formatNumber(pendingCount)}
      />
      <Figure
        label={t('surveys.summary.lastSync')}
        value={lastSyncAt ? formatShortDateTime(lastSyncAt) : '–'}
      />
    </View>
  );
}

function Figure({ label, value }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.figure, useHasLargeText() && styles.figureRow]}
    >
      <AppText variant="heading" color="onHeader">
        {value}
      </AppText>
      <AppText variant="caption" color="onHeaderSecondary">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gap,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    backgroundColor: colors.headerTile,
    borderRadius: radius.card,
  },
  inList: { backgroundColor: colors.header },
  figure: { flexGrow: 1, maxWidth: '100%' },
  figureRow: {
    width: '100%',
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
