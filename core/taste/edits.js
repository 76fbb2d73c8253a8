// Changing and comparing palates, as the server does for an account and the app does for a guest.
import { ATTRIBUTES, WINE_STYLES } from '../catalog/vocabulary.js';
import { MAX_NAME_LENGTH } from '../schemas/taste.js';
import { isEmptyProfile } from './score.js';

/** Changes the given fields, and within `byStyle` the given styles. A style with no levels loses its own sliders. */
export function editedProfile(profile, changes) {
  const byStyle = Object.entries({ ...profile.byStyle, ...changes.byStyle });
  return {
    ...profile,
    ...changes,
    byStyle: Object.fromEntries(byStyle.filter(([, own]) => !isEmptyProfile(own))),
  };
}

const hasSameLevels = (a, b) =>
  ATTRIBUTES.every((attribute) => (a?.[attribute] ?? null) === (b?.[attribute] ?? null));

const avoidedBy = ({ avoidedVarietals = [] }) => [...avoidedVarietals].sort().join('\n');

export const isSameProfile = (a, b) =>
  avoidedBy(a) === avoidedBy(b) &&
  hasSameLevels(a, b) &&
  WINE_STYLES.every(
    (style) =>
      a.styles.includes(style) === b.styles.includes(style) &&
      hasSameLevels(a.byStyle?.[style], b.byStyle?.[style]),
  );

/** The name under which a companion joins `others`: "Sam 2" beside another Sam, or null if they are there already. */
export function nameAmong(others, { name, profile }) {
  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? '' : ` ${number}`;
    const candidate = name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
    const namesake = others.find((other) => other.name.toLowerCase() === candidate.toLowerCase());
    if (!namesake) return candidate;
    if (isSameProfile(namesake.profile, profile)) return null;
  }
}
