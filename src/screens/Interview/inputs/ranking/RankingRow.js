import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../../components/Icon.js';
import { IconButton } from '../../../../components/IconButton.js';
import { createStyleHook } from '../../../../theme/createStyleHook.js';
import { radius, spacing } from '../../../../theme/tokens.js';
import { NumberBadge } from '../../controls/NumberBadge.js';
import { SurveyText } from '../../controls/SurveyText.js';

export const HANDLE_WIDTH = 72;

/** At normal text size. The arrows wrap below a label that has less room. */
const MIN_LABEL_WIDTH = 104;

const claimTouch = () => true;

/** `onMove` takes the row's index and its new index. */
export const RankingRow = memo(function RankingRow({
  label,
  index,
  isLast,
  isRanked,
  isDragged,
  onDragStart,
  onMove,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.spacing}>
      <View style={[styles.card, isDragged && styles.draggedCard]}>
        <View
          accessible
          aria-label={t('interview.ranking.rank', { label, rank: index + 1 })}
          style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}
        >
          <SurveyText variant="option">{label}</SurveyText>
        </View>
        <View style={styles.arrows}>
          <IconButton
            icon="chevron-up"
            label={t('interview.ranking.moveUp', { label })}
            isDisabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <IconButton
            icon="chevron-down"
            label={t('interview.ranking.moveDown', { label })}
            isDisabled={isLast}
            onPress={() => onMove(index, index + 1)}
          />
        </View>
      </View>
      {/* Covers the gap too: a drag that lifts no row would offset the next. */}
      <View
        aria-hidden
        testID="ranking-handle"
        style={styles.handle}
        onStartShouldSetResponder={claimTouch}
        onResponderGrant={onDragStart}
      >
        <Icon name="reorder-two" color={isDragged ? 'accent' : 'outline'} />
        <NumberBadge number={index + 1} isFilled={isRanked} />
      </View>
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  spacing: { paddingVertical: spacing.xs },
  card: {
    minHeight: 58,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingLeft: HANDLE_WIDTH,
    borderWidth: 1,
    borderRadius: radius.option,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  draggedCard: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: HANDLE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingLeft: spacing.xs,
  },
  label: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  arrows: { flexDirection: 'row' },
}));
