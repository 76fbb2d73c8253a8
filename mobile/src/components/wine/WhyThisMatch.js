import { useTranslation } from 'react-i18next';
import { sum } from '#core/collections.js';
import { tasteOf } from '#core/taste/matcher.js';
import { compareLevels, workingOf } from '#core/wine/working.js';
import { MatchLine } from '../match/MatchLine';
import { Card, Section } from '../ui';
import { LevelTracks } from './LevelTracks';
import { Working, WorkingLine } from './Working';

/** My attributes over a wine's, then each term of its score. `matcher` is mine, and gives this wine a score. */
export function WhyThisMatch({ wine, matcher }) {
  const { t } = useTranslation('wine');
  const levels = compareLevels(wine, matcher.profile);
  const gaps = levels.map(({ gap }) => gap).filter((gap) => gap !== null);
  const { lines, total } = workingOf(matcher.termsOf(wine));
  const details = {
    gap: t('working.gapDetail', {
      count: sum(gaps),
      attributes: t('working.attributes', { count: gaps.length }),
    }),
    varietal: t('working.varietalDetail', {
      count: matcher.likedByVarietal.get(tasteOf(wine).varietal) ?? 0,
    }),
  };
  const names = { style: t(`taste:plural.${wine.style}`), varietal: wine.varietal };
  return (
    <Section title={t('why.title')}>
      <Card>
        <MatchLine match={matcher.wineMatch(wine)} />
        <LevelTracks levels={levels} varietal={wine.varietal} />
        <Working note={t('working.note')}>
          {lines.map(({ term, hundredths }) => (
            <WorkingLine
              key={term}
              name={t(`working.${term}`, names)}
              detail={details[term]}
              value={t(term === 'start' ? 'score' : 'scoreChange', { score: hundredths / 100 })}
            />
          ))}
          <WorkingLine total name={t('working.total')} value={t('score', { score: total / 100 })} />
        </Working>
      </Card>
    </Section>
  );
}
