// The main reason for a match, as { key, values } for the app to put into words.
import { ATTRIBUTES } from '../catalog/vocabulary.js';
import { suits } from './bands.js';

const MIDDLE = 3;
// Nearly every wine is dry, so sweetness is named only where nothing else stands out.
const TELLING_FIRST = ['body', 'tannin', 'oak', 'acidity', 'sweetness'].map((name) =>
  ATTRIBUTES.indexOf(name),
);
const TRAITS = ATTRIBUTES.map((name) =>
  ['low', 'low', 'mid', 'high', 'high'].map((side) => `${name}.${side}`),
);

/** The attributes on which a wine meets the palate: exact ones first, then the most pronounced. */
function sharedTraits(wanted, levels) {
  const gap = (at) => Math.abs(wanted[at] - levels[at]);
  const strength = (at) => Math.abs(levels[at] - MIDDLE);
  return TELLING_FIRST.filter((at) => wanted[at] && levels[at] && gap(at) <= 1)
    .sort((a, b) => gap(a) - gap(b) || strength(b) - strength(a))
    .map((at) => TRAITS[at][levels[at] - 1]);
}

function widestGap(wanted, levels) {
  const gap = (at) => (wanted[at] && levels[at] ? Math.abs(wanted[at] - levels[at]) : 0);
  const at = TELLING_FIRST.reduce((widest, next) => (gap(next) > gap(widest) ? next : widest));
  const side = levels[at] > wanted[at] ? 'more' : 'less';
  return { key: `match:reason.${side}.${ATTRIBUTES[at]}`, values: {} };
}

/** Why a wine suits someone, or else what most keeps it from doing so. `stars` is their own rating of it. */
export function wineReason({ wine, score, wanted, levels, preferredStyle, likedOfVarietal, stars }) {
  if (stars) return { key: 'match:reason.rated', values: { count: stars } };
  if (!suits(score)) return widestGap(wanted, levels);
  if (likedOfVarietal)
    return { key: 'match:reason.varietal', values: { count: likedOfVarietal, varietal: wine.varietal } };

  const [first, second] = sharedTraits(wanted, levels);
  if (!first) return widestGap(wanted, levels);
  const context = second && 'two';
  return preferredStyle
    ? { key: 'match:reason.style', values: { kind: wine.style, first, second, context } }
    : { key: 'match:reason.traits', values: { first, second, context } };
}

export function wineryReason({ suited, total }) {
  if (!suited) return { key: 'match:reason.noneSuited', values: {} };
  if (total === 1) return { key: 'match:reason.onlyWineSuits', values: {} };
  return { key: 'match:reason.suited', values: { count: suited, total } };
}
