// Dresses core/explore's markers for the map: a face to see and a name to hear.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { levelOf } from '#core/explore/camera.js';
import { groupWineries } from '#core/explore/clusters.js';
import { markersInView } from '#core/explore/markers.js';
import { BANDS } from '#core/taste/bands.js';
import { ClusterFace, HereFace, PinFace } from '../../components/explore/faces';

const LAYERS = { here: 0, plain: 1, lit: BANDS.length + 2, chosen: BANDS.length + 3 };

const layerOf = (band) => LAYERS.plain + (band ? BANDS.length - BANDS.indexOf(band) : 0);
const bandName = (t, band) => band && t(`match:band.${band}`);
const spoken = (...parts) => parts.filter(Boolean).join(', ');

function dressPin(t, { winery, band, nameBox }, { lit, chosen, savedIds }) {
  const saved = savedIds.includes(winery.id);
  const look = { band, lit, saved, chosen: winery === chosen, name: winery.name, side: nameBox?.side };
  return {
    label: spoken(winery.name, bandName(t, band), saved && t('filters.savedOnly')),
    face: <PinFace {...look} />,
    look: JSON.stringify(look),
    chosen: look.chosen,
  };
}

function dressCluster(t, { members, band, counts }, { lit }) {
  const look = { count: members.length, band, counts, lit };
  const place = members[members.length >> 1].town;
  return {
    label: spoken(
      t(place ? 'map.clusterNear' : 'count', { count: look.count, place }),
      band && t('map.clusterBest', { band: bandName(t, band) }),
    ),
    face: <ClusterFace {...look} />,
    look: JSON.stringify(look),
    dissolves: true,
  };
}

/** `markers` for MapSurface, and the boxes that they and their names occupy. `lit` wineries are highlighted. */
export function useMarkers(
  { wineries, results, camera, size },
  { bandFor, shortlist, origin },
  { chosen, lit },
) {
  const { t } = useTranslation('explore');
  const level = levelOf(camera.zoom);
  const groups = useMemo(() => groupWineries(wineries, results, level), [wineries, results, level]);
  const placed = useMemo(
    () => markersInView(groups, { camera, size, bandFor, chosen }),
    [groups, camera, size, bandFor, chosen],
  );

  const markers = placed.map((marker) => {
    const state = { chosen, savedIds: shortlist.ids, lit: marker.members.includes(lit[0]) };
    const dressed = (marker.winery ? dressPin : dressCluster)(t, marker, state);
    const layer = dressed.chosen ? LAYERS.chosen : state.lit ? LAYERS.lit : layerOf(marker.band);
    return { ...marker, ...dressed, layer };
  });
  if (origin.device)
    markers.push({
      key: 'here',
      ...origin.device,
      label: t('map.here'),
      face: <HereFace />,
      layer: LAYERS.here,
      inert: true,
    });

  return { markers, occupied: placed.flatMap(({ box, nameBox }) => (nameBox ? [box, nameBox] : [box])) };
}
