import addresses from './addresses.js';
import appellations from './appellations.js';
import offerings from './offerings.js';
import { providers, wineries } from './providers.js';
import ratings from './ratings.js';
import wines from './wines.js';

export const KINDS = { wineries, providers, wines, offerings, ratings, appellations, addresses };
