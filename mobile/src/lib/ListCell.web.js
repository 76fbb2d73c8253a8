// FlashList leaves a recycled cell where it was in the document, whose order the Tab key and screen readers follow.
import { useLayoutEffect } from 'react';
import { View } from 'react-native';

function sortCells(list) {
  const cells = [...list.children].sort((a, b) => a.dataset.index - b.dataset.index);
  // A cell that moves loses its focus and any click under way, so the others move around it.
  const inUse = list.querySelector(':scope > :focus-within') ?? list.querySelector(':scope > :hover');
  const fixed = inUse ? cells.indexOf(inUse) : Math.floor(cells.length / 2);
  for (let at = fixed; at > 0; at -= 1)
    if (cells[at].previousSibling !== cells[at - 1]) cells[at].before(cells[at - 1]);
  for (let at = fixed; at < cells.length - 1; at += 1)
    if (cells[at].nextSibling !== cells[at + 1]) cells[at].after(cells[at + 1]);
}

export function ListCell({ ref, index, ...props }) {
  useLayoutEffect(() => sortCells(ref.current.parentNode), [ref, index]);
  return <View ref={ref} dataSet={{ index }} {...props} />;
}
