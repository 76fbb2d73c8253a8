// The palates of the people I travel with. They are kept on this device and never sent anywhere.
import { oncePer } from '#core/collections.js';
import { MOST_COMPANIONS } from '#core/taste/group.js';
import { personalStore } from './device';

/** A companion is { id, name, profile, coming }. `together` is the Me/Us switch. */
export const useCompanions = personalStore('companions', { companions: [], together: false, lastId: 0 });

const NOBODY = [];
const comingOf = oncePer((companions) => companions.filter((companion) => companion.coming));

/** Who the app is choosing for besides me: the same list until it changes, and empty under "Me". */
export const useParty = () =>
  useCompanions(({ companions, together }) => (together ? comingOf(companions) : NOBODY));

export const setTogether = (together) => useCompanions.setState({ together });

export const addCompanion = (companion) =>
  useCompanions.setState(({ companions, lastId }) =>
    companions.length < MOST_COMPANIONS
      ? {
          companions: [...companions, { ...companion, id: String(lastId + 1), coming: true }],
          lastId: lastId + 1,
          together: true,
        }
      : {},
  );

export const editCompanion = (id, changes) =>
  useCompanions.setState(({ companions }) => ({
    companions: companions.map((companion) =>
      companion.id === id ? { ...companion, ...changes } : companion,
    ),
  }));

export const removeCompanion = (id) =>
  useCompanions.setState(({ companions }) => ({
    companions: companions.filter((companion) => companion.id !== id),
  }));
