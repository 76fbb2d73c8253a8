import { useTranslation } from 'react-i18next';
import { sum } from '#core/collections.js';
import { compareLevels, breakdownOf } from '#core/wine/breakdown.js';
import { MatchLine } from '../match/MatchLine';
import { Card, Section } from '../ui';
import { LevelTracks } from './LevelTracks';
import { ScoreBreakdown, BreakdownLine } from './ScoreBreakdown';

/** My attributes over a wine's, then each term of its score. `matcher` is mine, and gives this wine a score. */
export function WhyThisMatch({ wine, matcher }) {
  const { t } = useTranslation('wine');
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
        <LevelTracks levels={levels} varietal={wine.varietal} />
        <ScoreBreakdown note={t('breakdown.note')}>
          {lines.map(({ term, hundredths }) => (
            <BreakdownLine
              key={term}
              name={t(`breakdown.${term}`, names)}
              detail={details[term]}
              value={t(term === 'start' ? 'score' : 'scoreChange', { score: hundredths / 100 })}
            />
          ))}
          <BreakdownLine total name={t('breakdown.total')} value={t('score', { score: total / 100 })} />
        </ScoreBreakdown>
      </Card>
    </Section>
  );
}
