import { Pressable } from 'react-native';
import { commonStyles } from '../theme/commonStyles.js';

/** A Pressable with the button role and the shared pressed state. */
export function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && commonStyles.pressed]}
    />
  );
}
