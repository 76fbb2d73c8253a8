import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NOTES } from '#core/schemas/booking.js';
import { ConfirmDialog, Field, toast } from '../../components/ui';

/** Asks before travelers are given bad news, and gives the reason that they will read to the `decision`, a mutation. */
export function ExplainDialog({ decision, done, onClose, children, ...dialog }) {
  const { t } = useTranslation('concierge');
  const [note, setNote] = useState('');
  // Not the mutation's own callback, which is dropped when the refreshed desk no longer shows this dialog.
  const decide = () =>
    decision.mutateAsync(note).then(
      () => {
        toast(done, { tone: 'info' });
        onClose();
      },
      () => {},
    );
  return (
    <ConfirmDialog
      danger
      visible
      busy={decision.isPending}
      error={decision.error}
      onConfirm={decide}
      onClose={onClose}
      {...dialog}
    >
      {children}
      <Field
        multiline
        label={t('reason')}
        hint={t('reasonHint')}
        value={note}
        maxLength={MAX_NOTES}
        onChangeText={setNote}
      />
    </ConfirmDialog>
  );
}
