import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { Header } from '../../components/Header.js';
import { LoadingState } from '../../components/LoadingState.js';
import { LowStorageBanner } from '../../components/LowStorageBanner.js';
import { Screen } from '../../components/Screen.js';
import { ScrollContent } from '../../components/ScrollContent.js';
import { loadStorageUsage } from '../../controllers/storageUsage.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useThunkResult } from '../../hooks/useThunkResult.js';
import { RecoveryExportButton } from '../shared/RecoveryExportButton.js';
import { SyncedInterviewsCard } from './SyncedInterviewsCard.js';

export function StorageScreen() {
  const { t } = useTranslation();
  const {
    data: usage,
    error,
    isLoading,
    reload,
  } = useThunkResult(loadStorageUsage);
  return (
    <Screen header={<Header title={t('storage.title')} />}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <ScrollContent>
          {error ? (
            <Banner
              tone="error"
              title={t('storage.loadFailed')}
              detail={error.message}
              action={{ label: t('common.retry'), onPress: reload }}
            />
          ) : (
            <>
              <UsageCard usage={usage} />
              <LowStorageBanner freeBytes={usage.freeBytes} />
              <SyncedInterviewsCard
                syncedCount={usage.syncedCount}
                onCleared={reload}
              />
            </>
          )}
          <Card>
            <CardHeading
              icon="help-buoy-outline"
              title={t('storage.recovery.title')}
            />
            <AppText color="textSecondary">
              {t('storage.recovery.message')}
            </AppText>
            <RecoveryExportButton variant="tinted" />
          </Card>
        </ScrollContent>
      )}
    </Screen>
  );
}

function UsageCard({ usage }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  return (
    <Card>
      <CardHeading
        icon="server-outline"
        title={t('storage.usedByApp', { size: formatBytes(usage.usedBytes) })}
        subtitle={
          usage.freeBytes !== null &&
          t('storage.freeOnPhone', {
            size: formatBytes(usage.freeBytes),
          })
        }
      />
    </Card>
  );
}
