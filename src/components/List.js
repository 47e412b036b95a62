import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { commonStyles } from '../theme/commonStyles.js';
import { spacing } from '../theme/tokens.js';
import { useContentBottomPadding } from './Screen.js';

export const SHARED_LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // FlashList would otherwise scroll to hide content inserted at the top.
  maintainVisibleContentPosition: { disabled: true },
  // The default mounts 2 visible rows per layout pass, all before the first frame.
  overrideProps: { initialDrawBatchSize: 16 },
};

/**
 * The padded, virtualized column of a screen. A list that holds text fields
 * passes `renderScrollComponent={FormScrollView}`.
 */
export function List({ contentContainerStyle, ...props }) {
  return (
    <FlashList
      {...SHARED_LIST_PROPS}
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
