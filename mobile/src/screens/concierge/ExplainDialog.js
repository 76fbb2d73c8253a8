import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MOST_NOTES } from '#core/schemas/booking.js';
import { api } from '../../api';
import { ConfirmDialog, Field, toast } from '../../components/ui';
import { refreshQueries } from '../../stores/queries';

/** Asks before travellers are given bad news, and posts the reason that they will read to `path`, with `fields`. */
export function ExplainDialog({ path, fields, done, onRefused, onClose, children, ...dialog }) {
  const { t } = useTranslation('concierge');
  const [note, setNote] = useState('');
  const sending = useMutation({
    mutationFn: () => api.post(path, { ...fields, note }),
    onSuccess() {
      toast(done, { tone: 'info' });
      onClose();
    },
    onError: (error) => error.status && onRefused?.(),
    onSettled: () => refreshQueries('desk', 'slots', 'availability'),
  });
  return (
    <ConfirmDialog
      danger
      visible
      busy={sending.isPending}
      error={sending.error}
      onConfirm={() => sending.mutate()}
      onClose={onClose}
      {...dialog}
    >
      {children}
      <Field
        multiline
        label={t('reason')}
        hint={t('reasonHint')}
        value={note}
        maxLength={MOST_NOTES}
        onChangeText={setNote}
      />
    </ConfirmDialog>
  );
}
