import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { Sheet, useSheet } from '../../components/Sheet.js';
import { Touchable } from '../../components/Touchable.js';
import { setPreferences } from '../../controllers/preferences.js';
import { selectPreferences } from '../../redux/deviceSlice.js';
import { commonStyles } from '../../theme/commonStyles.js';
import { createStyleHook } from '../../theme/createStyleHook.js';
import { radius, size, spacing } from '../../theme/tokens.js';

/** Edits the preference `name`. `labels` maps each of its values to its text. */
export function PreferenceRow({ name, icon, title, note, labels }) {
  const dispatch = useDispatch();
  const styles = useStyles();
  const currentValue = useSelector(state => selectPreferences(state)[name]);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={labels[currentValue]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={title} style={styles.choices}>
            {Object.entries(labels).map(([value, label]) => (
              <Choice
                key={value}
                label={label}
                isChecked={value === currentValue}
                onSelect={() => dispatch(setPreferences({ [name]: value }))}
              />
            ))}
          </View>
          {note ? (
            <AppText variant="caption" color="textSecondary">
              {note}
            </AppText>
          ) : null}
        </Sheet>
      )}
    </>
  );
}

function Choice({ label, isChecked, onSelect }) {
  const styles = useStyles();
  const { close } = useSheet();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => close(onSelect)}
      style={[commonStyles.row, styles.choice, isChecked && styles.checked]}
    >
      <Icon
        name={isChecked ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isChecked ? 'accent' : 'outline'}
      />
      <AppText
        variant={isChecked ? 'optionStrong' : 'option'}
        style={commonStyles.fill}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  choices: { gap: spacing.sm },
  choice: {
    minHeight: size.control,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.option,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
