/** The web map needs no key. */
export const isMapAvailable = () => true;
