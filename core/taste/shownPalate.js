// The palate that a history of ratings shows, offered in place of the quiz.
import { ATTRIBUTES, WINE_STYLES } from '../catalog/vocabulary.js';
import { sum } from '../collections.js';
import { byAttribute, likedWines } from './palate.js';

/** Fewer loved wines than this say nothing, of a palate or of one style. */
export const MIN_LOVED = 3;
// A style whose loved wines are this many steps, in all, from those of the leading style gets sliders of its own.
const MIN_STEPS_APART = 2;
// A preferred style makes up this much of what is loved, and at least this much of it is loved.
const MIN_SHARE_OF_LOVED = 0.15;
const MIN_SHARE_OF_STYLE = 0.5;

const hasLevels = (wine) => ATTRIBUTES.some((attribute) => wine[attribute] != null);

// The median is the level with the least total gap, and two Ports do not make a lover of dry reds sweet-toothed.
const medianLevels = (wines) =>
  byAttribute((attribute) => {
    const levels = wines.map((wine) => wine[attribute]).filter((level) => level !== null);
    return levels.sort((a, b) => a - b)[(levels.length - 1) >> 1] ?? null;
  });

function stepsApart(wines, others) {
  const [a, b] = [medianLevels(wines), medianLevels(others)];
  return sum(ATTRIBUTES.map((name) => (a[name] && b[name] ? Math.abs(a[name] - b[name]) : 0)));
}

/**
 * From { wine, stars }, gives { profile, loved, evidence }, or null if too few were loved. `evidence` has one
 * { style, wines } for the usual answers, whose style is null, and one for each style with its own sliders.
 */
export function shownPalate(rated) {
  const known = rated.filter(({ wine }) => wine.style && hasLevels(wine));
  const loved = likedWines(known.slice().sort((a, b) => b.stars - a.stars));
  if (loved.length < MIN_LOVED) return null;

  const [leading, ...others] = WINE_STYLES.map((style) => ({
    style,
    wines: loved.filter((wine) => wine.style === style),
    tried: known.filter(({ wine }) => wine.style === style).length,
  })).sort((a, b) => b.wines.length - a.wines.length);
  const telling = others.filter(({ wines }) => wines.length >= MIN_LOVED);
  const own = telling.filter(({ wines }) => stepsApart(wines, leading.wines) >= MIN_STEPS_APART);
  const usual = loved.filter((wine) => !own.some(({ style }) => style === wine.style));
  const preferred = telling.filter(
    ({ wines, tried }) =>
      wines.length >= loved.length * MIN_SHARE_OF_LOVED && wines.length >= tried * MIN_SHARE_OF_STYLE,
  );

  return {
    profile: {
      ...medianLevels(usual),
      styles: [leading, ...preferred].map(({ style }) => style),
      byStyle: Object.fromEntries(own.map(({ style, wines }) => [style, medianLevels(wines)])),
    },
    loved,
    evidence: [{ style: null, wines: usual }, ...own.map(({ style, wines }) => ({ style, wines }))],
  };
}
