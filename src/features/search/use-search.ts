import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import type { Results, Scope } from '../../core/search/results';
import type { TabRoutes } from '../common/routes';
import { useEngine } from './use-engine';
import { useOpenPlace } from './use-open-place';

interface SearchControls {
  query: string;
  scope: Scope;
  results: Results | null;
  /** Set when the engine did not load. */
  reload?(): void;
  type(query: string): void;
  choose(scope: Scope): void;
  again?(): void;
  /** Searches now, and opens a reference. */
  enter(): void;
}

const never = () => () => {};

export function useSearch(): SearchControls {
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Search'>>();
  const linked = useRoute<RouteProp<TabRoutes, 'Search'>>().params?.q;
  const openPlace = useOpenPlace();
  const { search, findPlaces, retry } = useEngine();
  const [query, setQuery] = useState(linked ?? '');
  const [scope, setScope] = useState<Scope>('all');
  const results = useSyncExternalStore(search?.subscribe ?? never, () => search?.getState() ?? null);
  // A reference jumps once, when it has just been typed or linked to, and not while it is being erased.
  const mayJump = useRef(true);
  const inLink = useRef(linked);

  const submit = (change?: { scope: Scope }): void =>
    findPlaces && search?.submit({ query, scope, findPlaces, ...change });
  function type(text: string): void {
    mayJump.current = !query.startsWith(text);
    setQuery(text);
    if (findPlaces) search?.type({ query: text, scope, findPlaces });
  }

  const onEngine = useEffectEvent(() => submit());
  useEffect(() => onEngine(), [search, findPlaces]);

  const onLink = useEffectEvent(() => {
    if (linked !== undefined && linked !== inLink.current && linked !== query) type(linked);
  });
  useEffect(() => onLink(), [linked]);

  const onResults = useEffectEvent(() => {
    if ((results?.query ?? '').trim() !== query.trim()) return;
    // A link that would jump stays out of the history, where going back would meet it again.
    const q = results?.jump ? undefined : results?.query;
    if (q !== inLink.current) navigation.setParams({ q: (inLink.current = q) });
    else if (results?.jump && mayJump.current) {
      mayJump.current = false;
      if (navigation.isFocused()) openPlace(results.jump);
    }
  });
  useEffect(() => onResults(), [results, linked]);

  function enter(): void {
    mayJump.current = false;
    submit();
    const found = search?.getState();
    const place = found?.query === query && found.isReference && (found.places[0] ?? found.surahs[0]);
    if (place) openPlace(place);
  }

  function choose(chosen: Scope): void {
    setScope(chosen);
    submit({ scope: chosen });
  }

  return { query, scope, results, reload: retry, type, choose, enter, again: search?.retry };
}
