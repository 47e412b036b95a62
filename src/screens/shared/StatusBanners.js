import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { LowStorageBanner } from '../../components/LowStorageBanner.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import { selectFreeBytes, selectIsOnline } from '../../redux/deviceSlice.js';
import {
  selectPendingSyncRequest,
  selectSignInReason,
} from '../../redux/syncSlice.js';

// Each banner renders nothing unless its condition holds.

export function OfflineBanner() {
  const { t } = useTranslation();
  return useFocusedSelector(selectIsOnline) ? null : (
    <Banner
      isAnnounced
      tone="warning"
      icon="cloud-offline-outline"
      title={t('common.offline.title')}
      message={t('common.offline.message')}
    />
  );
}

export function SignInBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reason = useFocusedSelector(selectSignInReason);
  return (
    reason && (
      <Banner
        tone="warning"
        icon="key-outline"
        title={t('signIn.banner.title')}
        message={t(`signIn.banner.reason.${reason}`)}
        action={{
          label: t('signIn.again.title'),
          onPress: () => navigation.navigate('SignInAgain'),
        }}
      />
    )
  );
}

/** `action` holds Button props. */
export function SyncRequestBanner({ action }) {
  const { t } = useTranslation();
  const isOnline = useFocusedSelector(selectIsOnline);
  return (
    useFocusedSelector(selectPendingSyncRequest) && (
      <Banner
        icon="sync"
        title={t('progress.request.title')}
        message={
          isOnline
            ? t('progress.request.online')
            : t('progress.request.offline')
        }
        action={action}
      />
    )
  );
}

export function FreeSpaceBanner() {
  return <LowStorageBanner freeBytes={useFocusedSelector(selectFreeBytes)} />;
}
