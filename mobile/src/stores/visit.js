// The day and the party that the Explorer is searching for, so that a booking begun anywhere starts from them.
import { create } from 'zustand';

/** `date` is YYYY-MM-DD. Either is undefined until it has been chosen. */
export const useVisit = create(() => ({ date: undefined, partySize: undefined }));
