import { valleyDate } from './valley/time.js';

export const DRINKING_AGE = 21;

/** Dates compare as text, so a 29 February birthday falls on 1 March in a common year. */
export function hasReachedDrinkingAge(birthDate, now) {
  const today = valleyDate(now);
  return birthDate <= `${Number(today.slice(0, 4)) - DRINKING_AGE}${today.slice(4)}`;
}
