import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH, ratingEdit } from '#core/schemas/rating.js';
import { Button, Dialog, Field, FoldingRow } from '../ui';

/** Edits a rating's note. Only Cancel throws typing away: Back and Escape save it. */
export function NoteDialog({ title, note, onSave, onClose }) {
  const { t } = useTranslation('ratings');
  const [typed, setTyped] = useState(note);
  const checked = ratingEdit.shape.note.safeParse(typed);
  const counts = { length: typed.trim().length, max: MAX_NOTE_LENGTH };

  const save = () => {
    if (!checked.success) return;
    if (checked.data !== note) onSave(checked.data);
    onClose();
  };

  return (
    <Dialog visible title={title} onClose={save}>
      <Field
        multiline
        autoFocus
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        value={typed}
        onChangeText={setTyped}
        hint={t('note.hint', counts)}
        error={checked.success ? undefined : t('note.tooLong', counts)}
        inputStyle={styles.input}
      />
      <FoldingRow>
        <Button grow variant="secondary" title={t('cancel')} onPress={onClose} />
        <Button grow title={t('note.save')} disabled={!checked.success} onPress={save} />
      </FoldingRow>
    </Dialog>
  );
}

const styles = { input: { minHeight: 128 } };
