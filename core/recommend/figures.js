// What the crowd thinks of each wine. A tally is [raters, total stars].

/** Nothing is shown or learned that rests on fewer people than this, so no one's rating can be read from it. */
export const LEAST_PEOPLE = 3;

export const averageStars = ([raters, stars]) => (raters < LEAST_PEOPLE ? null : stars / raters);
