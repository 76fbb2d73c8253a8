// The reasons for a match, each as { key, values } for the app to put into words.
import { ATTRIBUTES } from '../catalog/vocabulary.js';
import { suits } from './bands.js';
import { isDisliked, isLiked, tasteOf } from './history.js';
import { findVarietal } from './varietals.js';

const MIDDLE = 3;
const MAX_WINES_NAMED = 2;
const TRAIT_PHRASINGS = ['traits', 'asked', 'palate'];
// Nearly every wine is dry, so sweetness is named only where nothing else stands out.
const TELLING_FIRST = ['body', 'tannin', 'oak', 'acidity', 'sweetness'].map((name) =>
  ATTRIBUTES.indexOf(name),
);
const TRAITS = ATTRIBUTES.map((name) =>
  ['low', 'low', 'mid', 'high', 'high'].map((side) => `${name}.${side}`),
);

/** The traits that describe both a wine and the palate: exact ones first, then the most pronounced. */
function sharedTraits(wanted, levels) {
  const gap = (at) => Math.abs(wanted[at] - levels[at]);
  const strength = (at) => Math.abs(levels[at] - MIDDLE);
  const traitOf = (some, at) => TRAITS[at][some[at] - 1];
  return TELLING_FIRST.filter((at) => levels[at] && traitOf(levels, at) === traitOf(wanted, at))
    .sort((a, b) => gap(a) - gap(b) || strength(b) - strength(a))
    .map((at) => traitOf(levels, at));
}

const reason = (key, values = {}) => ({ key: `match:reason.${key}`, values });

/** Where a wine misses the palate, the widest gap first. */
function gapReasons(wanted, levels) {
  const gap = (at) => (wanted[at] && levels[at] ? Math.abs(wanted[at] - levels[at]) : 0);
  return TELLING_FIRST.filter(gap)
    .sort((a, b) => gap(b) - gap(a))
    .map((at) => reason(`${levels[at] > wanted[at] ? 'more' : 'less'}.${ATTRIBUTES[at]}`));
}

/** Every pair of shared traits, and then each alone, taking the phrasings in turn. `kind` is a chosen style. */
function traitReasons(traits, kind) {
  const phrasings = kind ? ['style', ...TRAIT_PHRASINGS] : TRAIT_PHRASINGS;
  const pairs = traits.flatMap((second, index) =>
    traits.slice(0, index).map((first) => ({ first, second, context: 'two' })),
  );
  return [...pairs, ...traits.map((first) => ({ first }))].map((values, index) => {
    const key = phrasings[index % phrasings.length];
    return reason(key, key === 'style' ? { kind, ...values } : values);
  });
}

/** How near a wine is to every answer, if it is known on each and a step away at most. */
function closenessReasons(wanted, levels) {
  const gaps = wanted.map((level, at) => level && (levels[at] ? Math.abs(level - levels[at]) : Infinity));
  const widest = Math.max(...gaps);
  return widest > 1 ? [] : [reason(widest ? 'close' : 'exact')];
}

/** Liked wines of this grape and style, unless as many of them were disliked. */
function likedReasons(wine, history) {
  const mostlyLiked = (rated) => {
    const liked = rated.filter(isLiked);
    return liked.length > rated.filter(isDisliked).length ? liked : [];
  };
  const { length: count } = mostlyLiked(history.ratedOfKind(wine));
  const alike = mostlyLiked(history.ratedAlike(wine)).filter((rated) => rated.wine.producer);
  return [
    ...(count ? [reason('varietal', { count, varietal: wine.varietal })] : []),
    ...alike
      .sort((a, b) => b.stars - a.stars)
      .slice(0, MAX_WINES_NAMED)
      .map((rated) => reason('like', { producer: rated.wine.producer })),
  ];
}

/** Why a wine suits someone, or else what keeps it from doing so: at least one reason, the most telling first. */
export function wineReasons(banded, { history, wanted, preferredStyle }) {
  const { wine, warning } = banded;
  const stars = history.starsByWine.get(wine.id);
  if (warning === 'avoided') return [reason('avoided', { varietal: wine.varietal })];
  if (warning === 'caution')
    return [reason('caution', { count: history.ratedAlike(wine).filter(isDisliked).length })];
  if (stars) return [reason('rated', { count: stars })];

  const { levels } = tasteOf(wine);
  const gaps = gapReasons(wanted, levels);
  if (!suits(banded)) return gaps.length ? gaps : [reason('outranked')];
  const traits = traitReasons(sharedTraits(wanted, levels), preferredStyle && wine.style);
  return [
    ...likedReasons(wine, history),
    ...traits.slice(0, 1),
    ...closenessReasons(wanted, levels),
    ...traits.slice(1),
    reason('amongBest'),
  ];
}

export function wineryReason({ suited, total }) {
  if (!suited) return reason('noneSuited');
  return total === 1 ? reason('onlyWineSuits') : reason('suited', { count: suited, total });
}

/** Whether the grape alone tells what a wine is: not so for a rosé of Pinot Noir. */
export const hasUsualStyle = ({ varietal, style }) => findVarietal(varietal)?.style === style;

/** What suits one person among the wines that a tasting lists. `match` may be null. */
export function pourReasons(match) {
  if (!match?.listed) return [];
  return match.tasters[0].pours.filter(suits).map(({ wine: { varietal, style } }) => {
    const context = hasUsualStyle({ varietal, style }) ? undefined : 'styled';
    return reason('pours', { tasting: match.offering.title, varietal, kind: style, context });
  });
}

/** How many of a tasting's wines suit one person. */
export function tastingReason({ wines, tasters: [{ pours, inStyle }] }, matcher) {
  if (!pours.length) return reason('nothingWelcome');
  if (!inStyle) return reason('offStyle');
  return wineryReason({ suited: wines.map(matcher.bandedWine).filter(suits).length, total: wines.length });
}

/** How many of a group are suited. */
export function groupReason(tasters) {
  const count = tasters.filter(suits).length;
  if (count === tasters.length) return reason(count > 1 ? 'suitsAll' : 'suitsParty');
  return count ? reason('suitsSome', { count, total: tasters.length }) : reason('suitsNone');
}

/** One reason from each list: the first that the row has used least. */
export function variedReasons(lists) {
  const uses = new Map();
  const usesOf = ({ text }) => uses.get(text) ?? 0;
  return lists.map((reasons) => {
    const [chosen] = reasons
      .map((each) => ({ each, text: JSON.stringify(each) }))
      .sort((a, b) => usesOf(a) - usesOf(b));
    uses.set(chosen.text, usesOf(chosen) + 1);
    return chosen.each;
  });
}
