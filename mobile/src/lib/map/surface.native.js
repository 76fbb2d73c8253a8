// The map on a phone: Google's, in our colors and with its own businesses hidden.
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { memoize } from '#core/collections.js';
import { cameraOf, MIN_ZOOM, MAX_ZOOM, regionOf } from '#core/explore/camera.js';
import { NAME } from '#core/explore/markers.js';
import { TARGET } from '../../theme';
import { useReducedMotion } from '../motion';

const MOVE_MS = 450;
const REDRAW_MS = 500;
const NAME_ROOM = 2 * NAME.lineHeight;

const toPosition = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });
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

// A marker is a snapshot of its view. Taking one on every frame is slow, so that is done only just after a change.
function useJustChanged(look) {
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(look), REDRAW_MS);
    return () => clearTimeout(timer);
  }, [look]);
  return settled !== look;
}

function Spot({ marker, land, onPress }) {
  const { key, lat, lng, label, look, layer, face, nameBox, inert, onDrop } = marker;
  // The snapshot is cut at the view's edges, so the view is as large as the face and its name.
  const above = nameBox?.side === 'above' ? NAME_ROOM : 0;
  const frame = { width: nameBox ? NAME.width : TARGET, height: TARGET + (nameBox ? NAME_ROOM : 0) };
  return (
    <Marker
      identifier={key}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={{ x: 0.5, y: (above + TARGET / 2) / frame.height }}
      zIndex={layer}
      accessibilityLabel={label}
      tracksViewChanges={useJustChanged([look, land.paper].join())}
      draggable={Boolean(onDrop)}
      onDragEnd={({ nativeEvent }) => onDrop(toPosition(nativeEvent.coordinate))}
      onPress={() => inert || onPress?.(marker)}
    >
      <View collapsable={false} style={[frame, { alignItems: 'center', paddingTop: above }]}>
        {face}
      </View>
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
  onCameraChange,
  onPress,
  onMarkerPress,
}) {
  const map = useRef();
  const reached = useRef(destination);
  const still = useReducedMotion();
  const [initialRegion] = useState(() => regionOf(camera, size));
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!ready || destination === reached.current) return;
    reached.current = destination;
    map.current.animateToRegion(regionOf(destination, size), still ? 1 : MOVE_MS);
  }, [ready, destination, size, still]);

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
      {markers.map((marker) => (
        <Spot key={marker.key} marker={marker} land={land} onPress={onMarkerPress} />
      ))}
    </MapView>
  );
}
