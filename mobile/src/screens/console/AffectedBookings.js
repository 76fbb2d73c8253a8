// Bookings keep what they were made under. This tells the editor of them, and offers to update them.
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { Button, Failure, Notice, toast } from '../../components/ui';
import { useOffline } from '../../stores/connection';
import { refreshQueries } from '../../stores/queries';
import { recordPath, useRecord } from './records';

function Outdated({ kind, record, count, onKeep }) {
  const { t } = useTranslation('console');
  const offline = useOffline();
  const update = useMutation({
    mutationFn: () =>
      api.post(`${recordPath(kind, record.id)}/update-bookings`, { revision: record.revision }),
    onSuccess({ updatedBookings }) {
      toast(t('outdated.done', { count: updatedBookings }));
      return refreshQueries('console');
    },
  });
  return (
    <>
      <Notice tone="amber" title={t('outdated.title', { count })} message={t('outdated.message')}>
        <Button
          compact
          variant="secondary"
          title={t('outdated.update')}
          busy={update.isPending}
          disabled={offline}
          onPress={() => update.mutate()}
        />
        <Button compact variant="quiet" title={t('outdated.keep')} onPress={onKeep} />
      </Notice>
      <Failure error={update.error} />
    </>
  );
}

export function AffectedBookings({ editor: { kind, record, form } }) {
  const { t } = useTranslation('console');
  const { data } = useRecord(kind, record.id);
  const [keptAt, setKeptAt] = useState(null);
  // The counts are true only of the record as it is saved.
  if (!data || data.record.revision !== record.revision || form.formState.isDirty) return null;
  return (
    <>
      {data.bookingsOnClosedDates > 0 && (
        <Notice tone="amber" message={t('closed.booked', { count: data.bookingsOnClosedDates })} />
      )}
      {data.outdatedBookings > 0 && keptAt !== record.revision && (
        <Outdated
          kind={kind}
          record={record}
          count={data.outdatedBookings}
          onKeep={() => setKeptAt(record.revision)}
        />
      )}
    </>
  );
}
