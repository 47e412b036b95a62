import { FlashList } from '@shopify/flash-list';
import { ScrollView } from 'react-native-actions-sheet';
import { SHARED_LIST_PROPS } from './List.js';

/** A virtualized list that fills the rest of a tall Sheet. */
export function SheetList(props) {
  return (
    <FlashList
      {...SHARED_LIST_PROPS}
      renderScrollComponent={ScrollView}
      {...props}
    />
  );
}
