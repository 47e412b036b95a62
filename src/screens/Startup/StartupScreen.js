import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Logo } from '../../components/Logo.js';
import {
  restoreSession,
  skipStoredSession,
} from '../../controllers/session.js';
import { createStyleHook } from '../../theme/createStyleHook.js';
import { LAUNCH_LOGO_SIZE } from '../../theme/logo.js';
import { ProblemScreen } from './ProblemScreen.js';

/** `status` is any startup status except 'ready'. */
export function StartupScreen({ status }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();

  if (status === 'newerFormat') {
    return (
      <ProblemScreen
        icon="arrow-up-circle-outline"
        title={t('startup.newerFormat.title')}
        message={t('startup.newerFormat.message')}
      />
    );
  }
  if (status === 'failed') {
    return (
      <ProblemScreen
        icon="alert-circle-outline"
        tone="error"
        title={t('startup.failed.title')}
        message={t('startup.failed.message')}
        footer={
          <>
            <Button
              icon="refresh"
              label={t('common.retry')}
              onPress={() => dispatch(restoreSession())}
            />
            <Button
              variant="outlined"
              label={t('signIn.submit')}
              onPress={() => dispatch(skipStoredSession())}
            />
          </>
        }
      />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.launch}
    >
      <Logo size={LAUNCH_LOGO_SIZE} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  launch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));
