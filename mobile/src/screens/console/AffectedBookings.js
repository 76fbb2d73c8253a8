// Bookings keep what they were made under. This tells the editor of them, and offers to update them.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Failure, Notice, toast } from '../../components/ui';
import { useOffline } from '../../stores/connection';
import { useRecord, useUpdateBookings } from '../../data/console';

function Outdated({ kind, record, count, onKeep }) {
  const { t } = useTranslation('console');
  const offline = useOffline();
  const update = useUpdateBookings(kind, record, {
    onSuccess: (updated) => toast(t('outdated.done', { count: updated })),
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
