// Gives each of core/explore's markers its drawing and its accessibility label.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { levelOf } from '#core/explore/camera.js';
import { groupWineries } from '#core/explore/clusters.js';
import { markersInView } from '#core/explore/markers.js';
import { BANDS } from '#core/taste/bands.js';
import { ClusterFace, HereFace, PinFace, StayFace } from '../../components/explore/faces';

const LAYERS = { landmark: 0, plain: 1, lit: BANDS.length + 2, chosen: BANDS.length + 3 };

// Roughly where the buttons and the key lie, for names to keep clear of.
const controlBoxes = ({ width, height }, bottom) => [
  { x: width - 30, y: 105, width: 60, height: 210 },
  { x: 190, y: height - bottom / 2, width: 380, height: bottom + 80 },
  { x: 90, y: height - bottom - 64, width: 180, height: 56 },
];

const layerOf = (band) => LAYERS.plain + (band ? BANDS.length - BANDS.indexOf(band) : 0);
const bandName = (t, band) => band && t(`match:band.${band}`);
const spoken = (...parts) => parts.filter(Boolean).join(', ');

function pinMarker(t, { winery, band, nameBox }, { lit, booked, chosen, savedIds }) {
  const saved = savedIds.includes(winery.id);
  const look = {
    band,
    lit,
    saved,
    booked,
    chosen: winery === chosen,
    name: winery.name,
    side: nameBox?.side,
  };
  return {
    label: spoken(
      winery.name,
      bandName(t, band),
      saved && t('explore:filters.savedOnly'),
      booked && t('stop.pin'),
    ),
    face: <PinFace {...look} />,
    look: JSON.stringify(look),
    chosen: look.chosen,
  };
}

function clusterMarker(t, { members, band, counts }, { lit, booked }) {
  const look = { count: members.length, band, counts, lit, booked };
  const town = members[members.length >> 1].town;
  return {
    label: spoken(
      t(town ? 'clusterNear' : 'explore:count', { count: look.count, town }),
      band && t('clusterBest', { band: bandName(t, band) }),
      booked && t('stop.cluster'),
    ),
    face: <ClusterFace {...look} />,
    look: JSON.stringify(look),
    dissolves: true,
  };
}

// The traveler's position and their hotel. These markers cannot be pressed.
function landmarks(t, { catalog, stops, origin: { device } }) {
  const landmark = (key, { lat, lng }, label, face) => ({
    key,
    lat,
    lng,
    label,
    face,
    layer: LAYERS.landmark,
    inert: true,
  });
  const stays = [...stops.keys()]
    .map((id) => catalog.providerById.get(id))
    .filter((place) => place?.type === 'lodging');
  return [
    ...stays.map((stay) =>
      landmark(`stay:${stay.id}`, stay, t('stop.stay', { name: stay.name }), <StayFace />),
    ),
    ...(device ? [landmark('here', device, t('here'), <HereFace />)] : []),
  ];
}

/** `markers` for MapSurface, and the boxes that they, their names and the controls occupy. */
export function useMarkers(
  { wineries, results, camera, size },
  { catalog, bandFor, savedIds, stops, origin },
  { chosen, lit, bottom },
) {
  const { t } = useTranslation('map');
  const level = levelOf(camera.zoom);
  const groups = useMemo(() => groupWineries(wineries, results, level), [wineries, results, level]);
  const controls = useMemo(() => controlBoxes(size, bottom), [size, bottom]);
  const placed = useMemo(
    () => markersInView(groups, { camera, size, bandFor, chosen, controls }),
    [groups, camera, size, bandFor, chosen, controls],
  );

  const markers = placed.map((marker) => {
    const { members } = marker;
    const booked = members.some(({ id }) => stops.has(id));
    const state = { chosen, booked, savedIds, lit: members.includes(lit[0]) };
    const dressed = (marker.winery ? pinMarker : clusterMarker)(t, marker, state);
    const layer = dressed.chosen ? LAYERS.chosen : state.lit ? LAYERS.lit : layerOf(marker.band);
    return { ...marker, ...dressed, layer };
  });
  const boxes = placed.flatMap(({ box, nameBox }) => (nameBox ? [box, nameBox] : [box]));
  return {
    markers: [...markers, ...landmarks(t, { catalog, stops, origin })],
    occupied: [...controls, ...boxes],
  };
}
