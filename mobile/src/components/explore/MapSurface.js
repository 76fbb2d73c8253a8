import { Surface } from '../../lib/map/load';
import { useTheme } from '../../theme';
import { landColours } from '../../theme/mapPalettes';

const NO_OUTLINES = [];

/**
 * The platform's map, filling its parent, which is `size`. It starts at `camera` and travels to each new `flight`.
 * A marker is { key, lat, lng, label, face, look, layer }, where `look` changes whenever `face` does; it may be
 * `chosen`, `inert`, one that `dissolves` when pressed, or draggable with `onDrop`. Names on the web map's base
 * keep out of the `occupied` boxes.
 */
export function MapSurface({ outlines = NO_OUTLINES, ...props }) {
  const land = landColours(useTheme());
  return <Surface land={land} outlines={outlines} {...props} />;
}
