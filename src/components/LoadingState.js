import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { commonStyles } from '../theme/commonStyles.js';
import { useAppTheme } from '../theme/useAppTheme.js';
import { Spinner } from './Spinner.js';

export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={commonStyles.fill}
    >
      <Spinner size="large" color={colors.accent} style={commonStyles.fill} />
    </View>
  );
}
