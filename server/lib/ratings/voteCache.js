// The counted stars in memory, wine by wine, at five bytes a rating.
import { isDeepStrictEqual } from 'node:util';

const NO_VOTES = { raters: new Int32Array(), stars: new Int8Array() };

export function createVoteCache() {
  const byWine = new Map();
  const raterNumbers = new Map();
  const numberOf = ({ rater }) => {
    if (!raterNumbers.has(rater)) raterNumbers.set(rater, raterNumbers.size);
    return raterNumbers.get(rater);
  };

  return {
    /** Sets all of one wine's { rater, stars } votes, and says whether they differ from those it had. */
    replace(wineId, votes) {
      const before = byWine.get(wineId) ?? NO_VOTES;
      const after = {
        raters: new Int32Array(votes.map(numberOf)),
        stars: new Int8Array(votes.map(({ stars }) => stars)),
      };
      byWine.set(wineId, after);
      return !isDeepStrictEqual(before, after);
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
