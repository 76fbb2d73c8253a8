// The winery on the preview card, and stepping from it to its neighbors.
import { useCallback, useMemo, useState } from 'react';
import { nearestFirst } from '#core/explore/order.js';

export function useSelection(results, { winery: chosenId, change }) {
  // Steps follow the distance from the first winery, so Next never returns to an earlier one.
  const [walk, setWalk] = useState({ number: 0, fromId: chosenId, atId: chosenId });
  if (chosenId !== walk.atId) {
    const stepped = chosenId && chosenId === walk.nextId;
    const next = stepped ? walk : { number: walk.number + 1, fromId: chosenId };
    setWalk({ ...next, atId: chosenId, nextId: null });
  }

  const [pressedId, setPressedId] = useState(null);

  const chosen = results.find(({ id }) => id === chosenId);
  const start = chosen && (results.find(({ id }) => id === walk.fromId) ?? chosen);
  const route = useMemo(
    () => (start ? [start, ...nearestFirst(results, start).filter((winery) => winery !== start)] : []),
    [results, start],
  );
  const at = route.indexOf(chosen);

  return {
    chosen,
    at,
    total: route.length,
    /** Changes with each new choice, but not with a step. */
    walkNumber: walk.number,
    /** Whether it was chosen by its own marker, which is then in plain view already. */
    pressed: Boolean(chosen) && chosenId === pressedId,
    choose: useCallback(
      (winery, { pressed } = {}) => {
        setPressedId(pressed && winery?.id);
        change({ winery: winery?.id });
      },
      [change],
    ),
    step(by) {
      const { id } = route.at((at + by) % route.length);
      setWalk({ ...walk, nextId: id });
      change({ winery: id });
    },
  };
}
