import { useTranslation } from 'react-i18next';
import { AppText } from './AppText.js';
import { Sheet } from './Sheet.js';
import { SheetButton } from './SheetButton.js';

/** Open while mounted. `onConfirm` runs after `onClose`. */
export function ConfirmationSheet({
  message,
  confirmLabel,
  confirmIcon,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  return (
    <Sheet tone={isDestructive ? 'error' : 'accent'} {...sheetProps}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <SheetButton
        variant={isDestructive ? 'danger' : 'filled'}
        icon={confirmIcon}
        label={confirmLabel}
        onPress={onConfirm}
      />
      <SheetButton
        variant="outlined"
        label={cancelLabel ?? t('common.cancel')}
      />
    </Sheet>
  );
}
