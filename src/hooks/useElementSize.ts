import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface ElementSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The size of the view that receives `onLayout`; 0 × 0 until its first layout. */
export function useElementSize(): ElementSize {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports 0 × 0; keeping its size avoids a second layout when it returns.
    if (layout.width === 0 && layout.height === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }
  return { width, height, onLayout };
}
