// When the camera moves by itself: to the chosen winery, and to what a search has found.
import { useEffect, useEffectEvent, useRef } from 'react';
import { cameraForAll, cameraForWinery } from '#core/explore/moves.js';

const TYPING_PAUSE_MS = 400;

/** `cardCover` is what the map's controls and the preview card hide between them. */
export function useFollowing(
  { scene, measured, flyTo },
  { chosen, pressed, cardCover, filters, linkedCamera },
) {
  const reveal = useEffectEvent(() =>
    flyTo(cameraForWinery({ ...scene, cover: cardCover }, chosen, { keepZoom: pressed })),
  );
  const chosenId = chosen?.id;
  useEffect(
    () => void (measured && chosenId && reveal()),
    [measured, chosenId, cardCover.bottom, scene.size.height],
  );

  // These two filters name a place. A link that brings its own camera keeps it.
  const place = [filters.q, filters.appellation].flat().join('');
  const shown = useRef(linkedCamera ? place : '');
  const showPlace = useEffectEvent(() => {
    shown.current = place;
    if (place && scene.results.length && !chosen) flyTo(cameraForAll(scene, scene.results));
  });
  useEffect(() => {
    if (!measured || place === shown.current) return undefined;
    const timer = setTimeout(() => showPlace(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [measured, place]);
}
