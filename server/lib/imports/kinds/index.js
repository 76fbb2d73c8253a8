import addresses from './addresses.js';
import appellations from './appellations.js';
import offerings from './offerings.js';
import ratings from './ratings.js';
import wineries from './wineries.js';
import wines from './wines.js';

export const KINDS = { wineries, wines, offerings, ratings, appellations, addresses };
