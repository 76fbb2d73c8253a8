import { onDemand } from '../onDemand';

/** The only import of the map: any other would pull it into the code that every screen waits for. */
export const Surface = onDemand(() => import('./surface'));
