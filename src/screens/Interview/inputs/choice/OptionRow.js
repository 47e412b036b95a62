import { memo } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../../components/Touchable.js';
import { commonStyles } from '../../../../theme/commonStyles.js';
import { createStyleHook } from '../../../../theme/createStyleHook.js';
import { radius, spacing } from '../../../../theme/tokens.js';
import { rightToLeftStyles } from '../../controls/rightToLeftStyles.js';
import { SelectionMark } from '../../controls/SelectionMark.js';
import { SurveyText } from '../../controls/SurveyText.js';

/** `onPress` takes the option id. `children` go inside the row's border. */
export const OptionRow = memo(function OptionRow({
  option,
  role,
  isSelected,
  isMirrored,
  onPress,
  children,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      <Touchable
        role={role}
        aria-label={option.label}
        aria-checked={isSelected}
        onPress={() => onPress(option.id)}
        style={[
          commonStyles.row,
          styles.row,
          isMirrored && rightToLeftStyles.row,
        ]}
      >
        <SelectionMark role={role} isSelected={isSelected} />
        <SurveyText
          variant="option"
          style={[commonStyles.fill, isMirrored && rightToLeftStyles.text]}
        >
          {option.label}
        </SurveyText>
      </Touchable>
      {children}
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  card: {
    borderWidth: 1,
    borderRadius: radius.option,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  row: {
    minHeight: 54,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
}));
