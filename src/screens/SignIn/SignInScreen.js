import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { Logo } from '../../components/Logo.js';
import { signIn } from '../../controllers/session.js';
import { useInsetPadding } from '../../hooks/useInsetPadding.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { commonStyles } from '../../theme/commonStyles.js';
import { createStyleHook } from '../../theme/createStyleHook.js';
import {
  HEADER_MAX_FONT_SCALE,
  radius,
  size,
  spacing,
} from '../../theme/tokens.js';
import { AppVersion } from '../shared/AppVersion.js';
import { CredentialsForm } from '../shared/CredentialsForm.js';

/** Keeps the Sign in button above the keyboard while the password is typed. */
const KEYBOARD_CLEARANCE = size.control + 2 * spacing.gutter;

export function SignInScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const insetPadding = useInsetPadding({ top: true, bottom: true });
  return (
    <View style={[styles.screen, insetPadding]}>
      <FormScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        contentContainerStyle={[commonStyles.content, styles.content]}
      >
        <View style={styles.main}>
          <Brand />
          <View style={styles.card}>
            <AppText role="heading" variant="heading">
              {t('signIn.title')}
            </AppText>
            <CredentialsForm
              connectionMessage={t('signIn.connectionNeeded')}
              onSubmit={(email, password) => dispatch(signIn(email, password))}
            />
            <AppText
              variant="caption"
              color="textSecondary"
              style={commonStyles.centeredText}
            >
              {t('signIn.accountNote')}
            </AppText>
          </View>
        </View>
        <AppVersion color="onHeaderSecondary" />
      </FormScrollView>
    </View>
  );
}

function Brand() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <View style={isCompact ? styles.compactBrand : styles.brand}>
      <Logo size={isCompact ? 48 : 88} />
      <AppText
        variant="display"
        color="onHeader"
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        style={!isCompact && styles.name}
      >
        {t('common.appName')}
      </AppText>
      {!isCompact && (
        <AppText color="onHeaderSecondary" style={commonStyles.centeredText}>
          {t('signIn.tagline')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.header },
  content: { flexGrow: 1, maxWidth: 480 },
  main: { flexGrow: 1, justifyContent: 'center', gap: 20 },
  brand: { alignItems: 'center', marginBottom: spacing.gap },
  compactBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
  },
  name: { marginTop: spacing.gap },
  card: {
    gap: spacing.gutter,
    padding: 20,
    backgroundColor: colors.card,
    borderRadius: radius.sheet,
  },
}));
