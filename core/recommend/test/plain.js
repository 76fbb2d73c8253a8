// The rules written out as directly as they can be, with no thought of speed.
// Tests hold the real ranking to them, and the benchmark races it against them.
import { ATTRIBUTES } from '../../catalog/vocabulary.js';
import { bottlingOf } from '../../wine/vintages.js';

const mean = (numbers) => numbers.reduce((total, number) => total + number, 0) / numbers.length;
const byScore = (a, b) => Math.round(((b.score ?? -1) - (a.score ?? -1)) * 1e9);
const byId = (a, b) => (a.id < b.id ? -1 : 1);

/** `ratings` are { wine, stars }. */
export function plainScore(profile, ratings, wine) {
  const wanted = (attribute) => profile.byStyle?.[wine.style]?.[attribute] ?? profile[attribute];
  const gaps = ATTRIBUTES.filter((attribute) => wanted(attribute) !== null && wine[attribute] !== null).map(
    (attribute) => Math.abs(wanted(attribute) - wine[attribute]),
  );
  if (!gaps.length) return null;

  let score = 5 - mean(gaps);
  if (profile.styles.includes(wine.style)) score += 0.5;
  const liked = ratings.filter((rating) => rating.stars >= 4 && rating.wine.varietal === wine.varietal);
  score += Math.min(0.3 * liked.length, 1);
  if (ratings.some((rating) => rating.wine === wine && rating.stars <= 2)) score -= 1;
  return score;
}

/** 'disliked', 'avoided', 'caution' or null. */
export function plainWarning(profile, ratings, wine) {
  const stars = ratings.find((rating) => rating.wine === wine)?.stars;
  if (stars <= 2) return 'disliked';
  if (profile.avoidedVarietals?.includes(wine.varietal)) return 'avoided';
  const alike = ratings.filter(
    ({ wine: other }) =>
      other.varietal === wine.varietal &&
      other.style === wine.style &&
      ATTRIBUTES.every((name) => !other[name] || !wine[name] || Math.abs(other[name] - wine[name]) <= 1),
  );
  const disliked = alike.filter((rating) => rating.stars <= 2).length;
  return !(stars >= 4) && disliked >= 3 && disliked / alike.length >= 0.75 ? 'caution' : null;
}

function plainWines(scored, ratings, { affinityOf, smoothedOf }) {
  const ranked = scored
    .filter(({ wine }) => !ratings.some((rating) => rating.wine === wine))
    .sort(
      (a, b) =>
        byScore(a, b) ||
        affinityOf(b.wine) - affinityOf(a.wine) ||
        smoothedOf([b.wine]) - smoothedOf([a.wine]) ||
        byId(a, b),
    );
  const labels = new Set();
  const chosen = [];
  const surplus = [];
  for (const entry of ranked) {
    const { producer } = entry.wine;
    const label = bottlingOf(entry.wine);
    if (labels.has(label)) continue;
    labels.add(label);
    (chosen.filter(({ wine }) => wine.producer === producer).length < 2 ? chosen : surplus).push(entry);
    if (chosen.length === 10) break;
  }
  return [...chosen, ...surplus].slice(0, 10).sort((a, b) => ranked.indexOf(a) - ranked.indexOf(b));
}

/** "For you" as { wines, wineries }, each entry with `id` and `score`. `ratings` are { wineId, stars }. */
export function plainForYou(catalog, { profile, ratings }, tieBreaks = {}) {
  const { affinityOf = () => 0, smoothedOf = () => 0 } = tieBreaks;
  const rated = ratings.map(({ wineId, stars }) => ({ wine: catalog.wineById.get(wineId), stars }));
  const scores = new Map(catalog.wines.map((wine) => [wine, plainScore(profile, rated, wine)]));
  const wineries = catalog.wineries.map(({ id }) => {
    const poured = catalog.winesOf(id);
    const known = poured.map((wine) => scores.get(wine)).filter((score) => score !== null);
    return { id, poured, score: known.length ? mean(known) : null };
  });
  const scored = [...scores].map(([wine, score]) => ({ id: wine.id, wine, score }));
  const ranked = wineries.sort(
    (a, b) => byScore(a, b) || smoothedOf(b.poured) - smoothedOf(a.poured) || byId(a, b),
  );
  const isUnwelcome = ({ poured }) =>
    poured.filter((wine) => plainWarning(profile, rated, wine)).length > poured.length / 2;
  const chosen = [...ranked.filter((winery) => !isUnwelcome(winery)), ...ranked.filter(isUnwelcome)].slice(
    0,
    10,
  );
  return {
    wines: plainWines(
      scored.filter(({ wine }) => !plainWarning(profile, rated, wine)),
      rated,
      { affinityOf, smoothedOf },
    ),
    wineries: ranked.filter((winery) => chosen.includes(winery)),
  };
}
