import { useEffect, useState } from 'react';

const STRAY_TAP_MS = 800;

/**
 * True for a moment at first, and again when `terms` change, so that a button that moves money can sit out a tap that
 * was meant for what it replaced.
 */
export function useJustShown(terms) {
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled({ terms }), STRAY_TAP_MS);
    return () => clearTimeout(timer);
  }, [terms]);
  return !settled || settled.terms !== terms;
}
