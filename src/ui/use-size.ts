import { useCallback, useState } from 'react';

export interface Size {
  width: number;
  height: number;
}

interface Measured {
  nativeEvent: { layout: Size };
}

/** A view's size, once it is laid out. A covered screen reports none on the web, and keeps the last. */
export function useSize(): [Size | undefined, (event: Measured) => void] {
  const [size, setSize] = useState<Size>();
  const onLayout = useCallback((event: Measured) => {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0) setSize((last) => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);
  return [size, onLayout];
}
