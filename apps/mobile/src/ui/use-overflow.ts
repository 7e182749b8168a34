import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

type Overflow = {
  isOverflowing: boolean;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  onContentSizeChange: (width: number, height: number) => void;
};

/** Tracks whether the content of a vertical scroll view is taller than its viewport. */
export function useOverflow(): Overflow {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    isOverflowing: Math.round(contentHeight) > Math.round(viewportHeight),
    onViewportLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
  };
}
