import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { commonStyles } from '../../../theme/commonStyles.js';
import { spacing } from '../../../theme/tokens.js';
import { ScrollViewport } from './ScrollViewport.js';

/** The vertical scroller of a question. Its children may be `ScrollTarget`s. */
export function QuestionScrollView({ onScroll, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const scrollTo = useCallback(
    ({ offset, animated }) =>
      scrollViewRef.current?.scrollTo({ y: offset, animated }),
    [],
  );

  return (
    <ScrollViewport scrollTo={scrollTo}>
      {recordOffset => (
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[commonStyles.column, styles.content]}
          scrollEventThrottle={16}
          onScroll={event => {
            recordOffset(event);
            onScroll?.(event);
          }}
          {...scrollViewProps}
        />
      )}
    </ScrollViewport>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter, paddingTop: spacing.sm },
});
