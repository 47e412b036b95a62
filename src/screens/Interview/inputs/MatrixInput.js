import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { FieldError } from '../../../components/FieldError.js';
import { selectMatrixCell } from '../../../controllers/interviewInput.js';
import { createStyleHook } from '../../../theme/createStyleHook.js';
import { radius, spacing } from '../../../theme/tokens.js';
import { useErrorFormatter } from '../answers/useErrorFormatter.js';
import { ClearAnswerButton } from '../controls/ClearAnswerButton.js';
import { InputError } from '../controls/InputError.js';
import { disambiguateLabels } from '../controls/labelledItems.js';
import { QuestionPrompt } from '../controls/QuestionPrompt.js';
import { QuestionScrollView } from '../scrolling/QuestionScrollView.js';
import { useContentWidth } from '../useContentWidth.js';
import { getColumnWidth } from './matrix/getColumnWidth.js';
import { MatrixHeader, MAX_HEADER_FONT_SCALE } from './matrix/MatrixHeader.js';
import { MatrixRow } from './matrix/MatrixRow.js';

const GRID_BORDER_WIDTH = 1;
const STICKY_HEADER_INDICES = [1];
/** The space to show below a missing row, for the message after the last one. */
const ERROR_MESSAGE_HEIGHT = 48;
/** A row with a one-line label. */
const MIN_ROW_HEIGHT = 80;
/** The screen's header and footer, the progress bar, the prompt and the columns. */
const MIN_RESERVED_HEIGHT = 290;

function useGridLayout(question) {
  const { width, fontScale } = useContentWidth();
  return useMemo(() => {
    const columns = disambiguateLabels(question.options);
    const gridWidth = width - 2 * GRID_BORDER_WIDTH;
    const columnWidth = getColumnWidth(
      columns.map(column => column.label),
      gridWidth,
      Math.min(fontScale, MAX_HEADER_FONT_SCALE),
    );
    const isScrollable = Math.floor(columnWidth * columns.length) > gridWidth;
    return { columns, columnWidth, gridWidth, isScrollable };
  }, [fontScale, question, width]);
}

/** Returns the rows that can be visible in the first render, and then all. */
function useDeferredRows(rows) {
  const { height } = useWindowDimensions();
  const visibleRowCount = Math.ceil(
    (height - MIN_RESERVED_HEIGHT) / MIN_ROW_HEIGHT,
  );
  return rows.slice(0, useDeferredValue(rows.length, visibleRowCount));
}

function useInstruction(question, input, isScrollable) {
  const { t } = useTranslation();
  return [
    question.required
      ? t('interview.matrix.answerEveryRow')
      : t('interview.matrix.answerAnyRow'),
    isScrollable && t('interview.matrix.swipe'),
    t('interview.matrix.answeredCount', {
      answeredCount: Object.keys(input.value ?? {}).length,
      rowCount: question.rows.length,
    }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function MatrixInput({ question, input, error }) {
  const dispatch = useDispatch();
  const styles = useStyles();
  const formatError = useErrorFormatter();
  const { isScrollable, ...layout } = useGridLayout(question);
  const instruction = useInstruction(question, input, isScrollable);
  const rows = useDeferredRows(question.rows);
  const [headerHeight, setHeaderHeight] = useState(0);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.x);
  });
  const pinnedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollOffset.get() }],
  }));
  const measureHeader = useCallback(
    event => setHeaderHeight(event.nativeEvent.layout.height),
    [],
  );

  // A row of an optional matrix is cleared by pressing its selected cell.
  const pressCell = useCallback(
    (rowIndex, optionId, isSelected) => {
      const nextId = isSelected && !question.required ? null : optionId;
      dispatch(selectMatrixCell(question.id, rowIndex, nextId));
    },
    [dispatch, question],
  );

  const isIncomplete = error?.code === 'matrixIncomplete';
  const missingIndexes = isIncomplete ? error.params.rowIndexes : [];
  const scrollTargetProps = {
    trigger: error,
    marginTop: headerHeight,
    marginBottom: ERROR_MESSAGE_HEIGHT,
  };

  return (
    <QuestionScrollView stickyHeaderIndices={STICKY_HEADER_INDICES}>
      <QuestionPrompt question={question} instruction={instruction} />
      <MatrixHeader
        columns={layout.columns}
        columnWidth={layout.columnWidth}
        scrollOffset={scrollOffset}
        onLayout={measureHeader}
      />
      <View style={styles.body}>
        <Animated.ScrollView
          horizontal
          bounces={false}
          overScrollMode="never"
          scrollEnabled={isScrollable}
          scrollEventThrottle={16}
          onScroll={handleScroll}
        >
          <View>
            {rows.map((label, rowIndex) => (
              <MatrixRow
                key={rowIndex}
                {...layout}
                rowIndex={rowIndex}
                label={label}
                pinnedStyle={pinnedStyle}
                selectedId={input.value?.[rowIndex]}
                isMissing={missingIndexes.includes(rowIndex)}
                showsAnswer={isScrollable}
                scrollTargetProps={
                  rowIndex === missingIndexes[0] ? scrollTargetProps : null
                }
                onPressCell={pressCell}
              />
            ))}
          </View>
        </Animated.ScrollView>
      </View>
      <View style={styles.footer}>
        {isIncomplete ? (
          <FieldError message={formatError(question, error)} />
        ) : (
          <InputError question={question} error={error} />
        )}
        <ClearAnswerButton question={question} input={input} />
      </View>
    </QuestionScrollView>
  );
}

const useStyles = createStyleHook(colors => ({
  body: {
    overflow: 'hidden',
    borderWidth: GRID_BORDER_WIDTH,
    borderTopWidth: 0,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  footer: { gap: spacing.gap, marginTop: spacing.gap },
}));
