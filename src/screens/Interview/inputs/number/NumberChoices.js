import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../../components/AppText.js';
import { Icon } from '../../../../components/Icon.js';
import { Touchable } from '../../../../components/Touchable.js';
import { formatPlainNumber } from '../../../../core/index.js';
import { useAnnouncement } from '../../../../hooks/useAnnouncement.js';
import { createStyleHook } from '../../../../theme/createStyleHook.js';
import { radius, size, spacing } from '../../../../theme/tokens.js';

/** At normal text size. Choices that have less room are stacked. */
const MIN_CHOICE_WIDTH = 110;

function NumberChoice({ number, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.choice,
        isSelected && styles.selectedChoice,
        { flexBasis: MIN_CHOICE_WIDTH * fontScale },
      ]}
    >
      <View style={styles.number}>
        {isSelected && <Icon name="checkmark" size={20} color={color} />}
        <AppText variant="cardTitle" color={color}>
          {formatPlainNumber(number)}
        </AppText>
      </View>
      {!Number.isInteger(number) && (
        <AppText variant="caption" color={color}>
          {t('interview.number.withDecimals')}
        </AppText>
      )}
    </Touchable>
  );
}

/** Asks which of `numbers` an ambiguous text such as "50.000" means. */
export function NumberChoices({ numbers, chosenNumber, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t('interview.number.whichNumber');
  useAnnouncement(title);

  return (
    <View style={styles.panel}>
      <AppText variant="button" color="warning">
        {title}
      </AppText>
      <View role="radiogroup" style={styles.choices}>
        {numbers.map(number => (
          <NumberChoice
            key={number}
            number={number}
            isSelected={number === chosenNumber}
            onPress={() => onChoose(number)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  panel: {
    gap: spacing.gap,
    padding: 14,
    borderRadius: radius.option,
    backgroundColor: colors.warningTint,
  },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  selectedChoice: { backgroundColor: colors.primary },
  number: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
