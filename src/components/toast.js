import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { commonStyles } from '../theme/commonStyles.js';
import { createStyleHook } from '../theme/createStyleHook.js';
import { radius, size, spacing } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { TONE_ICONS } from './Banner.js';
import { Icon } from './Icon.js';

/** Puts the toast below the header, whose buttons stay reachable. */
const HEADER_CLEARANCE = 64;

/** `tone` is 'success' or 'error'. */
export function showToast(message, tone = 'success') {
  Toast.show({ type: tone, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({ tone, message }) {
  const styles = useStyles();
  return (
    <View style={[commonStyles.row, styles.toast]}>
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <AppText variant="bodyStrong" style={commonStyles.shrink}>
        {message}
      </AppText>
    </View>
  );
}

const renderToast = ({ type, text1, isVisible }) =>
  isVisible ? <ToastMessage tone={type} message={text1} /> : null;

const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_CLEARANCE} />
  );
}

const useStyles = createStyleHook(colors => ({
  toast: {
    width: '92%',
    maxWidth: size.contentMaxWidth - 2 * spacing.gutter,
    padding: spacing.gutter,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.option,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
}));
