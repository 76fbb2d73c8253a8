import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchLabel } from '#core/search/label.js';
import { searchTyped, TYPED_RESULTS } from '#core/search/typed.js';
import { isSameBottling } from '#core/wine/vintages.js';
import { WineCard } from '../../components/catalog/cards';
import { Button, Notice, Placeholder, Row, Section, Stack, Text } from '../../components/ui';
import { Stars } from '../../components/wine/Stars';
import { joinFacts } from '../../lib/format';
import { useMatches } from '../../data/matches';
import { useMyRatings } from '../../data/ratings';

export function WineList({ wines, highlighted }) {
  const { t } = useTranslation('search');
  const { forWine } = useMatches();
  const ratings = useMyRatings();
  return wines.map((wine) => {
    const stars = ratings.find((rating) => rating.wineId === wine.id)?.stars;
    const match = forWine(wine);
    return (
      <WineCard
        key={wine.id}
        wine={wine}
        // The reason for a rated wine is its stars, which follow.
        match={stars ? { band: match?.band } : match}
        caption={joinFacts(wine.producer, !wine.name.includes(wine.varietal) && wine.varietal)}
        highlighted={highlighted}
      >
        {Boolean(stars) && (
          <Row gap="xs">
            <Text variant="caption" color="softInk">
              {t('myRating')}
            </Text>
            <Stars value={stars} />
          </Row>
        )}
      </WineCard>
    );
  });
}

function MissingYear({ year }) {
  const { t } = useTranslation('search');
  return year && <Notice message={t('missingYear', { year })} />;
}

export function TypedResults({ catalog, text }) {
  const { t } = useTranslation('search');
  const [more, setMore] = useState(null);
  const limit = more?.text === text ? more.limit : TYPED_RESULTS;
  const { wines, total, partial, missingYear } = useMemo(
    () => searchTyped(catalog, text, limit),
    [catalog, text, limit],
  );
  if (!total)
    return <Placeholder icon="search-outline" title={t('typed.none')} message={t('typed.advice')} />;
  return (
    <Stack>
      <Text variant="label" color="softInk" role="status">
        {t(partial ? 'typed.partial' : 'typed.count', { count: total })}
      </Text>
      <MissingYear year={missingYear} />
      <WineList wines={wines} />
      {total > limit && (
        <Button
          variant="secondary"
          title={t('typed.more')}
          onPress={() => setMore({ text, limit: limit + TYPED_RESULTS })}
        />
      )}
    </Stack>
  );
}

/** Names a best match only when the label leaves little doubt, and always shows what else it could be. */
export function LabelResults({ catalog, text, onRetry }) {
  const { t } = useTranslation('search');
  const { wines, sure, missingYear } = useMemo(() => searchLabel(catalog, text), [catalog, text]);
  if (!wines.length) {
    return (
      <Placeholder icon="search-outline" title={t('label.none')} message={t('label.advice')}>
        <Button variant="secondary" icon="camera-outline" title={t('label.again')} onPress={onRetry} />
      </Placeholder>
    );
  }
  const isBest = (wine) => sure && isSameBottling(wine, wines[0]);
  const best = wines.filter(isBest);
  const others = wines.filter((wine) => !isBest(wine));
  return (
    <>
      <MissingYear year={missingYear} />
      {sure && (
        <Section minor title={t('label.best')} subtitle={best.length > 1 && t('label.pickVintage')}>
          <WineList wines={best} highlighted={best.length === 1 && !missingYear} />
        </Section>
      )}
      {others.length > 0 && (
        <Section
          minor
          title={t(sure ? 'label.others' : 'label.closest')}
          subtitle={!sure && t('label.unsure')}
        >
          <WineList wines={others} />
        </Section>
      )}
    </>
  );
}
