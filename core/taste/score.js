// The match formula. It counts in points, sixtieths of a score: a mean over one to five attributes
// and every bonus is then a whole number, so equal scores are exactly equal.
import { ATTRIBUTES } from '../catalog/vocabulary.js';

export const POINTS_PER_SCORE = 60;
export const LIKED_STARS = 4;
export const DISLIKED_STARS = 2;

const PERFECT_FIT = 300;
const STYLE_BONUS = 30;
const VARIETAL_BONUS = 18;
const MAX_VARIETAL_BONUS = 60;
const DISLIKE_PENALTY = -60;

export const isEmptyProfile = (profile) => ATTRIBUTES.every((attribute) => profile?.[attribute] == null);

/** A style's own sliders, where set, stand in for the general ones. */
export const wantedLevel = (profile, style, attribute) =>
  profile.byStyle?.[style]?.[attribute] ?? profile[attribute] ?? null;

// Levels are the five attributes in order, with 0 for one that is unknown.
export const wantedLevels = (profile, style) =>
  ATTRIBUTES.map((attribute) => wantedLevel(profile, style, attribute) ?? 0);
export const levelsOf = (wine) => ATTRIBUTES.map((attribute) => wine[attribute] ?? 0);

/** Five minus the mean gap, over the attributes that both have; null when they share none. */
export function fitOfLevels(wanted, levels) {
  let gap = 0;
  let shared = 0;
  for (let index = 0; index < wanted.length; index += 1) {
    if (!wanted[index] || !levels[index]) continue;
    gap += Math.abs(wanted[index] - levels[index]);
    shared += 1;
  }
  return shared ? PERFECT_FIT - gap * (POINTS_PER_SCORE / shared) : null;
}

export const fitPoints = (profile, wine) => fitOfLevels(wantedLevels(profile, wine.style), levelsOf(wine));
export const stylePoints = (profile, { style }) => (profile.styles.includes(style) ? STYLE_BONUS : 0);
export const varietalPoints = (likedCount) => Math.min(likedCount * VARIETAL_BONUS, MAX_VARIETAL_BONUS);
export const dislikePoints = (stars) => (stars <= DISLIKED_STARS ? DISLIKE_PENALTY : 0);
