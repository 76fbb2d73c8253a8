import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseWines, stillHold } from '#core/guide/choose.js';
import { Button, Notice, Placeholder, Stack } from '../../components/ui';
import { GuidePick } from '../../components/wine/GuidePick';
import { useMatches } from '../../data/matches';
import { useMyRatings } from '../../data/ratings';

/** The wines that a set of answers leads to. They hold still when one is rated, unless that makes it wrong. */
export function GuidePicks({ catalog, answers, onTurn }) {
  const { t } = useTranslation('guide');
  const navigation = useNavigation();
  const ratings = useMyRatings();
  const { wineScore: scoreOf, warningOf: isRuledOut, bandedWine } = useMatches().mine;
  const person = { ratings, scoreOf, isRuledOut };
  const choose = (passed) => ({ ...chooseWines(catalog, answers, { ...person, passed }), passed });
  const [{ picks, more, passed }, setChoice] = useState(() => choose([]));
  if (!stillHold(catalog, picks, person)) setChoice(choose(passed));
  if (!picks.length) return <Placeholder icon="wine-outline" title={t('none')} message={t('noneHint')} />;

  const { purpose, style, mood } = answers;
  const words = { wines: t(`taste:plural.${style ?? 'any'}`), purpose: t(`purposes.${purpose}.phrase`) };
  const shortfall = [
    picks.some(({ fitsMood }) => !fitsMood) && t(`otherMood.${mood}`, words),
    style && picks.some(({ wine }) => wine.style !== style) && t('otherStyles', words),
  ]
    .filter(Boolean)
    .join(' ');
  const showOthers = () => {
    setChoice(choose([...passed, ...picks.map(({ wine }) => wine.id)]));
    onTurn();
  };
  return (
    <Stack>
      {Boolean(shortfall) && <Notice tone="neutral" message={shortfall} />}
      {picks.map((pick) => {
        const { wine, tasting } = pick;
        const place = catalog.providerById.get(tasting?.providerId ?? wine.wineryId);
        return (
          <GuidePick
            key={wine.id}
            pick={pick}
            purpose={purpose}
            band={bandedWine(wine)?.band}
            place={place}
            onWine={() => navigation.push('Wine', { id: wine.id })}
            onPlace={() => navigation.push(tasting ? 'Offering' : 'Winery', { id: (tasting ?? place).id })}
          />
        );
      })}
      {more && <Button variant="secondary" icon="refresh" title={t('more')} onPress={showOthers} />}
    </Stack>
  );
}
