// Finds room for names on the map. A box is { x, y, width, height }, measured from its center.

/** `isFree` tests a box against those taken. `claim` takes and returns the first free one of some boxes, if any is. */
export function roomFinder(occupied) {
  const taken = [...occupied];
  function isFree({ x, y, width, height }) {
    for (let at = 0; at < taken.length; at += 1) {
      const box = taken[at];
      if (Math.abs(box.y - y) * 2 < box.height + height && Math.abs(box.x - x) * 2 < box.width + width)
        return false;
    }
    return true;
  }
  function claim(choices) {
    const free = choices.find(isFree);
    if (free) taken.push(free);
    return free;
  }
  return { isFree, claim };
}
