import { createStore } from 'zustand/vanilla';
import type { ClockPort } from '../ports/clock';
import type { ReadableStore } from '../records/stored-value';
import type { Indexes } from './indexes';
import { clipQuery, findAtOnce, wantsSound, type Request, type Results } from './results';
import { inSlices } from './slices';
import { findSound } from './sound/find-sound';
import { fold } from './text/fold';
import { ARABIC_LETTER } from './text/letters';

export const DEBOUNCE_MS = 250;

/** Holds the results of the latest query, and null while it is blank. */
export interface Search extends ReadableStore<Results | null> {
  /** Searches once the typing has paused. */
  type(request: Request): void;
  /** Searches now. */
  submit(request: Request): void;
  /** Searches again, after something failed to open. */
  retry(): void;
  /** Opens the translations' indexes ahead of the first query, and keeps the results current. Returns what ends it. */
  start(): () => void;
}

export function createSearch(indexes: Indexes, clock: ClockPort): Search {
  const { setState, ...store } = createStore<Results | null>(() => null);
  let current: Request | undefined;
  let cancelWait = (): void => {};
  let turn = 0;

  async function run(request: Request): Promise<void> {
    const mine = ++turn;
    const wanted = (): boolean => mine === turn;
    const results = findAtOnce(indexes, request);
    if (!wantsSound(results)) return setState(results, true);

    const { index, failed = false } = indexes.sound();
    const soFar = { ...results, pending: results.pending || !failed, failed: results.failed || failed };
    if (!index) return setState(soFar, true);
    // When the sounds take more than one slice, the rest is shown without them.
    const cancel = clock.after(0, () => wanted() && setState(soFar, true));
    const isWords = results.translations.some(({ found }) => found.count > 0);
    const sound = await inSlices(clock, findSound(index, clipQuery(request.query), isWords), wanted);
    cancel();
    if (sound && wanted()) setState({ ...results, sound }, true);
  }

  function stop(): void {
    cancelWait();
    current = undefined;
    turn++;
  }

  function submit(request: Request): void {
    stop();
    if (!request.query.trim()) return setState(null, true);
    indexes.forgetFailures();
    void run((current = request));
  }

  function type(request: Request): void {
    if (!request.query.trim()) return submit(request);
    stop();
    cancelWait = clock.after(DEBOUNCE_MS, () => submit(request));
    // The pause is time enough to load what the query will need.
    if (request.scope === 'translation' || request.scope === 'surahs') return;
    if (ARABIC_LETTER.test(fold(clipQuery(request.query)))) indexes.arabic();
    else if (wantsSound({ ...request, isReference: /\d/.test(request.query) })) indexes.sound();
  }

  function start(): () => void {
    const refresh = (): void => {
      indexes.translations();
      if (current) void run(current);
    };
    const unsubscribe = indexes.subscribe(refresh);
    refresh();
    return () => {
      unsubscribe();
      stop();
    };
  }

  return { ...store, type, submit, start, retry: () => current && submit(current) };
}
