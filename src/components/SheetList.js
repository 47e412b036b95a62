import { FlashList } from '@shopify/flash-list';
import { ScrollView } from 'react-native-actions-sheet';
import { NO_SCROLL_ANCHORING } from './List.js';

/** A virtualized list that fills the rest of a tall Sheet. */
export function SheetList(props) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      renderScrollComponent={ScrollView}
      {...props}
    />
  );
}
