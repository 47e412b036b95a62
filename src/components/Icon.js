import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useAppTheme } from '../theme/useAppTheme.js';

/** A decorative Ionicons glyph. `color` is a theme color name. */
export function Icon({ name, size = 22, color = 'text', style }) {
  const { colors } = useAppTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
