import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/tokens.js';
import { useToneFill } from '../theme/useToneFill.js';
import { Icon } from './Icon.js';

const ICON_SIZES = { medium: 22, large: 30, huge: 38 };

export function IconTile({ icon, tone = 'accent', size = 'medium' }) {
  return (
    <View style={[styles.tile, styles[size], useToneFill(tone)]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  medium: { width: 44, height: 44, borderRadius: radius.button },
  large: { width: 56, height: 56, borderRadius: radius.option },
  huge: { width: 80, height: 80, borderRadius: radius.sheet },
});
