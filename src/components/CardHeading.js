import { View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText.js';
import { commonStyles } from '../theme/commonStyles.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';
import { TitleBlock } from './TitleBlock.js';

/** An icon tile, a title and subtitle, and the icon of what a press does. */
export function CardHeading({
  icon,
  tone,
  title,
  subtitle,
  variant = 'cardTitle',
  trailingIcon,
}) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={commonStyles.row}>
      {icon && !hasLargeText ? <IconTile icon={icon} tone={tone} /> : null}
      <TitleBlock
        title={title}
        subtitle={subtitle}
        variant={variant}
        style={commonStyles.fill}
      />
      {trailingIcon ? (
        <Icon
          name={trailingIcon}
          size={20}
          color={trailingIcon === 'chevron-forward' ? 'outline' : 'accent'}
        />
      ) : null}
    </View>
  );
}
