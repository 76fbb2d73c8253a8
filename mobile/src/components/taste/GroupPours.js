import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../lib/format';
import { WineCard } from '../catalog/cards';
import { TasterBadges } from '../match/MatchLine';
import { Card, Section } from '../ui';

function noteOn({ offering, listed }) {
  if (!offering) return 'poursNoTasting';
  return listed ? 'poursAt' : 'poursUnlisted';
}

/** The best wine for each of a group at one tasting. `match` is the group's match for it. */
export function GroupPours({ match }) {
  const { t } = useTranslation('match');
  return (
    <Section
      title={t('group.poursTitle')}
      subtitle={t(`group.${noteOn(match)}`, { title: match.offering?.title })}
    >
      {match.tasters.map((taster) => {
        const { id, name, band, pours, inStyle } = taster;
        if (!inStyle)
          return (
            <Card key={id}>
              <TasterBadges tasters={[taster]} />
            </Card>
          );
        const { wine } = pours[0];
        return (
          <WineCard key={id} wine={wine} caption={joinFacts(t(`style.${wine.style}`), wine.varietal)}>
            <TasterBadges tasters={[{ id, name, band }]} />
          </WineCard>
        );
      })}
    </Section>
  );
}
