import partition from 'lodash-es/partition.js';
import uniq from 'lodash-es/uniq.js';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText.js';
import { List } from '../../../../components/List.js';
import { ListGap } from '../../../../components/ListGap.js';
import { SearchField } from '../../../../components/SearchField.js';
import { createLabelSearch } from '../../../../core/index.js';
import { size, spacing } from '../../../../theme/tokens.js';
import { ClearAnswerButton } from '../../controls/ClearAnswerButton.js';
import { InputError } from '../../controls/InputError.js';
import { getItemId } from '../../controls/labelledItems.js';
import { QuestionPrompt } from '../../controls/QuestionPrompt.js';
import { ScrollTarget } from '../../scrolling/ScrollTarget.js';
import { ScrollViewport } from '../../scrolling/ScrollViewport.js';
import { useFocusState } from '../../scrolling/useFocusState.js';

/** Keeps the Other row's text field from being recycled as a plain row. */
const getOptionType = option => (option.isOther ? 'other' : 'plain');

/**
 * Options selected when the query last changed (or the question opened) are
 * listed first. The order then holds, so that no row moves under a finger.
 */
function useOptionSearch(options, selectedIds) {
  const [filter, setFilter] = useState({ query: '', pinnedIds: selectedIds });
  const search = useMemo(() => createLabelSearch(options), [options]);

  const { matchCount, rows } = useMemo(() => {
    const matches = search(filter.query);
    const otherOptions = options.filter(option => option.isOther);
    return {
      matchCount: matches.length,
      rows: partition(uniq([...matches, ...otherOptions]), option =>
        filter.pinnedIds.includes(option.id),
      ).flat(),
    };
  }, [filter, options, search]);

  return {
    query: filter.query,
    setQuery: query => setFilter({ query, pinnedIds: selectedIds }),
    matchCount,
    rows,
  };
}

export function SearchableChoiceList({
  question,
  input,
  listError,
  otherTextError,
  instruction,
  options,
  selectedIds,
  renderOption,
}) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [isSearchFocused, focusProps] = useFocusState();
  const { query, setQuery, matchCount, rows } = useOptionSearch(
    options,
    selectedIds,
  );
  const scrollTo = useCallback(
    params => listRef.current?.scrollToOffset(params),
    [],
  );

  // The Other row may be outside the rendered range.
  const otherOption = options.find(
    option => option.isOther && selectedIds.includes(option.id),
  );
  useEffect(() => {
    if (otherTextError) {
      listRef.current.scrollToItem({ item: otherOption, viewPosition: 1 });
    }
  }, [otherOption, otherTextError]);

  function getSummary() {
    if (matchCount === 0) {
      return t('interview.choice.noMatches');
    }
    return selectedIds.length > 0
      ? t('interview.choice.selectedCount', { count: selectedIds.length })
      : t('interview.choice.optionCount', { count: matchCount });
  }

  const header = (
    <>
      <QuestionPrompt question={question} instruction={instruction} />
      <ScrollTarget isActive={isSearchFocused} marginBottom={Infinity}>
        <SearchField value={query} onChangeText={setQuery} {...focusProps} />
      </ScrollTarget>
      <View style={styles.summary}>
        <View style={styles.summaryText}>
          {listError ? (
            <InputError question={question} error={listError} />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {getSummary()}
            </AppText>
          )}
        </View>
        <ClearAnswerButton question={question} input={input} />
      </View>
    </>
  );

  return (
    <ScrollViewport scrollTo={scrollTo}>
      {recordOffset => (
        <List
          ref={listRef}
          data={rows}
          keyExtractor={getItemId}
          getItemType={getOptionType}
          renderItem={({ item }) => renderOption(item)}
          ItemSeparatorComponent={ListGap}
          ListHeaderComponent={header}
          contentContainerStyle={styles.content}
          onScroll={recordOffset}
        />
      )}
    </ScrollViewport>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  summary: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  summaryText: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '35%',
    paddingVertical: spacing.sm,
  },
});
