import { startTransition, useEffect, useState } from 'react';
import type { Results } from '../../core/search/results';
import type { Search } from '../../core/search/search';

export interface ShownAndComing {
  results: Results | null;
  /** Found, and waiting for the debounce. */
  coming: Results | null;
}

/** Follows a search in transitions, which React draws a slice at a time and drops for a key. A store's hook would block. */
export function useResults(search: Search | undefined): ShownAndComing {
  const [state, setState] = useState<ShownAndComing>({ results: null, coming: null });
  useEffect(() => {
    if (!search) return;
    const follow = (): void =>
      startTransition(() => setState({ results: search.getState(), coming: search.coming.getState() }));
    const stops = [search.subscribe(follow), search.coming.subscribe(follow)];
    return () => stops.forEach((stop) => stop());
  }, [search]);
  return state;
}
