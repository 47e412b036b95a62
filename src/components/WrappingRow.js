import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens.js';

/** Lays out pills or count tiles, on as many lines as they need. */
export function WrappingRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
