import { useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cameraAround, project, screenProjector, screenUnprojector } from '#core/explore/camera.js';
import { spreadOut } from '#core/explore/placement.js';
import { drivePath } from '#core/valley/driving.js';
import { isMapAvailable } from '../../lib/map/available';
import { RADIUS, SPACE, TARGET, themedStyles } from '../../theme';
import { NumberedFace } from '../explore/faces';
import { MapSurface } from '../explore/MapSurface';
import { useSize } from '../explore/useSize';
import { Deferred, Icon, IconButton } from '../ui';

const EDGE = { top: 30, right: 40, bottom: 30, left: 40 };
const MAX_FITTED_ZOOM = 13;
const MIN_ROOMY_HEIGHT = 400;
const MARK_SIZE = 32;
const MARK_GAP = 26;

const around = (positions, size) => cameraAround(positions, size, EDGE, { max: MAX_FITTED_ZOOM });

function StartFace() {
  const styles = useStyles();
  return (
    <View style={styles.face}>
      <View style={styles.start}>
        <Icon name="flag" size={13} color="card" />
      </View>
    </View>
  );
}

/** Each position's mark as { position, box }. One that would cover another stands beside it. */
function placeMarks(positions, camera, size) {
  const [toScreen, toPosition] = [screenProjector(camera, size), screenUnprojector(camera, size)];
  const points = positions.map((position) => toScreen(project(position)));
  return spreadOut(points, MARK_GAP).map((point, index) => {
    const { lat, lng } = point === points[index] ? positions[index] : toPosition(point);
    return { position: { lat, lng }, box: { ...point, width: MARK_SIZE, height: MARK_SIZE } };
  });
}

function Route({ start, stops, size }) {
  const { t } = useTranslation('day');
  const styles = useStyles();
  const places = JSON.stringify([start, ...stops].map(({ lat, lng }) => ({ lat, lng })));
  const legs = useMemo(
    () => JSON.parse(places).map((to, index, all) => (index ? drivePath(all[index - 1], to) : [to])),
    [places],
  );
  const route = useMemo(() => legs.flat(), [legs]);
  // A small map begins on the stops, which a long first drive would crowd together.
  const opening = useMemo(
    () => around(size.height < MIN_ROOMY_HEIGHT && legs.length > 2 ? legs.slice(2).flat() : route, size),
    [legs, route, size],
  );
  const [asked, setAsked] = useState(null);
  const destination = asked?.opening === opening ? asked.camera : opening;
  const [camera, setCamera] = useState(destination);
  const marks = placeMarks([start, ...stops], camera, size);
  const markers = [
    {
      key: 'start',
      label: t('map.start', { name: start.name }),
      face: <StartFace />,
      look: 'start',
      layer: 0,
    },
    ...stops.map(({ place }, index) => ({
      key: `stop-${index}`,
      label: t('map.stop', { number: index + 1, place }),
      face: <NumberedFace number={index + 1} />,
      look: index,
      layer: stops.length - index,
    })),
  ].map((marker, index) => ({ ...marker, ...marks[index].position, inert: true }));

  return (
    <>
      <MapSurface
        {...{ camera, destination, size, markers, route }}
        label={t('map.label')}
        occupied={marks.map(({ box }) => box)}
        onCameraChange={setCamera}
      />
      <IconButton
        floating
        icon="expand-outline"
        size={20}
        label={t('map.whole')}
        onPress={() => setAsked({ opening, camera: around(route, size) })}
        style={styles.fit}
      />
    </>
  );
}

/** The drive from `start` through the numbered `stops`. The timeline says it all, so a map that fails is left out. */
export function RouteMap({ start, stops, style }) {
  const styles = useStyles();
  const [size, onLayout] = useSize();
  if (!isMapAvailable()) return null;
  return (
    <ErrorBoundary fallback={null}>
      <View style={[styles.frame, style]} onLayout={onLayout} testID="route-map">
        {size && (
          <Deferred>
            <Route {...{ start, stops, size }} />
          </Deferred>
        )}
      </View>
    </ErrorBoundary>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.inset,
  },
  fit: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
  face: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  start: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.ink,
  },
}));
