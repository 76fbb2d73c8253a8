// A score is shown as one of four named bands, best first.
export const BANDS = ['top', 'good', 'fair', 'stretch'];

const MIN_SCORE = { top: 4.9, good: 4.3, fair: 3.7, stretch: -Infinity };

export const bandOf = (score) => (score === null ? null : BANDS.find((band) => score >= MIN_SCORE[band]));

/** Whether a wine or winery with this score is said to suit someone. */
export const suits = (score) => score !== null && score >= MIN_SCORE.good;
