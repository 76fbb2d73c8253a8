import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 800;

/** True for a moment, so that a button that pays can sit out the rest of the double tap that brought it up. */
export function useJustOpened() {
  const [justOpened, setJustOpened] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustOpened(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return justOpened;
}
