import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { AppText } from './AppText.js';

export function SectionTitle({ children }) {
  return (
    <AppText
      role="heading"
      variant="label"
      color="textSecondary"
      style={styles.title}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
