import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { TextField } from '../../../../components/TextField.js';
import { changeInput } from '../../../../controllers/interviewInput.js';
import { spacing } from '../../../../theme/tokens.js';
import { useErrorFormatter } from '../../answers/useErrorFormatter.js';
import { isRightToLeft } from '../../controls/isRightToLeft.js';
import { rightToLeftStyles } from '../../controls/rightToLeftStyles.js';
import { ScrollTarget } from '../../scrolling/ScrollTarget.js';
import { useFocusState } from '../../scrolling/useFocusState.js';
import { OptionRow } from './OptionRow.js';

function OtherTextField({ question, otherText, error, autoFocus }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const formatError = useErrorFormatter();
  const [isFocused, focusProps] = useFocusState();

  return (
    <ScrollTarget
      isActive={isFocused || error !== null}
      trigger={error}
      style={styles.field}
    >
      <TextField
        aria-label={t('interview.choice.otherText')}
        placeholder={t('interview.typeAnswer')}
        value={otherText}
        error={error && formatError(question, error)}
        autoFocus={autoFocus}
        autoComplete="off"
        enterKeyHint="done"
        inputStyle={isRightToLeft(otherText) && rightToLeftStyles.text}
        onChangeText={text =>
          dispatch(changeInput(question.id, { otherText: text }))
        }
        {...focusProps}
      />
    </ScrollTarget>
  );
}

/** An option with an inline text field, which is focused by selecting it. */
export function OtherOptionRow({
  question,
  otherText,
  error,
  onPress,
  ...rowProps
}) {
  const [wasPressed, setWasPressed] = useState(false);

  return (
    <OptionRow
      {...rowProps}
      onPress={optionId => {
        setWasPressed(true);
        onPress(optionId);
      }}
    >
      {rowProps.isSelected && (
        <OtherTextField
          question={question}
          otherText={otherText}
          error={error}
          autoFocus={wasPressed}
        />
      )}
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  field: { padding: spacing.gutter, paddingTop: 0 },
});
