import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { commonStyles } from '../theme/commonStyles.js';
import { spacing } from '../theme/tokens.js';
import { useContentBottomPadding } from './Screen.js';

/** FlashList would otherwise scroll to hide content inserted at the top. */
export const NO_SCROLL_ANCHORING = { disabled: true };

/**
 * The padded, virtualized column of a screen. A list that holds text fields
 * passes `renderScrollComponent={FormScrollView}`.
 */
export function List({ contentContainerStyle, ...props }) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...props}
      contentContainerStyle={[
        commonStyles.column,
        styles.content,
        useContentBottomPadding(),
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.gutter } });
