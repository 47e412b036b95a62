import { ActivityIndicator, StyleSheet, View } from 'react-native';

/** Hidden from screen readers. ActivityIndicator ignores `aria-*` on a phone. */
export function Spinner({ style, ...props }) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <ActivityIndicator {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { justifyContent: 'center' } });
