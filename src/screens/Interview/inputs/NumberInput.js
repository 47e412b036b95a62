import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { TextField } from '../../../components/TextField.js';
import { Touchable } from '../../../components/Touchable.js';
import { changeInput } from '../../../controllers/interviewInput.js';
import { getNumberChoices } from '../../../core/index.js';
import { commonStyles } from '../../../theme/commonStyles.js';
import { createStyleHook } from '../../../theme/createStyleHook.js';
import { radius, size, spacing, typography } from '../../../theme/tokens.js';
import { useAnswerNumberFormatter } from '../answers/useAnswerNumberFormatter.js';
import { ClearAnswerButton } from '../controls/ClearAnswerButton.js';
import { describeLimits } from '../controls/describeLimits.js';
import { InputError } from '../controls/InputError.js';
import { QuestionLayout } from '../controls/QuestionLayout.js';
import { useAutoFocus } from '../controls/useAutoFocus.js';
import { ScrollTarget } from '../scrolling/ScrollTarget.js';
import { useFocusState } from '../scrolling/useFocusState.js';
import { NumberChoices } from './number/NumberChoices.js';
import { getNumberKeyboard, toggleSign } from './number/numberKeyboard.js';

/** The field's type is large to begin with, and must fit ten digits. */
const MAX_FONT_SCALE = 1.4;

function useInstruction({ isInteger, numberMin: min, numberMax: max }) {
  const { t } = useTranslation();
  const formatNumber = useAnswerNumberFormatter();
  const limits = describeLimits(t, 'number', { min, max }, formatNumber);
  return isInteger
    ? `${t('interview.number.wholeNumber')} ${limits}`.trim()
    : limits;
}

function SignButton({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('interview.number.changeSign')}
      onPress={onPress}
      style={styles.signButton}
    >
      <AppText
        variant="cardTitle"
        color="accent"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        +/−
      </AppText>
    </Touchable>
  );
}

export function NumberInput({ question, input, error }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const [isFocused, focusProps] = useFocusState();
  const { keyboardType, hasSignButton } = getNumberKeyboard(question);
  const text = input.value ?? '';
  const choices = getNumberChoices(question, text);
  const changeNumberInput = changes =>
    dispatch(changeInput(question.id, changes));

  return (
    <QuestionLayout question={question} instruction={useInstruction(question)}>
      <ScrollTarget
        isActive={isFocused}
        trigger={choices.length}
        style={commonStyles.stack}
      >
        <TextField
          aria-label={question.label}
          placeholder={t('interview.number.placeholder')}
          value={text}
          keyboardType={keyboardType}
          isInvalid={error !== null}
          autoFocus={useAutoFocus(question, input)}
          autoComplete="off"
          autoCorrect={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          inputStyle={[styles.input, text !== '' && styles.filledInput]}
          accessory={
            hasSignButton && (
              <SignButton
                onPress={() => changeNumberInput({ value: toggleSign(text) })}
              />
            )
          }
          onChangeText={value => changeNumberInput({ value })}
          {...focusProps}
        />
        {choices.length > 0 && (
          <NumberChoices
            numbers={choices}
            chosenNumber={input.chosenNumber}
            onChoose={chosenNumber => changeNumberInput({ chosenNumber })}
          />
        )}
      </ScrollTarget>
      <InputError question={question} error={error} />
      <ClearAnswerButton question={question} input={input} />
    </QuestionLayout>
  );
}

const useStyles = createStyleHook(colors => ({
  input: { minHeight: 70 },
  filledInput: {
    fontSize: typography.title.fontSize,
    fontWeight: typography.title.fontWeight,
  },
  signButton: {
    minWidth: size.control,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.gap,
    borderRadius: radius.field,
    backgroundColor: colors.accentTint,
  },
}));
