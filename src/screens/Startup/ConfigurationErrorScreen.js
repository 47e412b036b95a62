import { useTranslation } from 'react-i18next';
import { ProblemScreen } from './ProblemScreen.js';

export function ConfigurationErrorScreen({ missingKeys }) {
  const { t } = useTranslation();
  return (
    <ProblemScreen
      icon="construct-outline"
      tone="warning"
      title={t('startup.configuration.title')}
      message={t('startup.configuration.message')}
      detail={t('startup.configuration.detail', {
        missingKeys: missingKeys.join(', '),
      })}
    />
  );
}
