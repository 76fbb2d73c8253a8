import { memo } from 'react';
import { isMapAvailable } from '../../lib/map/available';
import { Surface } from '../../lib/map/load';
import { useTheme } from '../../theme';
import { landColors } from '../../theme/mapPalettes';

const NO_OUTLINES = [];
const ROUTE_WIDTH = 4;
const LEADER_WIDTH = 1.25;

// Every pan makes new marker elements, and most have the same props as before.
const SteadyFace = memo(
  function SteadyFace({ face }) {
    return face;
  },
  (before, after) => before.look === after.look,
);

const steadied = (marker) => ({ ...marker, face: <SteadyFace face={marker.face} look={marker.look} /> });

const routeLines = (positions, colors) => [
  { key: 'route-edge', positions, color: colors.card, width: ROUTE_WIDTH + 3 },
  { key: 'route', positions, color: colors.infoInk, width: ROUTE_WIDTH },
];

/**
 * The platform's map, filling its parent, which is `size`; nothing, unless `isMapAvailable()`. It starts at `camera`
 * and travels to each new `destination`. A marker is { key, lat, lng, label, face, look, layer }, where `look` changes
 * whenever `face` does; it may be `chosen`, `inert`, one that `dissolves` when pressed, or draggable with `onDrop`.
 * A face that is not 44 points square gives its `frame`, and a `leader`, { positions, color }, joins it to its place.
 * `route` is a list of positions to draw a line through. Names on the web map's base keep out of the `occupied` boxes.
 */
export function MapSurface({ outlines = NO_OUTLINES, markers, route, onPress = () => {}, ...props }) {
  const theme = useTheme();
  if (!isMapAvailable()) return null;
  const lines = [
    ...(route?.length > 1 ? routeLines(route, theme.colors) : []),
    ...markers.flatMap(({ key, leader }) => (leader ? { key, width: LEADER_WIDTH, ...leader } : [])),
  ];
  return (
    <Surface
      {...{ outlines, lines, onPress, ...props }}
      land={landColors(theme)}
      markers={markers.map(steadied)}
    />
  );
}
