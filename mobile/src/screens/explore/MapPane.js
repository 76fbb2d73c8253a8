// The map with everything that lies over it.
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { clampZoom } from '#core/explore/camera.js';
import { cameraForAll, cameraForCluster } from '#core/explore/moves.js';
import { MapSurface } from '../../components/explore/MapSurface';
import { ZoomButtons } from '../../components/explore/ZoomButtons';
import { Button, IconButton, MaxFontScale, Placeholder, Stack } from '../../components/ui';
import { useAppellations } from '../../data/catalog';
import { BAR_FONT_SCALE, RADIUS, SPACE, themedStyles } from '../../theme';
import { PartySwitch } from '../taste/PartySwitch';
import { MapKey } from './MapKey';
import { MapNotice } from './MapNotice';
import { PreviewCard } from './PreviewCard';
import { SameSpotDialog } from './SameSpotDialog';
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
  onHover,
  onCardHeight,
  onLocate,
  onChooseOrigin,
}) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const outlines = useAppellations();
  const [sameSpot, setSameSpot] = useState(null);
  const { scene, destination, flyTo } = view;
  const { camera, size } = scene;
  const { chosen, choose } = selection;
  const { markers, occupied } = useMarkers(scene, found, { chosen, lit, bottom });

  const showAll = () => flyTo(cameraForAll(scene, found.results));
  function press(marker) {
    Keyboard.dismiss();
    onHover([]);
    choose(marker?.winery);
    if (!marker || marker.winery) return;
    const closer = cameraForCluster(scene, marker.members);
    if (closer) flyTo(closer);
    else setSameSpot(marker.members);
  }

  return (
    <View style={styles.pane} onLayout={view.onLayout}>
      <MaxFontScale value={BAR_FONT_SCALE}>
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
          <Stack gap="sm" pointerEvents="box-none" style={styles.top}>
            <MapNotice
              {...{ found, scene, alone, onChooseOrigin }}
              onChange={link.change}
              onShowAll={showAll}
            />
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
          {!chosen && (
            <View pointerEvents="box-none" style={[styles.foot, { bottom }]}>
              {found.matches.personalized && (
                <View style={styles.party}>
                  <PartySwitch />
                </View>
              )}
              <View pointerEvents="box-none" style={styles.key}>
                <MapKey personalized={found.matches.personalized} />
              </View>
            </View>
          )}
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
      </MaxFontScale>
      {sameSpot && (
        <SameSpotDialog
          wineries={sameSpot}
          matches={found.matches}
          onChoose={choose}
          onClose={() => setSameSpot(null)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, lift }) => ({
  pane: { flex: 1, overflow: 'hidden', backgroundColor: colors.inset },
  top: { position: 'absolute', top: SPACE.md, left: SPACE.md, right: SPACE.md },
  buttons: { alignSelf: 'flex-end' },
  foot: { position: 'absolute', left: SPACE.md, right: SPACE.md, gap: SPACE.sm },
  party: {
    alignSelf: 'flex-start',
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
    ...lift.mid,
  },
  key: { width: '100%', maxWidth: 420 },
}));
