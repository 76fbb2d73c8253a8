// Straight-line distances between { lat, lng } positions.
export const VALLEY_CENTER = { lat: 38.44, lng: -122.4 };
export const NEARBY_KM = 25;
export const KM_PER_MILE = 1.609344;

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

export function distanceKm(from, to) {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const chord = north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** Latitude alone rules most places out, with no trigonometry. */
export const isWithin = (km, from, to) =>
  Math.abs(to.lat - from.lat) * RADIANS * EARTH_RADIUS_KM <= km && distanceKm(from, to) <= km;

/** Three decimals is about 100 m: enough to sort by, too little to find a door. */
export const coarsen = ({ lat, lng }) => ({
  lat: Math.round(lat * 1000) / 1000,
  lng: Math.round(lng * 1000) / 1000,
});
