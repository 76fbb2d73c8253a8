// The web map's own base, in place of anyone's tiles: painted land, and names over it.
import L from 'leaflet';
import { useEffect, useMemo } from 'react';
import { levelOf, WORLD_SIZE } from '#core/explore/camera.js';
import { FONT_FAMILY } from '../fonts';
import { Anchored } from './Anchored';
import { openPainter } from './painter';
import { namesAt, placeNames } from './placeNames';

const DENSITY = 2;
// Each tile runs a point into the next, or hairlines would show between them at a fractional zoom.
const TILE_WITH_BLEED = WORLD_SIZE + 1;

const PaintedLayer = L.GridLayer.extend({
  options: { updateWhenIdle: false, updateWhenZooming: false },
  createTile(coordinates, done) {
    const tile = L.DomUtil.create('div');
    const canvas = L.DomUtil.create('canvas', '', tile);
    canvas.style.width = canvas.style.height = `${TILE_WITH_BLEED}px`;
    this.options.painter.paint(coordinates).then((picture) => {
      canvas.getContext('bitmaprenderer').transferFromImageBitmap(picture);
      done(null, tile);
    });
    return tile;
  },
});

// The land already there stays until the new is whole, so the map never blinks.
function repaint(map, look) {
  const older = [];
  map.eachLayer((layer) => layer instanceof PaintedLayer && older.push(layer));
  const painter = openPainter({ ...look, side: TILE_WITH_BLEED, density: DENSITY });
  new PaintedLayer({ painter })
    .once({ load: () => older.forEach((layer) => layer.remove()), remove: painter.close })
    .addTo(map);
}

function lookOf(kind, land) {
  const halo = [1, 2, 2, 3, 4].map((blur) => `0 0 ${blur}px ${land.floor}`).join();
  const plain = { fontFamily: FONT_FAMILY.medium, fontSize: 11, color: land.placeInk, textShadow: halo };
  return {
    ...plain,
    ...{
      town: { fontFamily: FONT_FAMILY.bold, fontSize: 13, color: land.townInk },
      region: {
        fontFamily: FONT_FAMILY.semibold,
        fontSize: 10,
        letterSpacing: 1.4,
        textTransform: 'uppercase',
        color: land.regionInk,
      },
      water: { fontStyle: 'italic', color: land.waterInk },
      route: {
        fontFamily: FONT_FAMILY.bold,
        fontSize: 10,
        padding: '0 4px',
        borderRadius: '7px 7px 9px 9px',
        border: `1px solid ${land.placeInk}`,
        background: land.floor,
      },
    }[kind],
  };
}

export function ValleyBase({ map, land, outlines, camera, size, occupied }) {
  useEffect(() => repaint(map, { land, outlines }), [map, land, outlines]);

  const level = levelOf(camera.zoom);
  const names = useMemo(() => namesAt(level, outlines), [level, outlines]);

  return placeNames(names, { camera, size, occupied }).map(({ key, kind, text, lat, lng, dx, dy, angle }) => (
    <Anchored key={key} map={map} lat={lat} lng={lng} pane="shadowPane">
      <span
        aria-hidden
        style={{
          ...lookOf(kind, land),
          position: 'absolute',
          whiteSpace: 'nowrap',
          transform: `translate(-50%, -50%) translate(${dx}px, ${dy}px) rotate(${angle}rad)`,
        }}
      >
        {text}
      </span>
    </Anchored>
  ));
}
