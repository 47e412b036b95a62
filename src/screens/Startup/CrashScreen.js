import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { ProblemScreen } from './ProblemScreen.js';

export function CrashScreen({ error, onRestart }) {
  const { t } = useTranslation();
  useAnnouncement(t('startup.crash.title'));
  return (
    <ProblemScreen
      icon="shield-checkmark-outline"
      tone="warning"
      title={t('startup.crash.title')}
      message={t('startup.crash.message')}
      detail={error.message}
      footer={
        <Button
          icon="refresh"
          label={t('startup.crash.restart')}
          onPress={onRestart}
        />
      }
    />
  );
}
