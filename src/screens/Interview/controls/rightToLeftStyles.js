import { StyleSheet } from 'react-native';

export const rightToLeftStyles = StyleSheet.create({
  text: { textAlign: 'right', writingDirection: 'rtl' },
  row: { flexDirection: 'row-reverse' },
});
