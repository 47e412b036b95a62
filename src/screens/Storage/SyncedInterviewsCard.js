import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { ConfirmationSheet } from '../../components/ConfirmationSheet.js';
import { FieldError } from '../../components/FieldError.js';
import { showToast } from '../../components/toast.js';
import { clearSyncedResponses } from '../../controllers/storageUsage.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';

export function SyncedInterviewsCard({ syncedCount, onCleared }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearing = useAsyncAction(async () => {
    await dispatch(clearSyncedResponses());
    showToast(t('storage.synced.done'));
    onCleared();
  });
  return (
    <Card>
      <CardHeading
        icon="cloud-done-outline"
        tone="success"
        title={t('storage.synced.title')}
        subtitle={t('storage.synced.stored', { total: syncedCount })}
      />
      <AppText color="textSecondary">{t('storage.synced.message')}</AppText>
      <Button
        variant="tinted"
        icon="trash-outline"
        label={t('storage.synced.clear')}
        isDisabled={syncedCount === 0}
        isLoading={clearing.isRunning}
        onPress={() => setIsConfirming(true)}
      />
      <FieldError message={clearing.error && t('storage.synced.failed')} />
      {isConfirming && (
        <ConfirmationSheet
          icon="trash-outline"
          title={t('storage.synced.confirmTitle', { count: syncedCount })}
          message={t('storage.synced.confirmMessage')}
          confirmLabel={t('storage.synced.confirm')}
          onConfirm={clearing.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
