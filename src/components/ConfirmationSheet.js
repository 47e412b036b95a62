import { useTranslation } from 'react-i18next';
import { AppText } from './AppText.js';
import { Sheet } from './Sheet.js';
import { SheetButton } from './SheetButton.js';

/** Open while mounted. `onConfirm` runs after `onClose`. */
export function ConfirmationSheet({
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  ...sheetProps
}) {
  const { t } = useTranslation();
  return (
    <Sheet tone={isDestructive ? 'error' : 'accent'} {...sheetProps}>
      <AppText color="textSecondary">{message}</AppText>
      <SheetButton
        variant={isDestructive ? 'danger' : 'filled'}
        label={confirmLabel}
        onPress={onConfirm}
      />
      <SheetButton variant="outlined" label={t('common.cancel')} />
    </Sheet>
  );
}
