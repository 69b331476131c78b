import { lazy, Suspense, useLayoutEffect, useReducer, type ReactNode } from 'react';
import { useAfter } from './use-after';

const Never = lazy(() => new Promise<{ default(): null }>(() => {}));

function Over({ onOver }: { onOver(): void }): null {
  useLayoutEffect(onOver, [onOver]);
  return null;
}

/**
 * Renders its children once, in spare moments, and never shows them, since React drops a tree that waits for ever.
 * Their modules, styles and outlines are then ready for the first real use.
 */
export function Rehearsal({ children }: { children: ReactNode }): ReactNode {
  const begun = useAfter(true, 0);
  const [over, end] = useReducer(() => true, false);
  if (!begun || over) return null;
  return (
    <Suspense fallback={<Over onOver={end} />}>
      {children}
      <Never />
    </Suspense>
  );
}
