import { useTranslation } from 'react-i18next';
import { sum } from '#core/collections.js';
import { LIKED_STARS } from '#core/taste/score.js';
import { compareLevels, breakdownOf } from '#core/wine/breakdown.js';
import { MatchLine } from '../match/MatchLine';
import { Card, Section, Text } from '../ui';
import { LevelTracks } from './LevelTracks';
import { ScoreBreakdown, BreakdownLine } from './ScoreBreakdown';

/** Where a wine stands among my others. */
function Place({ wine, matcher }) {
  const { t } = useTranslation('match');
  const { above, total } = matcher.placeOf(wine);
  const isLiked = matcher.starsByWine.get(wine.id) >= LIKED_STARS;
  return (
    <Text color="softInk">
      {matcher.warningOf(wine)
        ? t('place.overruled')
        : t(isLiked ? 'place.liked' : 'place.usual', { place: t('place.above', { count: above, total }) })}
    </Text>
  );
}

/** My attributes over a wine's, then each term of its score. `matcher` is mine, and gives this wine a score. */
export function WhyThisMatch({ wine, matcher }) {
  const { t } = useTranslation('match');
  const levels = compareLevels(wine, matcher.profile);
  const gaps = levels.map(({ gap }) => gap).filter((gap) => gap !== null);
  const { lines, total } = breakdownOf(matcher.termsOf(wine));
  const details = {
    gap: t('breakdown.gapDetail', {
      count: sum(gaps),
      attributes: t('breakdown.attributes', { count: gaps.length }),
    }),
    varietal: t('breakdown.varietalDetail', {
      count: matcher.likedCountOf(wine),
    }),
  };
  const names = { style: t(`taste:plural.${wine.style}`), varietal: wine.varietal };
  return (
    <Section title={t('why.title')}>
      <Card>
        <MatchLine match={matcher.wineMatch(wine)} />
        <Place wine={wine} matcher={matcher} />
        <LevelTracks levels={levels} varietal={wine.varietal} />
        <ScoreBreakdown note={t('breakdown.note')}>
          {lines.map(({ term, hundredths }) => (
            <BreakdownLine
              key={term}
              name={t(`breakdown.${term}`, names)}
              detail={details[term]}
              value={t(term !== 'start' && hundredths > 0 ? 'scoreGain' : 'score', {
                score: hundredths / 100 || 0,
              })}
            />
          ))}
          <BreakdownLine total name={t('breakdown.total')} value={t('score', { score: total / 100 })} />
        </ScoreBreakdown>
      </Card>
    </Section>
  );
}
