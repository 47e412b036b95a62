import { View } from 'react-native';
import { AppText } from './AppText.js';

/** A title in the type `variant`, above an optional subtitle. */
export function TitleBlock({ title, subtitle, variant, role, style }) {
  return (
    <View style={style}>
      <AppText role={role} variant={variant}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}
