import { useTranslation } from 'react-i18next';
import { AppText } from './AppText.js';
import { Sheet } from './Sheet.js';
import { SheetButton } from './SheetButton.js';

/** Confirms a deletion. Open while mounted; `onConfirm` runs after `onClose`. */
export function ConfirmationSheet({
  message,
  confirmLabel,
  onConfirm,
  ...sheetProps
}) {
  const { t } = useTranslation();
  return (
    <Sheet tone="error" {...sheetProps}>
      <AppText color="textSecondary">{message}</AppText>
      <SheetButton variant="danger" label={confirmLabel} onPress={onConfirm} />
      <SheetButton variant="outlined" label={t('common.cancel')} />
    </Sheet>
  );
}
