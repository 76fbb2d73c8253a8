import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { memoize } from '#core/collections.js';
import { createFinder } from '#core/search/finder.js';
import { searchLabel } from '#core/search/label.js';
import { searchTyped, TYPED_RESULTS, wineTexts } from '#core/search/typed.js';
import { isSameBottling } from '#core/wine/vintages.js';
import { WineCard } from '../../components/catalog/cards';
import { KeepOffer } from '../../components/search/KeepOffer';
import { Button, Notice, Placeholder, Row, Section, Stack, Text, useDeferredRest } from '../../components/ui';
import { Stars } from '../../components/wine/Stars';
import { joinFacts } from '../../lib/format';
import { useMatches } from '../../data/matches';
import { useMyRatings, usePrivateWines } from '../../data/ratings';

const MIN_ROW_HEIGHT = 98;

export function WineList({ wines, highlighted }) {
  const { t } = useTranslation('search');
  const { forWine } = useMatches();
  const ratings = useMyRatings();
  return useDeferredRest(wines, useWindowDimensions().height / MIN_ROW_HEIGHT).map((wine) => {
    const stars = ratings.find((rating) => rating.wineId === wine.id)?.stars;
    const match = forWine(wine);
    return (
      <WineCard
        key={wine.id}
        wine={wine}
        // The reason for a rated wine is its stars, which follow.
        match={stars && match ? { ...match, reason: null } : match}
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

const MAX_PRIVATE_RESULTS = 5;

const finderOf = memoize((wines) => createFinder(wines, wineTexts));
const asCatalog = memoize((wines) => ({ wines }));

function PrivateResults({ wines, highlighted }) {
  const { t } = useTranslation('search');
  const unshown = wines.length - MAX_PRIVATE_RESULTS;
  return (
    wines.length > 0 && (
      <Section minor title={t('own.title')} subtitle={unshown > 0 && t('own.more', { count: unshown })}>
        <WineList wines={wines.slice(0, MAX_PRIVATE_RESULTS)} highlighted={highlighted} />
      </Section>
    )
  );
}

export function TypedResults({ catalog, text }) {
  const { t } = useTranslation('search');
  const [more, setMore] = useState(null);
  const limit = more?.text === text ? more.limit : TYPED_RESULTS;
  const { wines, total, partial, missingYear } = useMemo(
    () => searchTyped(catalog, text, limit),
    [catalog, text, limit],
  );
  const own = finderOf(usePrivateWines())(text);
  const isListed = total > 0 && !partial && !missingYear;
  const keep = <KeepOffer catalog={catalog} text={text} isFound={isListed || own.length > 0} />;
  if (own.length && !isListed)
    return (
      <Stack>
        <PrivateResults wines={own} />
        {keep}
      </Stack>
    );
  if (!total)
    return (
      <Stack>
        <Placeholder icon="search-outline" title={t('typed.none')} message={t('typed.advice')} />
        {keep}
      </Stack>
    );
  return (
    <Stack>
      <PrivateResults wines={own} />
      {!isListed && keep}
      <Text variant="label" color="softInk" role="status">
        {t(partial ? 'typed.partial' : own.length ? 'typed.listed' : 'typed.count', { count: total })}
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
      {isListed && total <= limit && keep}
    </Stack>
  );
}

/** A search's sure match in each vintage that it gave, or none. */
const sureWinesOf = ({ wines, sure }) => wines.filter((wine) => sure && isSameBottling(wine, wines[0]));

/** Names a best match only when the label leaves little doubt, and always shows what else it could be. */
export function LabelResults({ catalog, text, onRetry }) {
  const { t } = useTranslation('search');
  const privateWines = usePrivateWines();
  const listed = useMemo(() => searchLabel(catalog, text), [catalog, text]);
  const kept = useMemo(() => searchLabel(asCatalog(privateWines), text), [privateWines, text]);
  const { wines, sure, missingYear } = listed;
  const best = sureWinesOf(listed);
  const own = sureWinesOf(kept);
  const isKept = kept.sure && !kept.missingYear;
  const others = wines.filter((wine) => !best.includes(wine));
  const isListed = sure && !missingYear;
  const keep = !isKept && <KeepOffer catalog={catalog} text={text} isFound={isListed} />;
  return (
    <>
      <PrivateResults wines={own} highlighted={isKept && own.length === 1} />
      {!wines.length && !own.length && (
        <Placeholder icon="search-outline" title={t('label.none')} message={t('label.advice')}>
          <Button variant="secondary" icon="camera-outline" title={t('label.again')} onPress={onRetry} />
        </Placeholder>
      )}
      {sure && (
        <Section
          minor
          title={t('label.best')}
          subtitle={best.length > 1 && isListed && t('label.pickVintage')}
        >
          <MissingYear year={missingYear} />
          <WineList wines={best} highlighted={best.length === 1 && isListed} />
        </Section>
      )}
      {!isListed && keep}
      {others.length > 0 && (
        <Section
          minor
          title={t(sure ? 'label.others' : 'label.closest')}
          subtitle={!sure && t('label.unsure')}
        >
          <WineList wines={others} />
        </Section>
      )}
      {isListed && keep}
    </>
  );
}
