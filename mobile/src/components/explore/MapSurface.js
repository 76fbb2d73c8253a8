import { memo } from 'react';
import { Surface } from '../../lib/map/load';
import { useTheme } from '../../theme';
import { landColors } from '../../theme/mapPalettes';

const NO_OUTLINES = [];

// Every pan makes new marker elements, and most have the same props as before.
const SteadyFace = memo(
  function SteadyFace({ face }) {
    return face;
  },
  (before, after) => before.look === after.look,
);

const steadied = (marker) => ({ ...marker, face: <SteadyFace face={marker.face} look={marker.look} /> });

/**
 * The platform's map, filling its parent, which is `size`. It starts at `camera` and travels to each new `destination`.
 * A marker is { key, lat, lng, label, face, look, layer }, where `look` changes whenever `face` does; it may be
 * `chosen`, `inert`, one that `dissolves` when pressed, or draggable with `onDrop`. Names on the web map's base
 * keep out of the `occupied` boxes.
 */
export function MapSurface({ outlines = NO_OUTLINES, markers, ...props }) {
  const land = landColors(useTheme());
  return <Surface land={land} outlines={outlines} markers={markers.map(steadied)} {...props} />;
}
