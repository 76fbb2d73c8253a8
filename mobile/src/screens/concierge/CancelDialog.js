import { useTranslation } from 'react-i18next';
import { isRequest } from '#core/booking/states.js';
import { Button, Dialog, Fact, FoldingRow, Loaded, Notice, Stack, Text } from '../../components/ui';
import { formatMoney, joinFacts } from '../../lib/format';
import { ExplainDialog } from './ExplainDialog';
import { useStaffCancellation } from '../../data/desk';

function Affected({ booking }) {
  const { t } = useTranslation('concierge');
  const { travellerName, reference, partySize, nights, nightsSlept, refund, paymentPending } = booking;
  return (
    <FoldingRow>
      <Stack grow gap="none">
        <Text>{travellerName ?? t('traveller')}</Text>
        <Text variant="caption" color="softInk">
          {joinFacts(
            reference,
            t('guests', { count: partySize }),
            nights && t('nights', { count: nights }),
            nightsSlept && t('callOff.slept', { count: nightsSlept }),
            isRequest(booking) && t(paymentPending ? 'callOff.paying' : 'callOff.request'),
          )}
        </Text>
      </Stack>
      <Text tabular>{formatMoney(refund)}</Text>
    </FoldingRow>
  );
}

function Outcome({ preview: { affected, used, unsettledPayments, refund } }) {
  const { t } = useTranslation('concierge');
  const usedReferences = used.map(({ reference }) => reference).join(', ');
  return (
    <Stack>
      {affected.map((booking) => (
        <Affected key={booking.id} booking={booking} />
      ))}
      <Fact strong name={t('callOff.total')} value={formatMoney(refund)} />
      {unsettledPayments > 0 && (
        <Notice tone="amber" message={t('callOff.unsettled', { count: unsettledPayments })} />
      )}
      {used.length > 0 && (
        <Notice
          tone="neutral"
          message={t('callOff.used', { count: used.length, references: usedReferences })}
        />
      )}
    </Stack>
  );
}

/** Cancels the 'slot' or 'booking' (`kind`) with this `id`, on exactly the terms that it shows. */
export function CancelDialog({ kind, id, name, onClose }) {
  const { t } = useTranslation('concierge');
  const { preview: query, cancel } = useStaffCancellation(kind, id);
  const preview = query.data;
  const title = t('callOff.question', { context: kind, name });
  if (!preview || (kind === 'booking' && !preview.affected.length)) {
    return (
      <Dialog visible title={title} onClose={onClose}>
        <Loaded query={query} shape="row">
          {({ used }) => <Text color="softInk">{t(used.length ? 'callOff.over' : 'callOff.gone')}</Text>}
        </Loaded>
        <Button variant="secondary" title={t('back')} onPress={onClose} />
      </Dialog>
    );
  }
  const isStay = preview.affected.some(({ nights }) => nights);
  const words = { name, total: formatMoney(preview.refund), count: preview.affected.length };
  return (
    <ExplainDialog
      decision={cancel}
      title={title}
      message={t(`callOff.${kind}${isStay ? 'Stay' : ''}`, words)}
      confirmTitle={t(preview.refund ? 'callOff.confirm' : `callOff.button_${kind}`, words)}
      done={t('callOff.done', { context: kind, name })}
      onClose={onClose}
    >
      <Outcome preview={preview} />
    </ExplainDialog>
  );
}
