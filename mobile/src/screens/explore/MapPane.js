// The map with everything that lies over it.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { clampZoom, viewTest } from '#core/explore/camera.js';
import { cameraForAll, cameraForCluster } from '#core/explore/moves.js';
import { MapSurface } from '../../components/explore/MapSurface';
import { ZoomButtons } from '../../components/explore/ZoomButtons';
import { Button, IconButton, MaxFontScale, Placeholder, Stack } from '../../components/ui';
import { useAppellations } from '../../data/catalog';
import { BAR_FONT_SCALE, SPACE, themedStyles } from '../../theme';
import { MapKey } from './MapKey';
import { MapNotice, NoneInView } from './MapNotice';
import { PreviewCard } from './PreviewCard';
import { SameSpotDialog } from './SameSpotDialog';
import { useControlBoxes } from './useControlBoxes';
import { useMarkers } from './useMarkers';

function MapFailure({ resetErrorBoundary }) {
  const { t } = useTranslation('map');
  return (
    <Placeholder icon="map-outline" title={t('failed')} message={t('useList')}>
      <Button variant="secondary" title={t('retry')} onPress={resetErrorBoundary} />
    </Placeholder>
  );
}

/**
 * `bottom` is how much of its foot the tab bar hides. It is `alone` when the list is not beside it,
 * and `crowded` when the card leaves no room for the buttons.
 */
export function MapPane({
  found,
  link,
  view,
  selection,
  lit,
  bottom,
  alone,
  crowded,
  cardHeight,
  onHover,
  onCardHeight,
  onLocate,
  onChooseOrigin,
}) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const navigation = useNavigation();
  const outlines = useAppellations();
  const [sameSpot, setSameSpot] = useState(null);
  const { scene, destination, flyTo } = view;
  const { camera, size } = scene;
  const { chosen, choose } = selection;
  const { controls, onTopLayout, ...keyLayouts } = useControlBoxes(size, {
    bottom,
    cardHeight: chosen && cardHeight,
  });
  const { markers, occupied, basis } = useMarkers(scene, found, { chosen, lit, controls });
  const noneInView = found.results.length > 0 && !found.results.some(viewTest(camera, size));

  const showAll = () => flyTo(cameraForAll(scene, found.results));
  // A stop or a saved winery that is not among the results has no card.
  function open({ id }) {
    const [booking] = found.stops.get(id) ?? [];
    if (booking) navigation.navigate('BookingDetail', { id: booking.id });
    else navigation.navigate('Winery', { id });
  }
  function press(marker) {
    Keyboard.dismiss();
    onHover([]);
    if (marker?.members.length === 0) return open(marker.place);
    choose(marker?.place, { pressed: true });
    if (!marker || marker.place) return;
    const closer = cameraForCluster(scene, marker.members);
    if (closer) flyTo(closer);
    else setSameSpot(marker.members);
  }

  return (
    <MaxFontScale value={BAR_FONT_SCALE}>
      {alone && !crowded && <MapNotice {...{ found, onChooseOrigin }} onChange={link.change} />}
      <View testID="map-pane" style={styles.pane} onLayout={view.onLayout}>
        <ErrorBoundary FallbackComponent={MapFailure}>
          {view.measured && (
            <MapSurface
              label={t('label')}
              {...{ camera, destination, size, markers, outlines, occupied }}
              onCameraChange={view.onCameraChange}
              onPress={() => press(null)}
              onMarkerPress={press}
              onMarkerHover={alone ? undefined : (marker) => onHover(marker?.members ?? [])}
            />
          )}
          <Stack
            gap="sm"
            pointerEvents="box-none"
            style={[styles.top, noneInView && styles.across]}
            onLayout={onTopLayout}
          >
            {noneInView && <NoneInView onShowAll={showAll} />}
            {!crowded && (
              <Stack gap="sm" style={styles.buttons}>
                <IconButton
                  floating
                  icon={found.origin.device ? 'navigate' : 'navigate-outline'}
                  size={20}
                  label={t('locate')}
                  onPress={onLocate}
                />
                <IconButton floating icon="expand-outline" size={20} label={t('whole')} onPress={showAll} />
                <ZoomButtons
                  zoom={camera.zoom}
                  onZoom={(by) => flyTo({ ...camera, zoom: clampZoom(camera.zoom + by) })}
                />
              </Stack>
            )}
          </Stack>
          {!chosen && <MapKey {...{ found, basis, bottom }} {...keyLayouts} />}
        </ErrorBoundary>
        {chosen && view.measured && (
          <PreviewCard
            key={selection.walkNumber}
            {...{ found, selection, bottom }}
            width={size.width}
            onHeight={onCardHeight}
            onClose={() => choose(null)}
          />
        )}
      </View>
      {sameSpot && (
        <SameSpotDialog
          wineries={sameSpot}
          matchFor={found.matchFor}
          onChoose={choose}
          onClose={() => setSameSpot(null)}
        />
      )}
    </MaxFontScale>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pane: { flex: 1, overflow: 'hidden', backgroundColor: colors.inset },
  top: { position: 'absolute', top: SPACE.md, right: SPACE.md },
  across: { left: SPACE.md },
  buttons: { alignSelf: 'flex-end' },
}));
