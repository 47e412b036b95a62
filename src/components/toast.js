import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useReducedMotion } from '../hooks/useReducedMotion.js';
import { commonStyles } from '../theme/commonStyles.js';
import { createStyleHook } from '../theme/createStyleHook.js';
import { radius, size, spacing } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { TONE_ICONS } from './Banner.js';
import { Icon } from './Icon.js';

/** Puts the toast above a screen's footer, whose button stays reachable. */
const FOOTER_CLEARANCE = size.control + 3 * spacing.gap;
const VISIBLE_MS = { success: 3000, error: 6000 };
const NO_ANIMATION = { type: 'timing', duration: 0 };

/** `tone` is 'success' or 'error'. */
export function showToast(message, tone = 'success') {
  Toast.show({ type: tone, text1: message, visibilityTime: VISIBLE_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({ tone, message }) {
  const styles = useStyles();
  return (
    <Pressable
      role="status"
      onPress={() => Toast.hide()}
      style={[commonStyles.row, styles.toast]}
    >
      <Icon name={TONE_ICONS[tone]} color="card" />
      <AppText variant="bodyStrong" color="card" style={commonStyles.shrink}>
        {message}
      </AppText>
    </Pressable>
  );
}

const renderToast = ({ type, text1, isVisible }) =>
  isVisible ? <ToastMessage tone={type} message={text1} /> : null;

const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + FOOTER_CLEARANCE}
      animationConfig={useReducedMotion() ? NO_ANIMATION : undefined}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  toast: {
    width: '92%',
    maxWidth: size.contentMaxWidth - 2 * spacing.gutter,
    padding: spacing.gutter,
    backgroundColor: colors.text,
    borderRadius: radius.option,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
}));
