import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import { useNow } from '../../hooks/useNow.js';
import {
  selectNextAttemptAt,
  selectTotalCounts,
  selectUnreadableCount,
} from '../../redux/responsesSlice.js';
import {
  selectIsSessionExpired,
  selectSyncStatus,
} from '../../redux/syncSlice.js';
import { describeError } from '../shared/describeError.js';
import { RecoveryExportButton } from '../shared/RecoveryExportButton.js';
import { selectCanReachOffice } from '../shared/selectCanReachOffice.js';
import {
  OfflineBanner,
  SignInBanner,
  SyncRequestBanner,
} from '../shared/StatusBanners.js';

const MS_PER_MINUTE = 60_000;

export function ProgressBanners() {
  const { t } = useTranslation();
  const canSync = useFocusedSelector(selectCanReachOffice);
  const isSessionExpired = useFocusedSelector(selectIsSessionExpired);
  const failedCount = useFocusedSelector(
    state => selectTotalCounts(state).failed,
  );
  const lastError = useFocusedSelector(
    state => selectSyncStatus(state).lastError,
  );
  const unreadableCount = useFocusedSelector(selectUnreadableCount);
  return (
    <>
      <OfflineBanner />
      {/* After a refusal, each failed response offers the sign-in itself. */}
      {isSessionExpired && <SignInBanner />}
      <SyncRequestBanner />
      {failedCount > 0 && (
        <FailureBanner failedCount={failedCount} canSync={canSync} />
      )}
      {failedCount === 0 && lastError && canSync && (
        <Banner
          tone="error"
          title={t('progress.runFailed')}
          message={`${describeError(t, lastError)} ${t('progress.allSafe')}`}
          detail={lastError.message}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          title={t('progress.unreadable.title', { count: unreadableCount })}
          message={t('progress.unreadable.message')}
        >
          <RecoveryExportButton />
        </Banner>
      )}
    </>
  );
}

function describeNextAttempt(t, delayMs) {
  return delayMs < MS_PER_MINUTE
    ? t('progress.nextTrySoon')
    : t('progress.nextTry', { count: Math.ceil(delayMs / MS_PER_MINUTE) });
}

function FailureBanner({ failedCount, canSync }) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const nextAttemptAt = useFocusedSelector(selectNextAttemptAt);
  const title = t('progress.failed.title', { count: failedCount });
  const sentences = [
    t('progress.failed.safe', { count: failedCount }),
    canSync &&
      nextAttemptAt &&
      describeNextAttempt(t, Date.parse(nextAttemptAt) - nowMs),
  ];
  // The countdown would otherwise be spoken again every minute.
  useAnnouncement(title);
  return (
    <Banner
      tone="error"
      isAnnounced={false}
      title={title}
      message={sentences.filter(Boolean).join('\n')}
    />
  );
}
