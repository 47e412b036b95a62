import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Sheet, useSheet } from '../../components/Sheet.js';
import { SheetButton } from '../../components/SheetButton.js';
import { TextField } from '../../components/TextField.js';
import { showToast } from '../../components/toast.js';
import { deleteDraft, setDraftNote } from '../../controllers/interview.js';
import { MAX_NOTE_LENGTH } from '../../core/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { getResponseTitle } from '../shared/getResponseTitle.js';

/**
 * Edits a draft's note, or deletes the draft. The confirmation replaces the
 * sheet's content, because iOS cannot present a modal while it dismisses one.
 */
export function DraftSheet({ draft, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [note, setNote] = useState(draft.note ?? '');
  const [isDeleting, setIsDeleting] = useState(false);
  const savedNoteRef = useRef(note);
  const title = getResponseTitle(draft, t('surveys.drafts.untitled'));

  async function saveNote() {
    if (note !== savedNoteRef.current) {
      await dispatch(setDraftNote(draft.id, note));
      savedNoteRef.current = note;
    }
  }

  /** A typed note is kept however its form is left. */
  function leaveNoteForm(proceed) {
    saveNote().catch(() => showToast(t('surveys.note.failed'), 'error'));
    proceed();
  }

  function confirmDeletion() {
    dispatch(deleteDraft(draft.id)).then(
      () => showToast(t('surveys.deletion.done')),
      () => showToast(t('surveys.deletion.failed'), 'error'),
    );
  }

  if (isDeleting) {
    return (
      <Sheet
        icon="trash-outline"
        tone="error"
        title={t('surveys.deletion.title')}
        onClose={onClose}
      >
        <AppText color="textSecondary">
          {t('surveys.deletion.message', { title })}
        </AppText>
        <SheetButton
          variant="danger"
          label={t('common.delete')}
          onPress={confirmDeletion}
        />
        <SheetButton variant="outlined" label={t('surveys.deletion.keep')} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('common.status.draft')}
      subtitle={title}
      onClose={() => leaveNoteForm(onClose)}
    >
      <NoteForm note={note} onChangeNote={setNote} onSave={saveNote} />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('surveys.deletion.start')}
        onPress={() => leaveNoteForm(() => setIsDeleting(true))}
      />
    </Sheet>
  );
}

function NoteForm({ note, onChangeNote, onSave }) {
  const { t } = useTranslation();
  const { close } = useSheet();
  const saving = useAsyncAction(async () => {
    await onSave();
    close();
  });
  return (
    <>
      <TextField
        label={t('surveys.note.label')}
        placeholder={t('surveys.note.placeholder')}
        value={note}
        onChangeText={onChangeNote}
        maxLength={MAX_NOTE_LENGTH}
        error={saving.error && t('surveys.note.failed')}
        enterKeyHint="done"
        onSubmitEditing={saving.run}
      />
      <AppText variant="caption" color="textSecondary">
        {t('surveys.note.hint', { maxLength: MAX_NOTE_LENGTH })}
      </AppText>
      <Button
        label={t('surveys.note.save')}
        isLoading={saving.isRunning}
        onPress={saving.run}
      />
    </>
  );
}
