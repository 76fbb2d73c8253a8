import { useState } from 'react';

/** A view's size, and the `onLayout` that measures it. It is null until the view has some area. */
export function useSize() {
  const [size, setSize] = useState(null);
  const onLayout = ({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    if (width && height && (width !== size?.width || height !== size?.height)) setSize({ width, height });
  };
  return [size, onLayout];
}
