import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens.js';

/** Lays out CountTiles, which stretch to the height of their line. */
export function TileRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
