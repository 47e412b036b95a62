import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useHasLargeText } from '../hooks/useHasLargeText.js';
import { commonStyles } from '../theme/commonStyles.js';
import { radius, size, spacing } from '../theme/tokens.js';
import { useToneFill } from '../theme/useToneFill.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';

export const TONE_ICONS = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning-outline',
  error: 'alert-circle',
  neutral: 'information-circle-outline',
};

/** `detail` is technical text for the office. `action` holds Button props. */
export function Banner({
  tone = 'accent',
  icon = TONE_ICONS[tone],
  title,
  message,
  detail,
  action,
  onDismiss,
  isAnnounced = tone === 'error',
  children,
}) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  useAnnouncement(isAnnounced && [title, message].filter(Boolean).join('. '));
  return (
    <View style={[styles.banner, useToneFill(tone)]}>
      <View style={commonStyles.row}>
        {!hasLargeText && <Icon name={icon} color={tone} />}
        <View
          accessible
          role={isAnnounced ? 'alert' : undefined}
          style={commonStyles.fill}
        >
          {title ? (
            <AppText variant="label" color={tone}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="caption" color={tone}>
              {message}
            </AppText>
          ) : null}
          {detail ? (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={3}
              style={styles.detail}
            >
              {detail}
            </AppText>
          ) : null}
        </View>
        {onDismiss ? (
          <IconButton
            icon="close"
            color={tone}
            label={t('common.dismiss')}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        ) : null}
      </View>
      {children}
      {action ? (
        <Button variant="outlined" style={styles.action} {...action} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.gap,
    paddingHorizontal: 14,
    paddingVertical: spacing.gap,
    borderRadius: radius.option,
  },
  detail: { marginTop: spacing.xs },
  dismiss: { margin: -spacing.sm },
  action: { minHeight: size.touchTarget, borderWidth: 0 },
});
