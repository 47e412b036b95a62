import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { IconTile } from './IconTile.js';

/** `detail` is technical text for the office. `action` holds Button props. */
export function EmptyState({ icon, tone, title, message, detail, action }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="huge" />
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {detail ? (
        <AppText
          selectable
          variant="caption"
          color="textSecondary"
          style={styles.text}
        >
          {detail}
        </AppText>
      ) : null}
      {action ? (
        <Button variant="tinted" style={styles.action} {...action} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  action: { maxWidth: '100%', marginTop: spacing.xs, paddingHorizontal: 20 },
});
