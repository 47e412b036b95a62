import range from 'lodash-es/range.js';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Touchable } from '../../../components/Touchable.js';
import { changeInput } from '../../../controllers/interviewInput.js';
import { createStyleHook } from '../../../theme/createStyleHook.js';
import { radius, size, spacing } from '../../../theme/tokens.js';
import { useAnswerNumberFormatter } from '../answers/useAnswerNumberFormatter.js';
import { ClearAnswerButton } from '../controls/ClearAnswerButton.js';
import { describeLimits } from '../controls/describeLimits.js';
import { InputError } from '../controls/InputError.js';
import { QuestionLayout } from '../controls/QuestionLayout.js';
import { useContentWidth } from '../useContentWidth.js';

const TRACK_BORDER_WIDTH = 1;
const TRACK_PADDING = spacing.xs;
const DIGIT_WIDTH = 14;

/** Spreads the points evenly over as few rows as the touch target allows. */
function useSegmentWidth(labels) {
  const { width, fontScale } = useContentWidth();
  const trackWidth = width - 2 * (TRACK_PADDING + TRACK_BORDER_WIDTH);
  const digitCount = Math.max(...labels.map(label => label.length));
  const minWidth = Math.max(
    size.touchTarget,
    digitCount * DIGIT_WIDTH * fontScale + spacing.sm,
  );
  const maxColumnCount = Math.max(1, Math.floor(trackWidth / minWidth));
  const rowCount = Math.ceil(labels.length / maxColumnCount);
  return Math.floor(trackWidth / Math.ceil(labels.length / rowCount));
}

const Segment = memo(function Segment({
  point,
  label,
  width,
  isSelected,
  onSelect,
}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(point)}
      style={[styles.segment, isSelected && styles.selected, { width }]}
    >
      <AppText variant="heading" color={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
});

export function ScaleInput({ question, input, error }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const formatNumber = useAnswerNumberFormatter();
  const { scaleMin: min, scaleMax: max } = question;
  const points = range(min, max + 1);
  const labels = points.map(point => formatNumber(point));
  const segmentWidth = useSegmentWidth(labels);
  const selectPoint = useCallback(
    value => dispatch(changeInput(question.id, { value })),
    [dispatch, question.id],
  );

  return (
    <QuestionLayout
      question={question}
      instruction={describeLimits(t, 'number', { min, max }, formatNumber)}
    >
      <View role="radiogroup" style={[styles.track, error && styles.invalid]}>
        {points.map((point, index) => (
          <Segment
            key={point}
            point={point}
            label={labels[index]}
            width={segmentWidth}
            isSelected={point === input.value}
            onSelect={selectPoint}
          />
        ))}
      </View>
      <InputError question={question} error={error} />
      <ClearAnswerButton question={question} input={input} />
    </QuestionLayout>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: TRACK_PADDING,
    borderWidth: TRACK_BORDER_WIDTH,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
  segment: {
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.option,
  },
  selected: { backgroundColor: colors.primary },
}));
