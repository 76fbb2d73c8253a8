// What the crowd thinks of each wine. A tally is [raters, total stars].

/** Nothing is shown or learned that rests on fewer people than this. */
export const MIN_PEOPLE = 3;

// Every wine starts as if this many people had given it the mean of all ratings, so a few raves do not win.
const PRIOR_RATERS = 10;
const DEFAULT_MEAN = 3;

export const NO_TALLIES = new Map();

export const averageStars = ([raters, stars]) => (raters < MIN_PEOPLE ? null : stars / raters);

export function pool(tallies) {
  const pooled = [0, 0];
  for (const tally of tallies) {
    pooled[0] += tally?.[0] ?? 0;
    pooled[1] += tally?.[1] ?? 0;
  }
  return pooled;
}

/** Gives a function from a tally, or none, to its smoothed mean among these `tallies`. */
export function smoothingAmong(tallies) {
  const usual = averageStars(pool(tallies.values())) ?? DEFAULT_MEAN;
  return ([raters, stars] = [0, 0]) => (stars + PRIOR_RATERS * usual) / (raters + PRIOR_RATERS);
}
