import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Sheet } from '../../components/Sheet.js';
import { SheetButton } from '../../components/SheetButton.js';
import { DraftNoteField } from './DraftNoteField.js';

const STEP_ICONS = { delete: 'trash-outline', unsaved: 'alert-circle-outline' };

/** One sheet for every step: iOS cannot present a modal while it dismisses one. */
export function ExitSheet({ step, setStep, exit, deleteAndExit }) {
  const { t } = useTranslation();
  const saveButton = (
    <Button label={t('interview.exit.confirm')} onPress={() => exit()} />
  );

  return (
    <Sheet
      icon={STEP_ICONS[step]}
      tone="error"
      title={t(`interview.exit.titles.${step}`)}
      onClose={() => setStep(null)}
    >
      <AppText color="textSecondary">
        {t(`interview.exit.messages.${step}`)}
      </AppText>
      {step === 'save' && (
        <>
          <DraftNoteField />
          {saveButton}
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('surveys.deletion.start')}
            onPress={() => setStep('delete')}
          />
        </>
      )}
      {step === 'delete' && (
        <>
          <SheetButton
            variant="danger"
            label={t('common.delete')}
            onPress={deleteAndExit}
          />
          <SheetButton variant="outlined" label={t('surveys.deletion.keep')} />
        </>
      )}
      {step === 'unsaved' && (
        <>
          {saveButton}
          <Button
            variant="danger"
            label={t('interview.exit.discard')}
            onPress={() => exit({ discardUnsaved: true })}
          />
        </>
      )}
    </Sheet>
  );
}
