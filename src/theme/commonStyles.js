import { StyleSheet } from 'react-native';
import { size, spacing } from './tokens.js';

const column = {
  width: '100%',
  maxWidth: size.contentMaxWidth,
  alignSelf: 'center',
};

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  centeredText: { textAlign: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  stack: { gap: spacing.gap },
  column,
  content: { ...column, padding: spacing.gutter, gap: spacing.gap },
});
