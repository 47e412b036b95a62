import { useTranslation } from 'react-i18next';
import { HeaderTextButton } from '../../components/HeaderTextButton.js';
import { ExitSheet } from './ExitSheet.js';

/** The header's Exit button, and the sheet of `exitFlow` (see `useExitFlow`). */
export function ExitControl({ exitFlow }) {
  const { t } = useTranslation();
  return (
    <>
      <HeaderTextButton
        label={t('interview.exit.button')}
        onPress={exitFlow.requestExit}
      />
      {exitFlow.step !== null && <ExitSheet {...exitFlow} />}
    </>
  );
}
