// Where the map is looking. It outlives the map itself, so the list can keep to the same area.
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { writeParams } from '#core/explore/link.js';
import { initialCamera } from '#core/explore/moves.js';
import { useSize } from '../../components/explore/useSize';

// Safari refuses a page that rewrites its address too often.
const SETTLE_MS = 350;

/** Gives the `scene` that core/explore/moves.js works on. `cover` is what the map's own controls hide. */
export function useCamera({ wineries, results, link, cover }) {
  const windowSize = useWindowDimensions();
  const [measured, onLayout] = useSize();
  const [moved, setMoved] = useState(link.at);
  const [destination, setDestination] = useState(null);
  const size = measured ?? windowSize;
  const [opening, setOpening] = useState(null);
  if (measured && !opening) setOpening(initialCamera({ wineries, size, cover }));

  const { change } = link;
  const unwritten = moved && writeParams({ at: moved }).at !== writeParams({ at: link.at }).at;
  useEffect(() => {
    if (!unwritten) return undefined;
    const timer = setTimeout(() => change({ at: moved }), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [unwritten, moved, change]);

  const camera = moved ?? opening ?? initialCamera({ wineries, size, cover });
  return {
    scene: { wineries, results, camera, size, cover },
    measured: Boolean(measured),
    onLayout,
    destination,
    onCameraChange: setMoved,
    /** Does nothing when given no camera. */
    flyTo(destination) {
      if (!destination) return;
      setMoved(destination);
      setDestination(destination);
    },
  };
}
