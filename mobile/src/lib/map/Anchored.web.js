import L from 'leaflet';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

/** Holds its children at a position on a Leaflet map. With `onDrop` they can be dragged. */
export function Anchored({
  map,
  lat,
  lng,
  layer = 0,
  pane = 'markerPane',
  interactive = false,
  onDrop,
  children,
}) {
  const [holder] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    L.marker([lat, lng], {
      icon: L.divIcon({ html: holder, className: '', iconSize: [0, 0] }),
      pane,
      interactive,
      keyboard: false,
      draggable: Boolean(onDrop),
      autoPan: true,
    }),
  );
  const drop = useEffectEvent(() => onDrop({ ...marker.getLatLng().wrap() }));

  useLayoutEffect(() => {
    // Leaflet hands a click to the map unless the marker listens for it.
    const listeners = { click: () => {}, dragend: () => drop() };
    marker.addTo(map).on(listeners);
    return () => void marker.off(listeners).remove();
  }, [map, marker]);

  useEffect(
    () => void marker.setLatLng([lat, lng]).setZIndexOffset(layer * 10_000),
    [marker, lat, lng, layer],
  );

  return createPortal(children, holder);
}
