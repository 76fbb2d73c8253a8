// What the Explorer is searching for, so that a booking begun anywhere starts from its day and party, and a
// winery's Map button returns to the same search.
import { create } from 'zustand';

/** `date` is YYYY-MM-DD, and also follows the last booking. Each is undefined until it has been chosen. */
export const useVisit = create(() => ({
  date: undefined,
  partySize: undefined,
  filters: undefined,
  sort: undefined,
}));
