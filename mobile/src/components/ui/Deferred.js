// What is out of sight is drawn a moment after the rest, so that a screen opens sooner.
import { useDeferredValue } from 'react';

/** Nothing in sight may move when the children arrive. */
export function Deferred({ children }) {
  return useDeferredValue(true, false) && children;
}

/** The `items` that are `inSight` at first, and then all of them. */
export const useDeferredRest = (items, inSight) =>
  items.slice(0, useDeferredValue(Infinity, Math.ceil(inSight)));
