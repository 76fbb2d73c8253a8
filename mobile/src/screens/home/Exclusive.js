import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { exclusives } from '#core/recommend/rows.js';
import { OfferingCard } from '../../components/catalog/cards';
import { Shelf } from '../../components/ui';
import { useMatches } from '../../data/matches';

export function Exclusive({ catalog }) {
  const { t } = useTranslation('home');
  const { tastingScore } = useMatches();
  const entries = useMemo(() => exclusives(catalog, tastingScore), [catalog, tastingScore]);
  return (
    <Shelf title={t('exclusive')} subtitle={t('exclusiveAbout')}>
      {entries.map(({ offering, provider }) => (
        <OfferingCard key={offering.id} as="shelf" offering={offering} provider={provider} />
      ))}
    </Shelf>
  );
}
