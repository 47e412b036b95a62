import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../theme/commonStyles.js';
import { radius } from '../theme/tokens.js';
import { useToneFill } from '../theme/useToneFill.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

export function Pill({ label, icon, tone = 'neutral' }) {
  return (
    <View style={[styles.pill, useToneFill(tone)]}>
      {icon ? <Icon name={icon} size={14} color={tone} /> : null}
      <AppText variant="pill" color={tone} style={commonStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.card,
  },
});
