import { createStore } from 'zustand/vanilla';
import type { ClockPort } from '../ports/clock';
import type { ReadableStore } from '../records/stored-value';
import type { Indexes } from './indexes';
import { clipQuery, findAtOnce, wantsSound, type Request, type Results } from './results';
import { inSlices } from './slices';
import { findSound } from './sound/find-sound';

export const DEBOUNCE_MS = 250;
/** The work starts this far into the pause, so that little is left at its end. */
const HEAD_START_MS = 50;
/** Within the pause the sounds may take this long, which saves laying the rows out twice. */
const SOUND_GRACE_MS = 50;

/** Holds the results of the latest query, and null while it is blank. */
export interface Search extends ReadableStore<Results | null> {
  /** Results that are waiting for the debounce, so that a screen can get ready to show them. */
  coming: ReadableStore<Results | null>;
  /** Gives results once the typing has paused. */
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
  const { setState: setComing, ...coming } = createStore<Results | null>(() => null);
  let current: Request | undefined;
  /** What cancels the debounce's timers, while it lasts. */
  let wait: (() => void)[] | undefined;
  let turn = 0;

  const show = (results: Results): void => (wait ? setComing : setState)(results, true);

  async function run(request: Request): Promise<void> {
    const mine = ++turn;
    const wanted = (): boolean => mine === turn;
    const results = findAtOnce(indexes, request);
    if (!wantsSound(results)) return show(results);

    const { index, failed = false } = indexes.sound();
    const soFar = { ...results, pending: results.pending || !failed, failed: results.failed || failed };
    if (!index) return show(soFar);
    // When the sounds take long, the rest is shown without them.
    const cancel = clock.after(wait ? SOUND_GRACE_MS : 0, () => wanted() && show(soFar));
    const mayBeAnswered =
      results.pending || results.places.length > 0 || results.translations.some(({ found }) => found.count > 0);
    const sound = await inSlices(clock, findSound(index, clipQuery(request.query), mayBeAnswered), wanted);
    cancel();
    if (sound && wanted()) show({ ...results, sound });
  }

  function begin(request: Request): void {
    indexes.forgetFailures();
    void run((current = request));
  }

  function stop(): void {
    wait?.forEach((cancel) => cancel());
    current = wait = undefined;
    turn++;
    setComing(null, true);
  }

  function submit(request: Request): void {
    stop();
    if (request.query.trim()) begin(request);
    else setState(null, true);
  }

  function endWait(): void {
    const results = coming.getState();
    wait = undefined;
    if (results) show(results);
    setComing(null, true);
  }

  function type(request: Request): void {
    if (!request.query.trim()) return submit(request);
    stop();
    wait = [clock.after(HEAD_START_MS, () => begin(request)), clock.after(DEBOUNCE_MS, endWait)];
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

  return { ...store, coming, type, submit, start, retry: () => current && submit(current) };
}
