import { View } from 'react-native';
import { commonStyles } from '../theme/commonStyles.js';

/** Stacks `children` above a List's first item, and takes no room when empty. */
export function ListHeader({ children }) {
  return (
    <View style={commonStyles.stack}>
      {children}
      {/* Adds the last gap only when a child has rendered something. */}
      <View />
    </View>
  );
}
