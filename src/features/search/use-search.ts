import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Results, Scope } from '../../core/search/results';
import type { TabRoutes } from '../common/routes';
import { useServices } from '../common/services';
import { useEngine } from './use-engine';
import { useOpenPlace } from './use-open-place';
import { useResults, type ResultStore } from './use-results';

interface SearchControls {
  query: string;
  scope: Scope;
  results: Results | null;
  coming?: ResultStore;
  /** Set when the engine did not load. */
  reload?(): void;
  type(query: string): void;
  choose(scope: Scope): void;
  again?(): void;
  /** Searches now, and opens a reference. */
  enter(): void;
}

/** Changing the link redraws the navigators, so it waits until the results are painted. */
const LINK_AFTER_MS = 100;

export function useSearch(): SearchControls {
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Search'>>();
  const linked = useRoute<RouteProp<TabRoutes, 'Search'>>().params?.q;
  const { clock } = useServices();
  const openPlace = useOpenPlace();
  const { search, findPlaces, retry } = useEngine();
  const [query, setQuery] = useState(linked ?? '');
  const [scope, setScope] = useState<Scope>('all');
  const results = useResults(search);
  // A reference jumps once, when it has just been typed or linked to, and not while it is being erased.
  const mayJump = useRef(true);
  const typed = useRef(query);
  const inLink = useRef(linked);

  const submit = (): void => findPlaces && search?.submit({ query, scope, findPlaces });
  // It stays the same from key to key, so that a key redraws the field alone.
  const type = useCallback(
    (text: string): void => {
      mayJump.current = !typed.current.startsWith(text);
      setQuery((typed.current = text));
      if (findPlaces) search?.type({ query: text, scope, findPlaces });
    },
    [search, findPlaces, scope],
  );

  const searchNow = useEffectEvent(() => submit());
  useEffect(() => searchNow(), [search, findPlaces, scope]);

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
  useEffect(
    () => (results?.jump ? onResults() : clock.after(LINK_AFTER_MS, () => onResults())),
    [clock, results, linked],
  );

  function enter(): void {
    mayJump.current = false;
    submit();
    const found = search?.getState();
    const place = found?.query === query && found.isReference && (found.places[0] ?? found.surahs[0]);
    if (place) openPlace(place);
  }

  return {
    query,
    scope,
    results,
    coming: search?.coming,
    reload: retry,
    type,
    choose: setScope,
    enter,
    again: search?.retry,
  };
}
