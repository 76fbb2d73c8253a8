// Finds room for names on the map. A box is { x, y, width, height }, measured from its center.
const overlap = (a, b) =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width && Math.abs(a.y - b.y) * 2 < a.height + b.height;

/** A function that claims and returns the first of some boxes that is still free, if any is. */
export function roomFinder(occupied) {
  const taken = [...occupied];
  return (choices) => {
    const free = choices.find((choice) => !taken.some((box) => overlap(choice, box)));
    if (free) taken.push(free);
    return free;
  };
}
