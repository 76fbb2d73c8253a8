// A score is shown as one of four named bands, best first. A band is a place among one person's own scores.
export const BANDS = ['top', 'good', 'fair', 'stretch'];

// For every band but the last: the share of a list that it reaches down to, and its lowest possible score.
export const WINE_SCALE = { shares: [1 / 10, 1 / 3, 2 / 3], floors: [4, 3.6, 3.2] };
// A mean over a whole cellar is lower than its best wine.
export const WINERY_SCALE = { shares: [1 / 20, 1 / 3, 2 / 3], floors: [3.3, 3.1, 2.9] };

// A tie may carry a band past its share, but only this far.
const MAX_OVERSHOOT = 1.5;
// Among so few, a place says little, so these scores earn each band too.
const MIN_RANKED = 30;
const SURE_SCORES = [4.9, 4.3, 3.7];

/** The score at which a share of the descending `scores` ends. Equal scores stay on one side. */
function cutAt(scores, share) {
  const target = scores.length * share;
  const score = scores[Math.floor(target)];
  const [above, through] = [scores.indexOf(score), scores.lastIndexOf(score) + 1];
  const takesTie = !above || (through <= target * MAX_OVERSHOOT && through - target < target - above);
  return takesTie ? score : scores[above - 1];
}

/** A function from a score to its band among `scores`. */
export function bandsAmong(scores, { shares, floors }) {
  const descending = new Float64Array(scores).sort().reverse();
  const cuts = shares.map((share, index) => {
    const sure = scores.length < MIN_RANKED ? SURE_SCORES[index] : Infinity;
    return Math.max(floors[index], Math.min(sure, scores.length ? cutAt(descending, share) : Infinity));
  });
  // A score that a whole third of the list shares tells nothing apart, as after one answer, so it is only good.
  if (scores.length >= MIN_RANKED && descending[Math.floor(scores.length * shares[1])] >= cuts[0])
    cuts[0] = Infinity;
  return (score) => BANDS.find((band, index) => score >= cuts[index]) ?? 'stretch';
}

export const worseBand = (a, b) => (BANDS.indexOf(a) > BANDS.indexOf(b) ? a : b);
export const betterBand = (a, b) => (worseBand(a, b) === a ? b : a);

/** Whether a match, which may be null, is said to suit someone. */
export const suits = (match) => match?.band === 'top' || match?.band === 'good';

/** Sorts matches by band and then by score, best first. */
export const byMatch = (a, b) => BANDS.indexOf(a.band) - BANDS.indexOf(b.band) || b.score - a.score;

// More than any score.
const BAND_STEP = 10;

/** `byMatch` as one number. A group's band is its least happy taster's own, so a higher score can have a lower band. */
export const standingOf = (match) => match && match.score - BAND_STEP * BANDS.indexOf(match.band);
