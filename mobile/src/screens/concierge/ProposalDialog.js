import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { memoize } from '#core/collections.js';
import { MAX_MESSAGE } from '#core/schemas/concierge.js';
import { createFinder } from '#core/search/finder.js';
import { ChoiceFields } from '../../components/booking/ChoiceFields';
import { KIND_ICONS } from '../../components/trip/kindIcons';
import {
  Button,
  Dialog,
  Failure,
  Field,
  FoldingRow,
  Loaded,
  RowCard,
  Stack,
  Text,
} from '../../components/ui';
import { formatMoney, formatPrice, joinFacts } from '../../lib/format';
import { useCatalogQuery } from '../../data/catalog';
import { useOffline } from '../../stores/connection';
import { useChoice } from '../booking/useChoice';
import { useSendMessage } from '../../data/threads';

const MAX_SHOWN = 5;

const finderOf = memoize((catalog) =>
  createFinder(
    catalog.offerings.map((offering) => ({ offering, host: catalog.providerById.get(offering.providerId) })),
    ({ offering, host }) => [offering.title, host.name, host.town, host.type, ...host.amenities],
  ),
);

function OfferingFinder({ typed, onType, onPick }) {
  const { t } = useTranslation('concierge');
  const list = (catalog) => {
    const found = finderOf(catalog)(typed);
    return (
      <Stack gap="sm">
        {found.slice(0, MAX_SHOWN).map(({ offering, host }) => (
          <RowCard
            key={offering.id}
            icon={KIND_ICONS[host.type]}
            title={offering.title}
            caption={joinFacts(host.name, host.town, formatPrice(offering))}
            onPress={() => onPick({ offering, host })}
          />
        ))}
        {(found.length > MAX_SHOWN || !found.length) && (
          <Text variant="caption" color="softInk" role="status" centered>
            {t('proposal.more', { count: Math.max(found.length - MAX_SHOWN, 0) })}
          </Text>
        )}
      </Stack>
    );
  };
  return (
    <>
      <Field
        autoFocus
        icon="search"
        label={t('proposal.find')}
        hint={t('proposal.findHint')}
        value={typed}
        onChangeText={onType}
      />
      <Loaded query={useCatalogQuery()} shape="row">
        {list}
      </Loaded>
    </>
  );
}

function Details({ offering, thread, items, onSent }) {
  const { t } = useTranslation('concierge');
  const offline = useOffline();
  const choice = useChoice(offering, items);
  const [body, setBody] = useState('');
  const sending = useSendMessage(thread.id, { onSuccess: onSent });
  const send = () =>
    sending.mutate({
      body,
      proposalSlotId: choice.slot.id,
      proposalPartySize: choice.partySize,
      proposalNights: choice.nights,
    });
  return (
    <>
      <ChoiceFields choice={choice} />
      <Field label={t('proposal.note')} value={body} maxLength={MAX_MESSAGE} onChangeText={setBody} />
      <Failure error={sending.error} />
      <Button
        title={
          choice.slot ? t('proposal.send', { total: formatMoney(choice.total) }) : t('booking:chooseTime')
        }
        busy={sending.isPending}
        disabled={offline || !choice.slot}
        onPress={send}
      />
    </>
  );
}

/** `items` is the traveler's itinerary, which suggests the day and the party. */
export function ProposalDialog({ thread, items, onClose }) {
  const { t } = useTranslation('concierge');
  const [typed, setTyped] = useState('');
  const [picked, setPicked] = useState(null);
  const title = picked ? joinFacts(picked.offering.title, picked.host.name) : t('proposal.new');
  return (
    <Dialog visible title={title} onClose={onClose}>
      {picked ? (
        <Details offering={picked.offering} thread={thread} items={items} onSent={onClose} />
      ) : (
        <OfferingFinder typed={typed} onType={setTyped} onPick={setPicked} />
      )}
      <FoldingRow>
        {picked && <Button grow variant="secondary" title={t('back')} onPress={() => setPicked(null)} />}
        <Button grow variant="secondary" title={t('cancel')} onPress={onClose} />
      </FoldingRow>
    </Dialog>
  );
}
