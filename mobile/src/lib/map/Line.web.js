import L from 'leaflet';
import { useEffect, useState } from 'react';

/** A line through `positions` on a Leaflet map, under its markers. */
export function Line({ map, positions, color, width }) {
  const [line] = useState(() => L.polyline([], { interactive: false }));
  useEffect(() => {
    line.addTo(map);
    return () => void line.remove();
  }, [map, line]);
  useEffect(
    () => void line.setLatLngs(positions).setStyle({ color, weight: width }),
    [line, positions, color, width],
  );
  return null;
}
