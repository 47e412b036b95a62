import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/ConfirmationSheet.js';
import { HeaderTextButton } from '../../components/HeaderTextButton.js';
import { Sheet } from '../../components/Sheet.js';
import { SheetButton } from '../../components/SheetButton.js';
import { DraftNoteField } from './DraftNoteField.js';

/** The header's Exit button and the sheets of `exitFlow` (see `useExitFlow`). */
export function ExitControl({ exitFlow }) {
  const { t } = useTranslation();
  const { openSheet, setOpenSheet, requestExit, exit, deleteAndExit } =
    exitFlow;
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <HeaderTextButton
        label={t('interview.exit.button')}
        onPress={requestExit}
      />
      {openSheet === 'exit' && (
        <Sheet
          title={t('interview.exit.title')}
          subtitle={t('interview.exit.message')}
          onClose={closeSheet}
        >
          <DraftNoteField />
          <SheetButton label={t('interview.exit.confirm')} onPress={exit} />
          <SheetButton
            variant="danger"
            icon="trash-outline"
            label={t('interview.exit.delete')}
            onPress={() => setOpenSheet('delete')}
          />
        </Sheet>
      )}
      {openSheet === 'delete' && (
        <ConfirmationSheet
          icon="trash-outline"
          title={t('interview.exit.deleteTitle')}
          message={t('interview.exit.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={deleteAndExit}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'unsaved' && (
        <Sheet
          icon="alert-circle-outline"
          tone="error"
          title={t('interview.exit.unsavedTitle')}
          subtitle={t('interview.exit.unsavedMessage')}
          onClose={closeSheet}
        >
          <SheetButton label={t('interview.exit.confirm')} onPress={exit} />
          <SheetButton
            variant="danger"
            label={t('interview.exit.discard')}
            onPress={() => exit({ discardUnsaved: true })}
          />
        </Sheet>
      )}
    </>
  );
}
