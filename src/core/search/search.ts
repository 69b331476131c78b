import { createStore } from 'zustand/vanilla';
import type { ReadableStore } from '../records/stored-value';
import { createIndexes, type IndexSources } from './indexes';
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
  /** Opens the translations' indexes ahead of the first query, building those that are new. */
  prepare(): void;
}

export function createSearch(sources: IndexSources): Search {
  const { clock } = sources;
  const { setState, ...store } = createStore<Results | null>(() => null);
  const indexes = createIndexes(sources, () => void (current && run(current)));
  let current: Request | undefined;
  let cancelWait = (): void => {};
  let turn = 0;

  async function run(request: Request): Promise<void> {
    const mine = ++turn;
    const wanted = (): boolean => mine === turn;
    const results = findAtOnce(indexes, request);
    if (!wantsSound(results)) return setState(results, true);

    const { index, failed = false } = indexes.sound();
    setState({ ...results, pending: results.pending || !failed, failed: results.failed || failed }, true);
    if (!index) return;
    const isWords = results.translations.some(({ found }) => found.count > 0);
    const sound = await inSlices(clock, findSound(index, clipQuery(request.query), isWords), wanted);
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

  return { ...store, type, submit, prepare: () => void indexes.translations() };
}
