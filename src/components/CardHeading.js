import { View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText.js';
import { commonStyles } from '../theme/commonStyles.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';

export function CardHeading({ icon, tone, title, subtitle, hasChevron }) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={commonStyles.row}>
      {icon && !hasLargeText ? <IconTile icon={icon} tone={tone} /> : null}
      <View style={commonStyles.fill}>
        <AppText variant="cardTitle">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {hasChevron ? (
        <Icon name="chevron-forward" size={20} color="outline" />
      ) : null}
    </View>
  );
}
