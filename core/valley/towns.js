import { distanceKm } from './distance.js';

export const TOWNS = [
  { name: 'Napa', lat: 38.2975, lng: -122.2869 },
  { name: 'Yountville', lat: 38.4016, lng: -122.3608 },
  { name: 'Oakville', lat: 38.4371, lng: -122.4022 },
  { name: 'Rutherford', lat: 38.4591, lng: -122.4225 },
  { name: 'St. Helena', lat: 38.5052, lng: -122.4703 },
  { name: 'Calistoga', lat: 38.5788, lng: -122.5797 },
  { name: 'Angwin', lat: 38.5757, lng: -122.45 },
  { name: 'Pope Valley', lat: 38.6177, lng: -122.4278 },
  { name: 'American Canyon', lat: 38.1749, lng: -122.2608 },
];

const FARTHEST_KM = 20;

/** The town that a position belongs to, or null outside the county. */
export function nearestTown(position) {
  const [nearest] = [...TOWNS].sort((a, b) => distanceKm(position, a) - distanceKm(position, b));
  return distanceKm(position, nearest) <= FARTHEST_KM ? nearest : null;
}
