import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/src/services/drawing/shapes';

interface LayoutSize {
  /** The view's last non-empty size, or null before its first layout. */
  readonly size: Size | null;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (width === 0 || height === 0) return;
    setSize((previous) =>
      previous?.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);
  return { size, onLayout };
}
