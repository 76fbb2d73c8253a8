// For values too large for localStorage, whose 5 MB the rating queue must always have room in.
import { get, set } from 'idb-keyval';

export const largeStorage = { read: get, write: set };
