// Learns links between wines: "people who enjoyed this one loved that one". Wines and raters are numbers here,
// and each table is flat: row r of a table lies between starts[r] and starts[r + 1].
import { DISLIKED_STARS, LIKED_STARS } from '../taste/score.js';
import { MIN_PEOPLE } from './figures.js';

const LINKS_PER_WINE = 100;
// A rater's cost grows with the square of their ratings while their weight shrinks, so the heaviest are left out.
const MAX_RATINGS = 2000;
// A link is discounted by how popular its two wines are, or every wine would lead to the famous ones.
const PRIOR_FANS = 50;
const SOURCE_DISCOUNT = 1.1;
const TARGET_DISCOUNT = 0.65;

export const enjoyed = (stars) => stars > DISLIKED_STARS;

const discount = (fans, power) => (fans + PRIOR_FANS) ** -power;

function eachVote({ starts, raters, stars }, visit) {
  for (let wine = 0; wine + 1 < starts.length; wine += 1)
    for (let index = starts[wine]; index < starts[wine + 1]; index += 1)
      visit(wine, raters[index], stars[index]);
}

/** For each rater, how many wines they enjoyed, and which they loved. */
function byRater(votes) {
  const enjoyedCounts = new Int32Array(votes.raterCount);
  const starts = new Int32Array(votes.raterCount + 1);
  const fans = new Int32Array(votes.starts.length - 1);
  eachVote(votes, (wine, rater, stars) => {
    if (enjoyed(stars)) enjoyedCounts[rater] += 1;
    if (stars < LIKED_STARS) return;
    starts[rater + 1] += 1;
    fans[wine] += 1;
  });
  for (let rater = 0; rater < votes.raterCount; rater += 1) starts[rater + 1] += starts[rater];

  const loved = new Int32Array(starts[votes.raterCount]);
  const next = starts.slice();
  eachVote(votes, (wine, rater, stars) => {
    if (stars >= LIKED_STARS) loved[next[rater]++] = wine;
  });
  return { enjoyedCounts, starts, loved, fans };
}

/** From `votes`, { starts, raters, stars, raterCount } with a row per wine, to { starts, targets, weights }. */
export function learnLinks(votes) {
  const wineCount = votes.starts.length - 1;
  const { enjoyedCounts, starts: lovedStarts, loved, fans } = byRater(votes);
  const targetDiscounts = Float64Array.from(fans, (count) => discount(count, TARGET_DISCOUNT));
  const people = new Int32Array(wineCount);
  const support = new Float64Array(wineCount);
  const links = {
    starts: new Int32Array(wineCount + 1),
    targets: new Int32Array(wineCount * LINKS_PER_WINE),
    weights: new Float32Array(wineCount * LINKS_PER_WINE),
  };
  let linkCount = 0;

  for (let source = 0; source < wineCount; source += 1) {
    const reached = [];
    let enjoyers = 0;
    for (let vote = votes.starts[source]; vote < votes.starts[source + 1]; vote += 1) {
      const rater = votes.raters[vote];
      if (!enjoyed(votes.stars[vote]) || enjoyedCounts[rater] > MAX_RATINGS) continue;
      enjoyers += 1;
      // Each rater has a weight of one, spread over the wines that they enjoyed.
      const share = 1 / enjoyedCounts[rater];
      for (let index = lovedStarts[rater]; index < lovedStarts[rater + 1]; index += 1) {
        const target = loved[index];
        if (people[target]++ === 0) reached.push(target);
        support[target] += share;
      }
    }

    const backed = reached.filter((target) => target !== source && people[target] >= MIN_PEOPLE);
    const weightOf = (target) => support[target] * targetDiscounts[target];
    const sourceDiscount = discount(enjoyers, SOURCE_DISCOUNT);
    backed.sort((a, b) => weightOf(b) - weightOf(a));
    for (const target of backed.slice(0, LINKS_PER_WINE)) {
      links.targets[linkCount] = target;
      links.weights[linkCount++] = weightOf(target) * sourceDiscount;
    }
    links.starts[source + 1] = linkCount;
    for (const target of reached) people[target] = support[target] = 0;
  }
  return { ...links, targets: links.targets.slice(0, linkCount), weights: links.weights.slice(0, linkCount) };
}
