import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { FieldError } from '../../components/FieldError.js';
import { exportRecoveryFile } from '../../controllers/recovery.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';

export function RecoveryExportButton(buttonProps) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const recoveryExport = useAsyncAction(() =>
    dispatch(exportRecoveryFile({ title: t('storage.recovery.shareTitle') })),
  );
  return (
    <>
      <Button
        variant="outlined"
        icon="share-outline"
        label={t('storage.recovery.export')}
        isLoading={recoveryExport.isRunning}
        onPress={recoveryExport.run}
        {...buttonProps}
      />
      <FieldError
        message={recoveryExport.error && t('storage.recovery.failed')}
      />
    </>
  );
}
