import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Icon } from '../../../../components/Icon.js';
import { Touchable } from '../../../../components/Touchable.js';
import { commonStyles } from '../../../../theme/commonStyles.js';
import { createStyleHook } from '../../../../theme/createStyleHook.js';
import { size, spacing } from '../../../../theme/tokens.js';
import { RadioMark } from '../../controls/SelectionMark.js';
import { SurveyText } from '../../controls/SurveyText.js';
import { ScrollTarget } from '../../scrolling/ScrollTarget.js';

const MatrixCell = memo(function MatrixCell({
  rowIndex,
  rowLabel,
  column,
  width,
  isSelected,
  onPress,
}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={`${rowLabel}: ${column.label}`}
      aria-checked={isSelected}
      onPress={() => onPress(rowIndex, column.id, isSelected)}
      style={[styles.cell, { width }]}
    >
      <RadioMark isSelected={isSelected} />
    </Touchable>
  );
});

/**
 * A label above its cells. The animated `pinnedStyle` keeps the label in view
 * as the cells scroll; with `showsAnswer` it also names the selected column.
 * The row scrolls into view unless `scrollTargetProps` is null.
 */
export const MatrixRow = memo(function MatrixRow({
  rowIndex,
  label,
  columns,
  columnWidth,
  gridWidth,
  pinnedStyle,
  selectedId,
  isMissing,
  showsAnswer,
  scrollTargetProps,
  onPressCell,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedColumn = columns.find(column => column.id === selectedId);

  return (
    <ScrollTarget
      isActive={scrollTargetProps !== null}
      {...scrollTargetProps}
      style={[rowIndex > 0 && styles.divider, isMissing && styles.missing]}
    >
      <Animated.View
        style={[styles.heading, { width: gridWidth }, pinnedStyle]}
      >
        <View
          accessible
          aria-label={
            isMissing ? t('interview.matrix.missingRow', { label }) : label
          }
          style={styles.labelRow}
        >
          <SurveyText variant="bodyStrong" style={commonStyles.fill}>
            {label}
          </SurveyText>
          {isMissing && <Icon name="alert-circle" size={20} color="error" />}
        </View>
        {showsAnswer && (
          <SurveyText
            variant="captionStrong"
            color={getAnswerColor(selectedColumn, isMissing)}
            numberOfLines={1}
          >
            {selectedColumn?.label ?? t('interview.matrix.notAnswered')}
          </SurveyText>
        )}
      </Animated.View>
      <View role="radiogroup" style={styles.cells}>
        {columns.map(column => (
          <MatrixCell
            key={column.id}
            rowIndex={rowIndex}
            rowLabel={label}
            column={column}
            width={columnWidth}
            isSelected={column === selectedColumn}
            onPress={onPressCell}
          />
        ))}
      </View>
    </ScrollTarget>
  );
});

function getAnswerColor(selectedColumn, isMissing) {
  if (isMissing) {
    return 'error';
  }
  return selectedColumn ? 'accent' : 'textSecondary';
}

const useStyles = createStyleHook(colors => ({
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  missing: { backgroundColor: colors.errorTint },
  heading: { paddingHorizontal: spacing.gutter, paddingTop: 10 },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  cells: { flexDirection: 'row' },
  cell: {
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
