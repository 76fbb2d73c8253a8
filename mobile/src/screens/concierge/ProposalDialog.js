import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HORIZON_DAYS } from '#core/booking/schedule.js';
import { isStay, MOST_NIGHTS, seatsNeeded, totalOf } from '#core/booking/terms.js';
import { fold } from '#core/text.js';
import { addDays, valleyDate } from '#core/valley/time.js';
import { SlotChips } from '../../components/booking/SlotChips';
import { Button, DatePicker, Dialog, Failure, Field, Loaded, RowCard, Stepper } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { formatMoney } from '../../lib/format';
import { useCatalog } from '../../stores/catalog';
import { useSlots } from '../booking/useSlots';
import { useSending } from './Conversation';

const MOST_SHOWN = 5;

function OfferingFinder({ onPick }) {
  const { t } = useTranslation('concierge');
  const catalog = useCatalog();
  const [typed, setTyped] = useState('');
  const words = fold(typed).split(' ');
  const hostOf = (offering) => catalog.providerById.get(offering.providerId).name;
  const isMatch = (offering) =>
    words.every((word) => fold(`${offering.title} ${hostOf(offering)}`).includes(word));
  return (
    <>
      <Field autoFocus icon="search" label={t('proposal.find')} value={typed} onChangeText={setTyped} />
      {catalog?.offerings
        .filter(isMatch)
        .slice(0, MOST_SHOWN)
        .map((offering) => (
          <RowCard
            key={offering.id}
            title={offering.title}
            caption={hostOf(offering)}
            onPress={() => onPick(offering)}
          />
        ))}
    </>
  );
}

function Details({ offering, thread, onSent }) {
  const { t } = useTranslation('booking');
  const today = valleyDate(useNow());
  const [date, setDate] = useState(today);
  const [slotId, setSlotId] = useState(null);
  const [partySize, setPartySize] = useState(Math.min(2, offering.maxParty));
  const [nights, setNights] = useState(isStay(offering) ? 1 : undefined);
  const slots = useSlots(offering.id, date);
  const sending = useSending(thread, onSent);
  return (
    <>
      <DatePicker
        label={t('date')}
        value={date}
        first={today}
        last={addDays(today, HORIZON_DAYS)}
        onChange={setDate}
      />
      <Loaded query={slots} shape="row">
        {(times) => (
          <SlotChips
            slots={times}
            seats={seatsNeeded(offering, partySize)}
            value={slotId}
            onChange={setSlotId}
          />
        )}
      </Loaded>
      <Stepper label={t('party')} value={partySize} most={offering.maxParty} onChange={setPartySize} />
      {nights && <Stepper label={t('nights')} value={nights} most={MOST_NIGHTS} onChange={setNights} />}
      <Failure error={sending.error} />
      <Button
        title={t('concierge:proposal.send', { total: formatMoney(totalOf(offering, { partySize, nights })) })}
        busy={sending.isPending}
        disabled={!slots.data?.some(({ id }) => id === slotId)}
        onPress={() =>
          sending.mutate({ proposalSlotId: slotId, proposalPartySize: partySize, proposalNights: nights })
        }
      />
    </>
  );
}

export function ProposalDialog({ thread, onClose }) {
  const { t } = useTranslation('concierge');
  const [offering, setOffering] = useState(null);
  return (
    <Dialog visible title={offering?.title ?? t('proposal.new')} onClose={onClose}>
      {offering ? (
        <Details offering={offering} thread={thread} onSent={onClose} />
      ) : (
        <OfferingFinder onPick={setOffering} />
      )}
      <Button variant="secondary" title={t('cancel')} onPress={onClose} />
    </Dialog>
  );
}
