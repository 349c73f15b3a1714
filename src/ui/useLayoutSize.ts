import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The size is 0 before the first layout, and keeps its last value while the view is hidden. */
export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }, []);
  return { ...size, onLayout };
}
