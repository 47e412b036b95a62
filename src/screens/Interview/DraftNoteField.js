import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { TextField } from '../../components/TextField.js';
import { setDraftNote } from '../../controllers/interview.js';
import { MAX_NOTE_LENGTH } from '../../core/index.js';
import {
  selectInterviewId,
  selectInterviewNote,
} from '../../redux/interviewSelectors.js';

/** Saves on each keystroke, so that dismissing the sheet loses nothing. */
export function DraftNoteField() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const responseId = useSelector(selectInterviewId);
  const storedNote = useSelector(selectInterviewNote);
  // The stored note is trimmed, which would drop each space as it is typed.
  const [note, setNote] = useState(storedNote);

  function changeNote(text) {
    setNote(text);
    dispatch(setDraftNote(responseId, text));
  }

  return (
    <TextField
      label={t('interview.exit.noteLabel')}
      placeholder={t('surveys.note.placeholder')}
      value={note}
      maxLength={MAX_NOTE_LENGTH}
      enterKeyHint="done"
      onChangeText={changeNote}
    />
  );
}
