// The map on a phone: Google's, in our colors and with its own businesses hidden.
import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Callout, Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { memoize } from '#core/collections.js';
import { cameraOf, MIN_ZOOM, MAX_ZOOM, regionOf } from '#core/explore/camera.js';
import { NAME } from '#core/explore/markers.js';
import { TARGET } from '../../theme';
import { useReducedMotion } from '../motion';

const MOVE_MS = 450;
const REDRAW_MS = 500;
const NAME_ROOM = 3 * NAME.lineHeight;

const toPosition = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });
const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const paint = (featureType, elementType, color) => ({ featureType, elementType, stylers: [{ color }] });

const googleStyleOf = memoize((land) => [
  paint('all', 'geometry', land.floor),
  paint('all', 'labels.text.fill', land.placeInk),
  paint('all', 'labels.text.stroke', land.floor),
  paint('administrative.locality', 'labels.text.fill', land.townInk),
  paint('landscape.natural', 'geometry', land.foothill),
  paint('road', 'geometry.fill', land.road),
  paint('road', 'geometry.stroke', land.roadEdge),
  paint('road.highway', 'geometry.fill', land.highway),
  paint('water', 'geometry', land.water),
  ...['poi', 'transit'].map((featureType) => ({ featureType, stylers: [{ visibility: 'off' }] })),
]);

const boundariesOf = memoize((outlines) =>
  outlines
    .flatMap(({ rings }) => rings)
    .map((ring) => ring.map(([longitude, latitude]) => ({ latitude, longitude }))),
);

// Android reads a marker's zIndex only when it creates it.
const mountKey = ({ key, layer }) => (Platform.OS === 'android' ? `${key}:${layer}` : key);

// A marker is a snapshot of its view. Taking one on every frame is slow, so that is done only just after a change.
// Android takes none for `tracksViewChanges` alone, so it is told to: at once, and when the view has settled.
function useSnapshots(look) {
  const ref = useRef();
  const [settled, setSettled] = useState(null);
  const tracksViewChanges = settled !== look;
  useEffect(() => {
    const timer = setTimeout(() => setSettled(look), REDRAW_MS);
    return () => clearTimeout(timer);
  }, [look]);
  useEffect(() => void (Platform.OS === 'android' && ref.current.redraw()), [look, tracksViewChanges]);
  return { ref, tracksViewChanges };
}

function Spot({ marker, land, onPress }) {
  const { key, label, look, layer, face, nameBox, onDrop } = marker;
  const { width, height } = marker.frame ?? { width: TARGET, height: TARGET };
  // The snapshot is cut at the view's edges, so the view is as large as the face and its name.
  const above = nameBox?.side === 'above' ? NAME_ROOM : 0;
  const frame = nameBox ? { width: NAME.width, height: height + NAME_ROOM } : { width, height };
  return (
    <Marker
      {...useSnapshots([look, land.paper].join())}
      identifier={key}
      coordinate={toCoordinate(marker)}
      anchor={{ x: 0.5, y: (above + height / 2) / frame.height }}
      zIndex={layer}
      title={label}
      description={marker.description}
      draggable={Boolean(onDrop)}
      onDragEnd={({ nativeEvent }) => onDrop(toPosition(nativeEvent.coordinate))}
      onPress={() => onPress(marker)}
    >
      <View collapsable={false} style={[frame, { alignItems: 'center', paddingTop: above }]}>
        {face}
      </View>
      {/* Only `title` and `description` reach Google's marker, and so a screen reader. This keeps them from showing in a bubble. */}
      <Callout tooltip style={styles.noCallout} />
    </Marker>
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
  onCameraChange,
  onPress,
  onMarkerPress,
}) {
  const map = useRef();
  const reached = useRef(destination);
  const still = useReducedMotion();
  const [initialRegion] = useState(() => regionOf(camera, size));
  const [ready, setReady] = useState(false);

  // Only a duration of 0 is no animation: iOS takes its own time over any other.
  const moveTo = useCallback(
    (to) => map.current.animateToRegion(regionOf(to, size), still ? 0 : MOVE_MS),
    [size, still],
  );

  useEffect(() => {
    if (!ready || destination === reached.current) return;
    reached.current = destination;
    moveTo(destination);
  }, [ready, destination, moveTo]);

  function pressMarker(marker) {
    // iOS ignores `moveOnMarkerPress` and starts to center the marker, which could put it under a card.
    if (Platform.OS === 'ios') moveTo(camera);
    if (!marker.inert) onMarkerPress?.(marker);
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      customMapStyle={googleStyleOf(land)}
      initialRegion={initialRegion}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region) => region.longitudeDelta > 0 && onCameraChange(cameraOf(region, size))}
      onPress={({ nativeEvent }) =>
        nativeEvent.action === 'marker-press' || onPress(toPosition(nativeEvent.coordinate))
      }
    >
      {boundariesOf(outlines).map((coordinates, index) => (
        <Polyline key={index} coordinates={coordinates} strokeColor={land.boundary} strokeWidth={1} />
      ))}
      {lines.map(({ key, positions, color, width }, index) => (
        <Polyline
          key={key}
          coordinates={positions.map(toCoordinate)}
          strokeColor={color}
          strokeWidth={width}
          zIndex={index + 1}
        />
      ))}
      {markers.map((marker) => (
        <Spot key={mountKey(marker)} marker={marker} land={land} onPress={pressMarker} />
      ))}
    </MapView>
  );
}

const styles = { noCallout: { width: 1, height: 1 } };
