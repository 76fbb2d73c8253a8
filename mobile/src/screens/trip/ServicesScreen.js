import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { compareText } from '#core/text.js';
import { OfferingCard } from '../../components/catalog/cards';
import { KIND_ICONS } from '../../components/trip/kindIcons';
import { ChipGroup, Placeholder, Screen, useBottomClearance } from '../../components/ui';
import { LongList } from '../../components/ui/LongList';
import { joinFacts } from '../../lib/format';
import { useCatalogQuery } from '../../data/catalog';
import { GUTTER, SPACE } from '../../theme';
import { MissingRecord } from '../../components/shell/MissingRecord';

const EXCLUSIVE = 'exclusive';
const KINDS = ['balloon', 'lodging', 'dining', 'transport', 'other', EXCLUSIVE];

function Offerings({ catalog, kind }) {
  const { t } = useTranslation('trip');
  const paddingBottom = useBottomClearance();
  const offerings = useMemo(
    () =>
      catalog.offerings
        .filter((offering) => (kind === EXCLUSIVE ? offering.exclusive : offering.providerType === kind))
        .sort((a, b) => a.price - b.price || compareText(a.title, b.title)),
    [catalog, kind],
  );
  const card = ({ item }) => {
    const provider = catalog.providerById.get(item.providerId);
    return (
      <OfferingCard
        offering={item}
        provider={provider}
        caption={joinFacts(
          provider.name,
          provider.town,
          t('booking:upTo', { count: item.maxParty }),
          !item.instantBook && t('services.onRequest'),
        )}
        style={styles.card}
      />
    );
  };
  return (
    <LongList
      key={kind}
      data={offerings}
      keyExtractor={(offering) => offering.id}
      renderItem={card}
      contentContainerStyle={{ paddingBottom, paddingTop: SPACE.xs }}
      ListEmptyComponent={
        <Placeholder
          icon="search-outline"
          title={t('services.empty.title')}
          message={t('services.empty.message')}
        />
      }
    />
  );
}

/** Takes `?kind=`, one of KINDS. */
export default function ServicesScreen({ navigation, route }) {
  const { t } = useTranslation('trip');
  const catalogQuery = useCatalogQuery();
  if (!catalogQuery.data) return <MissingRecord title={t('titles.services')} query={catalogQuery} />;
  const kind = KINDS.find((known) => known === route.params?.kind) ?? KINDS[0];
  const options = KINDS.map((value) =>
    value === EXCLUSIVE
      ? { value, title: t('exclusive'), icon: 'sparkles-outline' }
      : { value, title: t(`providerType.${value}`), icon: KIND_ICONS[value] },
  );
  return (
    <Screen title={t('titles.services')} scroll={false}>
      <View style={styles.kinds}>
        <ChipGroup
          hideLabel
          label={t('services.kind')}
          options={options}
          value={kind}
          onChange={(chosen) => navigation.setParams({ kind: chosen })}
        />
      </View>
      <Offerings catalog={catalogQuery.data} kind={kind} />
    </Screen>
  );
}

const styles = {
  kinds: { paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
  card: { marginHorizontal: GUTTER, marginBottom: SPACE.md },
};
