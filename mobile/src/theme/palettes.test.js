import { DARK, LIGHT } from './palettes';

const INKS = ['ink', 'softInk', 'faintInk', 'amberInk', 'claretInk', 'infoInk', 'successInk', 'dangerInk'];
const GROUNDS = ['page', 'card', 'inset', 'amberWash', 'claretWash', 'infoWash', 'successWash', 'dangerWash'];

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries({ LIGHT, DARK }))(
  'every %s text color has 4.5:1 on every ground',
  (name, palette) => {
    const bands = Object.values(palette.band);
    const inks = [...INKS.map((ink) => palette[ink]), ...bands];
    const pairs = [
      ...inks.flatMap((ink) => GROUNDS.map((ground) => [ink, palette[ground]])),
      ...bands.map((band) => [palette.onBand, band]),
      [palette.onAmber, palette.amber],
      [palette.onClaret, palette.claret],
    ];
    expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
  },
);
