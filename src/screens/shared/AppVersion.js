import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { PlatformContext } from '../../hooks/PlatformContext.js';
import { commonStyles } from '../../theme/commonStyles.js';

export function AppVersion({ color }) {
  const { t } = useTranslation();
  const { appVersion } = useContext(PlatformContext);
  return (
    <AppText variant="caption" color={color} style={commonStyles.centeredText}>
      {t('common.appVersion', { version: appVersion })}
    </AppText>
  );
}
