import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { commonStyles } from '../theme/commonStyles.js';
import { useAppTheme } from '../theme/useAppTheme.js';

export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      accessible
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
      style={commonStyles.fill}
    />
  );
}
