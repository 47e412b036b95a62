import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Sheet } from '../../components/Sheet.js';
import { SheetButton } from '../../components/SheetButton.js';
import { showToast } from '../../components/toast.js';
import { signOut } from '../../controllers/session.js';
import { syncNow } from '../../controllers/sync.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { selectIsOnline } from '../../redux/deviceSlice.js';
import { selectTotalCounts } from '../../redux/responsesSlice.js';
import { selectIsSessionExpired } from '../../redux/syncSlice.js';
import { countUnsynced } from '../shared/responseCounts.js';

/** Blocks sign-out while a response is unsynced, and then asks to confirm it. */
export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const counts = useSelector(selectTotalCounts);
  const isBlocked = countUnsynced(counts) > 0;
  const title = isBlocked
    ? t('settings.guard.title')
    : t('settings.signOut.title');
  useAnnouncement(title);
  return (
    <Sheet
      icon={isBlocked ? 'cloud-upload-outline' : 'log-out-outline'}
      tone={isBlocked ? 'warning' : 'error'}
      title={title}
      onClose={onClose}
    >
      {isBlocked ? (
        <SignOutGuard counts={counts} />
      ) : (
        <SignOutConfirmation draftCount={counts.draft} />
      )}
    </Sheet>
  );
}

function SignOutGuard({ counts }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const sync = useAsyncAction(() => dispatch(syncNow()));
  const needsAttention = counts.failed > 0 || isSessionExpired;
  return (
    <>
      <AppText color="textSecondary">
        {t('settings.guard.message', { count: countUnsynced(counts) })}
      </AppText>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t('progress.outcome.offline')}
        />
      )}
      <Button
        icon="sync"
        label={t('progress.syncNow')}
        isDisabled={!isOnline}
        isLoading={sync.isRunning}
        onPress={sync.run}
      />
      {needsAttention && (
        <SheetButton
          variant="tinted"
          label={t('settings.guard.openProgress')}
          onPress={() => navigation.navigate('Progress')}
        />
      )}
      <SheetButton variant="outlined" label={t('settings.guard.dismiss')} />
    </>
  );
}

function SignOutConfirmation({ draftCount }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const confirmSignOut = () =>
    dispatch(signOut()).catch(() =>
      showToast(t('settings.signOut.failed'), 'error'),
    );
  return (
    <>
      <AppText color="textSecondary">{t('settings.signOut.message')}</AppText>
      {draftCount > 0 && (
        <Banner
          tone="warning"
          icon="create-outline"
          message={t('settings.signOut.drafts', { count: draftCount })}
        />
      )}
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t('settings.signOut.offline')}
        />
      )}
      <SheetButton
        variant="danger"
        label={t('settings.signOut.confirm')}
        onPress={confirmSignOut}
      />
      <SheetButton variant="outlined" label={t('common.cancel')} />
    </>
  );
}
