// Gives each of core/explore's markers its drawing and its accessibility label.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { layOutMarkers } from '#core/explore/markers.js';
import { rankWineries, shortName } from '#core/explore/standouts.js';
import { valleyDate } from '#core/valley/time.js';
import {
  calloutColors,
  CalloutFace,
  calloutFrame,
  DOT_FRAME,
  DotFace,
} from '../../components/explore/CalloutFace';
import { ClusterFace, HereFace, PinFace } from '../../components/explore/faces';
import { useTallies } from '../../data/crowd';
import { formatDay, formatMoney } from '../../lib/format';
import { useColors } from '../../theme';

const LAYERS = { here: 0, dot: 1, plain: 2, callout: 3, chosen: 4 };

const spoken = (...parts) => parts.filter(Boolean).join(', ') || undefined;
const drawn = (Face, look) => ({ face: <Face {...look} />, look: JSON.stringify(look) });
const priceText = (t, price) => (price ? formatMoney(Math.ceil(price / 100) * 100) : t('price.free'));

const whenOf = ({ start }) => formatDay(valleyDate(Date.parse(start)));
const leaderOf = ({ place, leaderEnd }, color) => leaderEnd && { positions: [place, leaderEnd], color };

function placeWords(t, { place, band, price, best, booked, members }, { saved, basis }) {
  return {
    label: spoken(
      place.name,
      band && t(`match:band.${band}`),
      saved && t('key.saved'),
      booked && t('stop.pin'),
    ),
    description: spoken(
      best && t(`best.${basis}`),
      price && !booked && t('perPerson', { price }),
      !members.length && !booked && t('filteredOut'),
    ),
  };
}

function pinMarker(t, marker, { lit, savedIds, colors }) {
  const { place, members, band, price, nameBox } = marker;
  const saved = savedIds.includes(place.id);
  const look = {
    band,
    lit,
    saved,
    price,
    muted: !members.length,
    name: shortName(place.name),
    side: nameBox?.side,
  };
  return {
    ...placeWords(t, marker, { saved }),
    ...drawn(PinFace, look),
    chosen: false,
    leader: leaderOf(marker, colors.softInk),
  };
}

function calloutMarker(t, marker, { lit, chosen, basis, stops, colors }) {
  const { place, band, price, best, booked, saved, named, box } = marker;
  const look = {
    ...{ band, best, booked, saved, lit },
    detail: booked ? whenOf(stops.get(place.id)[0]) : price,
    type: place.type,
    name: named ? shortName(place.name) : null,
    chosen: place === chosen,
    width: box.width,
  };
  return {
    ...placeWords(t, marker, { saved, basis }),
    ...drawn(CalloutFace, look),
    chosen: look.chosen,
    layer: look.chosen ? LAYERS.chosen : LAYERS.callout,
    frame: calloutFrame(box.width),
    leader: leaderOf(marker, calloutColors(look, colors).line),
  };
}

function clusterMarker(t, { members, suited }, { lit, savedIds }) {
  const saved = savedIds.length > 0 && members.some(({ id }) => savedIds.includes(id));
  const look = { count: members.length, suited, lit, saved };
  const town = members[members.length >> 1].town;
  return {
    label: spoken(
      t(town ? 'clusterNear' : 'explore:count', { count: look.count, town }),
      look.suited && t('clusterSuits', { count: look.suited }),
      saved && t('clusterSaved'),
    ),
    ...drawn(ClusterFace, look),
    dissolves: true,
  };
}

const landmark = (key, { lat, lng }, more) => ({ key, lat, lng, inert: true, ...more });

const dotOf = ({ key, place, leader: { color } }) =>
  landmark(`dot:${key}`, place, { ...drawn(DotFace, { color }), frame: DOT_FRAME, layer: LAYERS.dot });

/**
 * `markers` for MapSurface, the boxes that they, their names and the `controls` occupy, and the `basis` on which the
 * best were picked, if any were.
 */
export function useMarkers(
  { wineries, results, camera, size },
  {
    catalog,
    matches: { personalized },
    matchFor,
    bandFor,
    offerFor,
    savedIds,
    stops,
    origin: { position, device },
  },
  { chosen, lit, controls },
) {
  const { t } = useTranslation('map');
  const colors = useColors();
  const { tallies } = useTallies();
  const { basis, wineries: ranked } = useMemo(
    () => rankWineries(catalog, { personalized, matchFor, tallies, origin: position }),
    [catalog, personalized, matchFor, tallies, position],
  );
  const placed = useMemo(() => {
    const placesOf = (ids) => [...ids].flatMap((id) => catalog.providerById.get(id) ?? []);
    function priceFor(winery) {
      const offer = offerFor(winery);
      return offer && priceText(t, offer.price);
    }
    return layOutMarkers(
      { wineries, results, camera, size },
      {
        ranked,
        booked: placesOf(stops.keys()),
        saved: placesOf(savedIds),
        here: device,
        chosen,
        controls,
        bandFor,
        priceFor,
      },
    );
  }, [
    wineries,
    results,
    camera,
    size,
    ranked,
    catalog,
    stops,
    savedIds,
    device,
    chosen,
    controls,
    bandFor,
    offerFor,
    t,
  ]);

  const markers = placed.map((marker) => {
    const dress = marker.callout ? calloutMarker : marker.place ? pinMarker : clusterMarker;
    const state = { chosen, savedIds, stops, basis, colors, lit: marker.members.includes(lit[0]) };
    return { layer: LAYERS.plain, ...marker, ...dress(t, marker, state) };
  });
  const dots = markers.filter(({ leader }) => leader).map(dotOf);
  const here = device
    ? [landmark('here', device, { label: t('here'), face: <HereFace />, layer: LAYERS.here })]
    : [];
  const boxes = placed.flatMap(({ box, nameBox }) => (nameBox ? [box, nameBox] : [box]));
  return {
    markers: [...markers, ...dots, ...here],
    occupied: [...controls, ...boxes],
    basis: ranked.length ? basis : null,
  };
}
