// Who is coming where on one day: the providers, and then one provider's slots.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HORIZON_DAYS } from '#core/booking/schedule.js';
import { groupBy, memoize, sum } from '#core/collections.js';
import { createFinder } from '#core/search/finder.js';
import { compareText, fold } from '#core/text.js';
import { addDays, valleyDate } from '#core/valley/time.js';
import { KIND_ICONS } from '../../components/trip/kindIcons';
import { DatePicker, Field, Loaded, RowCard, Section, Stack, Text } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { joinFacts } from '../../lib/format';
import { useCatalog } from '../../data/catalog';
import { ProviderDay } from './ProviderDay';
import { ShowMore } from './ShowMore';
import { PAGE_LENGTH, useDayParties } from '../../data/desk';

const MAX_UNBOOKED_SHOWN = 5;

const sortedByName = (providers) => providers.sort((a, b) => compareText(fold(a.name), fold(b.name)));

const partyFinderOf = memoize((bookings) =>
  createFinder(bookings, (party) => [party.providerName, party.travellerName, party.reference]),
);
const providerFinderOf = memoize(({ providers }) => createFinder(providers, ({ name }) => [name]));

/** The providers that have parties, and once something is typed, those that match it with or without. */
function findProviders(bookings, catalog, typed) {
  const partiesOf = groupBy(bookings, ({ providerId }) => providerId);
  const bookedIds = new Set(partyFinderOf(bookings)(typed).map(({ providerId }) => providerId));
  const listed = catalog && typed.trim() ? providerFinderOf(catalog)(typed) : [];
  // A provider may have been renamed since its parties booked.
  for (const { id } of listed) if (partiesOf.has(id)) bookedIds.add(id);
  const booked = [...bookedIds].map((id) => {
    const parties = partiesOf.get(id);
    const [{ providerName: name, providerType: type, phone }] = parties;
    return { name, type, phone, ...catalog?.providerById.get(id), id, parties };
  });
  const unbooked = listed.filter(({ id }) => !partiesOf.has(id));
  return [...sortedByName(booked), ...sortedByName(unbooked).slice(0, MAX_UNBOOKED_SHOWN)];
}

function ProviderFinder({ date, typed, onType, onPick }) {
  const { t } = useTranslation('concierge');
  const catalog = useCatalog();
  const query = useDayParties(date);
  const [shown, setShown] = useState(PAGE_LENGTH);
  const row = ({ parties = [], ...provider }) => (
    <RowCard
      key={provider.id}
      icon={KIND_ICONS[provider.type]}
      title={provider.name}
      caption={joinFacts(
        t('parties', { count: parties.length }),
        parties.length && t('guests', { count: sum(parties.map(({ partySize }) => partySize)) }),
      )}
      onPress={() => onPick(provider)}
    />
  );
  const list = ({ parties }) => {
    const providers = findProviders(parties, catalog, typed);
    if (providers.length)
      return (
        <Stack gap="sm">
          {providers.slice(0, shown).map(row)}
          <ShowMore
            list="providers"
            hidden={providers.length - shown}
            onPress={() => setShown(shown + PAGE_LENGTH)}
          />
        </Stack>
      );
    return <Text color="softInk">{t(typed.trim() ? 'noMatch' : 'noBookings')}</Text>;
  };
  return (
    <>
      <Field
        icon="search"
        label={t('find')}
        hint={t('findHint')}
        autoCorrect={false}
        value={typed}
        onChangeText={onType}
      />
      <Loaded query={query} shape="row">
        {list}
      </Loaded>
    </>
  );
}

export function DayList() {
  const { t } = useTranslation('concierge');
  const today = valleyDate(useNow());
  const [chosenDate, setDate] = useState(today);
  const [typed, setTyped] = useState('');
  const [provider, setProvider] = useState(null);
  // A desk is often left open overnight.
  const date = chosenDate < today ? today : chosenDate;
  return (
    <Section title={t('day')}>
      <DatePicker
        label={t('booking:date')}
        value={date}
        first={today}
        last={addDays(today, HORIZON_DAYS)}
        onChange={setDate}
      />
      {provider ? (
        <ProviderDay provider={provider} date={date} onBack={() => setProvider(null)} />
      ) : (
        <ProviderFinder date={date} typed={typed} onType={setTyped} onPick={setProvider} />
      )}
    </Section>
  );
}
