// The map in a browser: Leaflet for the camera and gestures, over a base of our own.
import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { MIN_ZOOM, MAX_ZOOM } from '#core/explore/camera.js';
import { TARGET } from '../../theme';
import { useReducedMotion } from '../motion';
import { Anchored } from './Anchored';
import { Line } from './Line';
import { ValleyBase } from './ValleyBase';

const MOVE_SECONDS = 0.45;

function placeOf({ frame: { width, height } = { width: TARGET, height: TARGET } }) {
  return { position: 'absolute', left: -width / 2, top: -height / 2, width, height };
}

function MarkerButton({ map, marker, onPress, onHover }) {
  function press({ detail: clicks }) {
    if (clicks && map.dragging.moved()) return;
    // A pressed cluster is about to be removed, which would lose the keyboard focus.
    if (!clicks && marker.dissolves) map.getContainer().focus();
    onPress?.(marker);
  }
  function reveal({ target }) {
    if (target.matches(':focus-visible')) map.panInside(marker, { padding: [TARGET, 3 * TARGET] });
  }
  // The face is a picture, with a short name and a price. The button over it has the full words.
  return (
    <div style={placeOf(marker)}>
      {marker.face}
      <button
        type="button"
        aria-label={marker.label}
        aria-description={marker.description}
        aria-pressed={marker.chosen}
        onClick={press}
        onFocus={reveal}
        onMouseEnter={() => onHover?.(marker)}
        onMouseLeave={() => onHover?.(null)}
        style={styles.button}
      />
    </div>
  );
}

export default function Surface({
  label,
  land,
  camera,
  destination,
  size,
  markers,
  outlines,
  lines,
  occupied = [],
  onCameraChange,
  onPress,
  onMarkerPress,
  onMarkerHover,
}) {
  const element = useRef();
  const reached = useRef(destination);
  const still = useReducedMotion();
  const [map, setMap] = useState(null);

  const report = useEffectEvent(({ target }) =>
    onCameraChange({ ...target.getCenter().wrap(), zoom: target.getZoom() }),
  );
  const press = useEffectEvent(({ latlng }) => onPress({ ...latlng.wrap() }));
  const create = useEffectEvent(() =>
    L.map(element.current, {
      center: camera,
      zoom: camera.zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0.25,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
      worldCopyJump: true,
      inertia: !still,
      zoomAnimation: !still,
      fadeAnimation: !still,
    }),
  );

  useEffect(() => {
    const created = create().on({ moveend: (event) => report(event), click: (event) => press(event) });
    setMap(created);
    return () => void created.off('moveend').remove();
  }, []);

  useEffect(() => void map?.invalidateSize(), [map, size]);

  useEffect(() => {
    if (!map || destination === reached.current) return;
    reached.current = destination;
    map.flyTo(destination, destination.zoom, { animate: !still, duration: MOVE_SECONDS });
  }, [map, destination, still]);

  return (
    <div ref={element} role="group" aria-label={label} style={{ ...styles.map, background: land.paper }}>
      {map && <ValleyBase {...{ map, land, outlines, camera, size, occupied }} />}
      {map && lines.map(({ key, ...line }) => <Line key={key} map={map} {...line} />)}
      {map &&
        markers.map((marker) => (
          <Anchored
            key={marker.key}
            map={map}
            lat={marker.lat}
            lng={marker.lng}
            layer={marker.layer}
            interactive={!marker.inert}
            onDrop={marker.onDrop}
          >
            {marker.inert ? (
              <div role={marker.label && 'img'} aria-label={marker.label} style={placeOf(marker)}>
                {marker.face}
              </div>
            ) : (
              <MarkerButton map={map} marker={marker} onPress={onMarkerPress} onHover={onMarkerHover} />
            )}
          </Anchored>
        ))}
    </div>
  );
}

const styles = {
  map: { position: 'absolute', inset: 0, zIndex: 0, outlineOffset: -2 },
  button: {
    position: 'absolute',
    inset: 0,
    width: '100%',
    padding: 0,
    border: 0,
    borderRadius: TARGET / 2,
    background: 'none',
    cursor: 'pointer',
  },
};
