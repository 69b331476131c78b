import { useEffect, useMemo, useState } from 'react';
import type { Pieces } from '../../quran/pieces';

export interface Loaded<T> {
  value?: T;
  /** Set when loading failed, as it can on the web without a network. */
  retry?(): void;
}

/** A bundled piece, at once if it is in memory. Without a part, nothing is loaded. */
export function usePiece<T>(pieces: Pieces<T>, part: number | undefined): Loaded<T> {
  const [arrived, setArrived] = useState<Loaded<T> & { part: number }>();
  const held = useMemo(() => (part === undefined ? undefined : pieces.peek(part)), [pieces, part]);

  useEffect(() => {
    if (part === undefined) return;
    let wanted = true;
    const retry = (): void =>
      void pieces.load(part).then(
        (value) => wanted && !held && setArrived({ part, value }),
        () => wanted && setArrived({ part, retry }),
      );
    retry();
    return () => {
      wanted = false;
    };
  }, [pieces, part, held]);

  return held || !arrived || arrived.part !== part ? { value: held } : arrived;
}
