import { size, spacing } from '../../../../theme/tokens.js';

/** The approximate width of a character of a column label. */
const CHARACTER_WIDTH = 7.2;
const PREFERRED_LINE_COUNT = 3;

function getLabelWidth(label, fontScale) {
  const lineLength = Math.max(
    label.length / PREFERRED_LINE_COUNT,
    ...label.split(/\s+/).map(word => word.length),
  );
  return lineLength * CHARACTER_WIDTH * fontScale + spacing.sm;
}

/**
 * The width of each column of a grid that is `gridWidth` wide. Columns that do
 * not all fit are sized so that the edge cuts one, which shows that more follow.
 */
export function getColumnWidth(labels, gridWidth, fontScale) {
  const minWidth = Math.max(
    size.touchTarget,
    ...labels.map(label => getLabelWidth(label, fontScale)),
  );
  if (minWidth * labels.length <= gridWidth) {
    return gridWidth / labels.length;
  }
  const wholeColumnCount = Math.max(1, Math.floor(gridWidth / minWidth - 0.5));
  return gridWidth / (wholeColumnCount + 0.5);
}
