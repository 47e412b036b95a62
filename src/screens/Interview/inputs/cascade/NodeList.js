import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/AppText.js';
import { Icon } from '../../../../components/Icon.js';
import { SearchField } from '../../../../components/SearchField.js';
import { useSheet } from '../../../../components/Sheet.js';
import { SheetList } from '../../../../components/SheetList.js';
import { Touchable } from '../../../../components/Touchable.js';
import { createLabelSearch } from '../../../../core/index.js';
import { commonStyles } from '../../../../theme/commonStyles.js';
import { createStyleHook } from '../../../../theme/createStyleHook.js';
import { size, spacing } from '../../../../theme/tokens.js';
import {
  disambiguateLabels,
  getItemId,
  needsSearch,
} from '../../controls/labelledItems.js';
import { SurveyText } from '../../controls/SurveyText.js';

const NodeRow = memo(function NodeRow({ node, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={node.label}
      aria-checked={isSelected}
      onPress={() => onPress(node)}
      style={[commonStyles.row, styles.row]}
    >
      <SurveyText
        variant={isSelected ? 'optionStrong' : 'option'}
        color={isSelected ? 'accent' : 'text'}
        style={commonStyles.fill}
      >
        {node.label}
      </SurveyText>
      {isSelected && <Icon name="checkmark" color="accent" />}
    </Touchable>
  );
});

/** The nodes of one level, inside a tall sheet, which closes on a selection. */
export function NodeList({ nodes, selectedId, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { close } = useSheet();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [initialIndex] = useState(() =>
    nodes.findIndex(node => node.id === selectedId),
  );
  const search = useMemo(
    () => createLabelSearch(disambiguateLabels(nodes)),
    [nodes],
  );
  const matches = useMemo(() => search(query), [query, search]);

  const selectNode = useCallback(
    node => {
      onSelect(node);
      close();
    },
    [close, onSelect],
  );
  const renderNode = useCallback(
    ({ item }) => (
      <NodeRow
        node={item}
        isSelected={item.id === selectedId}
        onPress={selectNode}
      />
    ),
    [selectNode, selectedId],
  );

  function changeQuery(text) {
    setQuery(text);
    listRef.current.scrollToTop();
  }

  return (
    <>
      {needsSearch(nodes) && (
        <SearchField value={query} onChangeText={changeQuery} />
      )}
      <SheetList
        ref={listRef}
        data={matches}
        keyExtractor={getItemId}
        renderItem={renderNode}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        ListEmptyComponent={
          <AppText color="textSecondary" style={styles.empty}>
            {t('interview.choice.noMatches')}
          </AppText>
        }
      />
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    minHeight: size.control,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.gap,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  empty: { paddingVertical: spacing.lg, textAlign: 'center' },
}));
