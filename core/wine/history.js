// The rules of a wine history that someone brings as a file.
export const MAX_HISTORY_MB = 5;
export const MAX_HISTORY_ROWS = 10_000;

/** Why a row makes no rating. */
export const SKIP_CODES = ['unreadable', 'repeated', 'already_rated', 'not_rated'];
/** What a rating that is imported has lost. */
export const WARNING_CODES = ['note_shortened', 'date_unclear', 'visit_unclear'];

const MIDDLE_STARS = 3;

/** The nearest whole star. A half goes toward 3, so that a lukewarm 3.5 never counts as liked. */
export const wholeStars = (stars) =>
  Math.max(1, stars > MIDDLE_STARS ? Math.ceil(stars - 0.5) : Math.floor(stars + 0.5));
