import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button.js';
import {
  changeInput,
  clearInput,
} from '../../../controllers/interviewInput.js';
import { isAnswered } from '../../../core/index.js';

/** Clears the answer, and then offers to restore it. */
export function ClearAnswerButton({ question, input }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [clearedInput, setClearedInput] = useState(null);

  if (isAnswered(input)) {
    return (
      <Button
        variant="plain"
        label={t('interview.clearAnswer')}
        style={styles.button}
        onPress={() => {
          setClearedInput(input);
          dispatch(clearInput(question.id));
        }}
      />
    );
  }
  return (
    clearedInput && (
      <Button
        variant="plain"
        icon="arrow-undo-outline"
        label={t('interview.undoClear')}
        style={styles.button}
        onPress={() => {
          setClearedInput(null);
          dispatch(changeInput(question.id, clearedInput));
        }}
      />
    )
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', maxWidth: '100%' },
});
