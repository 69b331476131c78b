import { startTransition, useEffect, useState } from 'react';

/** A value once it has stood for a while, for drawing what need not hold up a paint. Until then, the one before. */
export function useAfter<T>(value: T, ms = 50): T | undefined {
  const [settled, setSettled] = useState<T>();
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(value)), ms);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return settled;
}
