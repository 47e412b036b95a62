import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { TextField } from '../../../components/TextField.js';
import { changeInput } from '../../../controllers/interviewInput.js';
import { countCharacters } from '../../../core/index.js';
import { useIsCompact } from '../../../hooks/useIsCompact.js';
import { spacing } from '../../../theme/tokens.js';
import { ClearAnswerButton } from '../controls/ClearAnswerButton.js';
import { InputError } from '../controls/InputError.js';
import { isRightToLeft } from '../controls/isRightToLeft.js';
import { QuestionLayout } from '../controls/QuestionLayout.js';
import { rightToLeftStyles } from '../controls/rightToLeftStyles.js';
import { useAutoFocus } from '../controls/useAutoFocus.js';
import { ScrollTarget } from '../scrolling/ScrollTarget.js';
import { useFocusState } from '../scrolling/useFocusState.js';

export function OpenTextInput({ question, input, error }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isCompact = useIsCompact();
  const [isFocused, focusProps] = useFocusState();
  const { maxLength } = question;
  const text = input.value ?? '';
  const length = countCharacters(text);
  const isTooLong = length > maxLength;

  return (
    <QuestionLayout question={question}>
      <ScrollTarget isActive={isFocused} style={styles.field}>
        <TextField
          multiline
          aria-label={question.label}
          placeholder={t('interview.typeAnswer')}
          value={text}
          isInvalid={isTooLong || error !== null}
          autoFocus={useAutoFocus(question, input)}
          autoComplete="off"
          inputStyle={[
            isCompact ? styles.compactInput : styles.input,
            isRightToLeft(text || question.label) && rightToLeftStyles.text,
          ]}
          onChangeText={value => dispatch(changeInput(question.id, { value }))}
          {...focusProps}
        />
        <AppText
          variant="caption"
          color={isTooLong ? 'error' : 'textSecondary'}
          aria-label={t('interview.text.counterLabel', { length, maxLength })}
          style={styles.counter}
        >
          {t('interview.text.counter', { length, maxLength })}
        </AppText>
      </ScrollTarget>
      <InputError question={question} error={error} />
      <ClearAnswerButton question={question} input={input} />
    </QuestionLayout>
  );
}

// A field of fixed height fits above the keyboard and scrolls to its own caret.
const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: { height: 160 },
  compactInput: { height: 120 },
  counter: { alignSelf: 'flex-end' },
});
