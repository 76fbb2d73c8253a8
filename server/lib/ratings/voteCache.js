// Everyone's stars in memory, wine by wine, at five bytes a rating.
import { sum } from '#core/collections.js';
import { MIN_PEOPLE } from '#core/recommend/figures.js';

export function createVoteCache() {
  const byWine = new Map();
  const raterNumbers = new Map();
  const numberOf = ({ rater }) => {
    if (!raterNumbers.has(rater)) raterNumbers.set(rater, raterNumbers.size);
    return raterNumbers.get(rater);
  };

  return {
    /** Sets all of one wine's { rater, stars } votes. */
    replace(wineId, votes) {
      const stars = votes.map((vote) => vote.stars);
      byWine.set(wineId, {
        raters: new Int32Array(votes.map(numberOf)),
        stars: new Int8Array(stars),
        tally: [stars.length, sum(stars)],
      });
    },

    /** The tallies that may be shown, by wine id. */
    tallies() {
      const tallies = new Map();
      for (const [wineId, { tally }] of byWine) if (tally[0] >= MIN_PEOPLE) tallies.set(wineId, tally);
      return tallies;
    },

    /** The wines' ids, and their votes as the flat table that `learnLinks` reads. */
    table() {
      const rows = [...byWine.values()];
      const starts = new Int32Array(rows.length + 1);
      rows.forEach((row, index) => (starts[index + 1] = starts[index] + row.stars.length));
      const raters = new Int32Array(starts.at(-1));
      const stars = new Int8Array(starts.at(-1));
      rows.forEach((row, index) => {
        raters.set(row.raters, starts[index]);
        stars.set(row.stars, starts[index]);
      });
      return { wineIds: [...byWine.keys()], votes: { starts, raters, stars, raterCount: raterNumbers.size } };
    },
  };
}
