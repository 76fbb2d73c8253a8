import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isTasting } from '#core/dayPlan/draft.js';
import { winesPoured } from '#core/wine/tastings.js';
import { joinFacts } from '../../lib/format';
import { RADIUS, SPACE, useIsCramped } from '../../theme';
import { ProviderArt } from '../catalog/ProviderArt';
import { TastingMatch } from '../match/TastingMatch';
import { Row, Stack, Tag, Text } from '../ui';
import { priceForParty, spanOf } from './wording';

const MAX_GRAPES_NAMED = 3;

/** What each person would be poured or, with no palate to match, the tasting's grapes. */
function Pours({ offering, catalog, matches }) {
  const match = matches.forTasting(offering);
  if (match) return <TastingMatch match={match} />;
  const grapes = new Set(winesPoured(catalog, offering).wines.map(({ varietal }) => varietal));
  return (
    <Text variant="caption" color="softInk">
      {joinFacts(...[...grapes].slice(0, MAX_GRAPES_NAMED))}
    </Text>
  );
}

/** A stop of a plan: when, where, its price for the party, and what each person would be poured. */
export function StopFace({ stop, partySize, catalog, matches, children }) {
  const { t } = useTranslation('day');
  const cramped = useIsCramped();
  const provider = catalog.providerById.get(stop.providerId);
  const offering = catalog.offeringById.get(stop.offeringId);
  const isFreeHour = stop.kind === 'freeHour';
  // A personal plan is known by its own words, and has no length.
  const [heading, detail] = stop.kind === 'personal' ? [stop.title, stop.place] : [stop.place, stop.title];
  return (
    <Stack gap="sm">
      <Row gap="md" style={styles.top}>
        <Stack grow gap="none">
          <Text variant="label" color="amberInk" tabular>
            {spanOf(stop)}
          </Text>
          <Text variant="subheading">{isFreeHour ? t('stop.freeHour') : heading}</Text>
          <Text variant="caption" color="softInk">
            {isFreeHour ? t('stop.nothingBooked') : detail}
          </Text>
          {stop.slotId && (
            <Text variant="label" tabular>
              {priceForParty(stop, partySize)}
            </Text>
          )}
        </Stack>
        {provider && !cramped && (
          <View style={styles.picture}>
            <ProviderArt provider={provider} />
          </View>
        )}
      </Row>
      {isTasting(stop) && offering && <Pours {...{ offering, catalog, matches }} />}
      {stop.isRequest && <Tag tone="amber" icon="time-outline" title={t('booking:onRequest')} />}
      {stop.itemId && <Tag tone="info" icon="calendar-outline" title={t('stop.inTrip')} />}
      {children}
    </Stack>
  );
}

const styles = {
  top: { alignItems: 'flex-start' },
  picture: {
    width: 68,
    height: 68,
    marginTop: SPACE.xs / 2,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
};
