import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import { commonStyles } from '../../theme/commonStyles.js';
import { createStyleHook } from '../../theme/createStyleHook.js';
import { radius, spacing } from '../../theme/tokens.js';
import { describeError } from '../shared/describeError.js';
import { selectCanReachOffice } from '../shared/selectCanReachOffice.js';

/** What Survey list shows with no survey: loading, a failure, or none assigned. */
export function NoSurveys({ listStatus, onRefresh }) {
  const { t } = useTranslation();
  const canReachOffice = useFocusedSelector(selectCanReachOffice);
  const { hasLoaded, isRefreshing, error } = listStatus;
  const action = {
    icon: 'refresh',
    isLoading: isRefreshing,
    onPress: onRefresh,
  };

  if (!hasLoaded && (isRefreshing || (canReachOffice && !error))) {
    return <PlaceholderCards />;
  }
  if (!hasLoaded || error) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('surveys.notLoaded.title')}
        message={
          error ? describeError(t, error) : t('surveys.notLoaded.message')
        }
        action={{ ...action, label: t('common.retry') }}
      />
    );
  }
  return (
    <EmptyState
      icon="file-tray-outline"
      title={t('surveys.empty.title')}
      message={t('surveys.empty.message')}
      action={{ ...action, label: t('surveys.checkAgain') }}
    />
  );
}

function PlaceholderCards() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('surveys.loading')}
      style={commonStyles.stack}
    >
      <PlaceholderCard />
      <PlaceholderCard />
      <PlaceholderCard />
    </View>
  );
}

function PlaceholderCard() {
  const styles = useStyles();
  return (
    <Card>
      <View style={commonStyles.row}>
        <View style={[styles.block, styles.icon]} />
        <View style={styles.lines}>
          <View style={[styles.block, styles.title]} />
          <View style={[styles.block, styles.subtitle]} />
        </View>
      </View>
      <View style={commonStyles.row}>
        <View style={[styles.block, styles.pill]} />
        <View style={[styles.block, styles.pill]} />
        <View style={[styles.block, styles.pill]} />
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  block: { backgroundColor: colors.neutralTint, borderRadius: radius.button },
  icon: { width: 44, height: 44 },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '75%', height: 16 },
  subtitle: { width: '50%', height: 12 },
  pill: { width: '26%', height: 28 },
}));
