import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clampZoom, project, scaleAt, unproject, viewTest } from '#core/explore/camera.js';
import { VALLEY_CENTER } from '#core/valley/distance.js';
import { isMapAvailable } from '../../lib/map/available';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { FoldingRow, IconButton, Row, Stack, Text } from '../ui';
import { PinFace } from './faces';
import { MapSurface } from './MapSurface';
import { useSize } from './useSize';
import { ZoomButtons } from './ZoomButtons';

const ZOOM = { placed: 14, unplaced: 10 };
const NUDGE_POINTS = 6;
const EDGE = { top: 24, right: 24, bottom: 24, left: 24 };
const NUDGES = [
  { way: 'west', icon: 'arrow-back', dx: -1, dy: 0 },
  { way: 'north', icon: 'arrow-up', dx: 0, dy: -1 },
  { way: 'south', icon: 'arrow-down', dx: 0, dy: 1 },
  { way: 'east', icon: 'arrow-forward', dx: 1, dy: 0 },
];

const toTheMetre = ({ lat, lng }) => ({ lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) });

/** A small map with one pin, moved by a drag, a tap or four buttons. `position` is { lat, lng }, or null. */
export function PinPicker({ position, onChange, label }) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const [size, onLayout] = useSize();
  const { lat, lng } = position ?? VALLEY_CENTER;
  const [camera, setCamera] = useState({ lat, lng, zoom: position ? ZOOM.placed : ZOOM.unplaced });
  const [destination, setDestination] = useState(null);
  const move = (to) => onChange(toTheMetre(to));

  const follow = useEffectEvent(() => {
    const lost = size && (camera.zoom <= ZOOM.unplaced || !viewTest(camera, size, EDGE)(position));
    if (lost) setDestination({ lat, lng, zoom: Math.max(camera.zoom, ZOOM.placed) });
  });
  const placed = Boolean(position);
  useEffect(() => void (placed && follow()), [placed, lat, lng]);

  function nudge({ dx, dy }) {
    const { x, y } = project(position ?? camera);
    const step = NUDGE_POINTS / scaleAt(camera.zoom);
    move(unproject({ x: x + dx * step, y: y + dy * step }));
  }

  if (!isMapAvailable()) return <Text color="softInk">{t('picker.noMap')}</Text>;
  const pin = {
    key: 'pin',
    lat,
    lng,
    label: t('picker.pin', { latitude: lat, longitude: lng }),
    face: <PinFace chosen />,
    onDrop: move,
  };
  return (
    <Stack gap="xs">
      <View style={styles.frame} onLayout={onLayout}>
        {size && (
          <MapSurface
            {...{ label, camera, destination, size }}
            markers={placed ? [pin] : []}
            onCameraChange={setCamera}
            onPress={move}
          />
        )}
        <ZoomButtons
          zoom={camera.zoom}
          onZoom={(by) => setDestination({ ...camera, ...position, zoom: clampZoom(camera.zoom + by) })}
          style={styles.zoom}
        />
      </View>
      <FoldingRow gap="none">
        <Stack grow>
          <Text variant="caption" color="softInk">
            {t('picker.hint')}
          </Text>
        </Stack>
        <Row gap="none">
          {NUDGES.map((step) => (
            <IconButton
              key={step.way}
              icon={step.icon}
              size={18}
              label={t(`picker.${step.way}`)}
              onPress={() => nudge(step)}
            />
          ))}
        </Row>
      </FoldingRow>
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    height: 260,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.inset,
  },
  zoom: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
}));
