import { useCallback, useState } from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { ScrollTarget } from '../../scrolling/ScrollTarget.js';
import { HANDLE_WIDTH, RankingRow } from './RankingRow.js';

/** Only the handles start a drag; elsewhere a swipe scrolls the question. */
const DRAG_AREA = { left: 0, width: HANDLE_WIDTH };

/** Below the scroller's own threshold, so that the drag wins. */
const DRAG_ACTIVATION_DISTANCE = 2;

/** The order is reported when the row settles, which must be before Continue. */
const SETTLE_SPRING = { mass: 0.2, stiffness: 900, damping: 30 };

/** The space kept around a moving row. Restoring it scrolls a long list. */
const MOVING_ROW_MARGIN = 72;

const getRowKey = row => row.option.id;

/**
 * Rows of `{ option, index }` inside the question's scroller, whose position
 * is the shared value `scrollOffset`. `onMove` takes the old and new index.
 */
export function RankingList({ rows, isRanked, scrollOffset, onMove }) {
  const [dropIndex, setDropIndex] = useState(null);

  const renderRow = useCallback(
    ({ item: { option, index }, drag, isActive }) => (
      <ScrollTarget
        isActive={isActive && dropIndex !== null}
        trigger={dropIndex}
        marginTop={MOVING_ROW_MARGIN}
        marginBottom={MOVING_ROW_MARGIN}
      >
        <RankingRow
          label={option.label}
          index={index}
          isLast={index === rows.length - 1}
          isRanked={isRanked}
          isDragged={isActive}
          onDragStart={drag}
          onMove={onMove}
        />
      </ScrollTarget>
    ),
    [dropIndex, isRanked, onMove, rows.length],
  );

  function handleDragEnd({ from, to }) {
    setDropIndex(null);
    if (from !== to) {
      onMove(from, to);
    }
  }

  return (
    <DraggableFlatList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      initialNumToRender={rows.length}
      // Turns off the list's own scrolling and its gesture handler.
      scrollEnabled={false}
      enabled={false}
      outerScrollOffset={scrollOffset}
      dragHitSlop={DRAG_AREA}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      animationConfig={SETTLE_SPRING}
      onPlaceholderIndexChange={setDropIndex}
      onDragEnd={handleDragEnd}
    />
  );
}
