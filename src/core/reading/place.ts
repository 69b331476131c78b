import { createStore } from 'zustand/vanilla';
import { verseIndex, type VerseKey } from '../../quran/verse-key';
import type { ReaderView } from '../bookmark/bookmark';
import type { ClockPort } from '../ports/clock';
import type { ReadableStore } from '../records/stored-value';

export const SETTLE_MS = 300;
/** For this long after the reader has scrolled, the recitation does not move the view. */
export const HANDS_OFF_MS = 2000;

export interface Place {
  /** Stays exactly as asked for until the reader moves, even where its page opens with another verse. */
  verse: VerseKey;
  view: ReaderView;
  /** Counts the times that the view was sent to the verse, as against scrolled there. */
  jumps: number;
}

export interface PlaceStore extends ReadableStore<Place> {
  goTo(verse: VerseKey, view?: ReaderView): void;
  toggleView(): void;
  /** The reader is scrolling, and has reached `verse` if one is given. */
  scrolled(verse?: VerseKey): void;
  /** The view reports the verses that it has on screen. */
  shows(first: VerseKey, last: VerseKey): void;
  /** Goes with the recitation, unless the reader is scrolling or has left it to read elsewhere. */
  follow(from: VerseKey | undefined, to: VerseKey): void;
  /** Reports a move that has not settled yet, at once. */
  flush(): void;
}

export function createPlace(
  start: Omit<Place, 'jumps'>,
  clock: ClockPort,
  onSettled: (place: Place) => void,
): PlaceStore {
  const { setState, ...store } = createStore<Place>(() => ({ ...start, jumps: 0 }));
  let cancelSettling: (() => void) | undefined;
  let scrolledAt = -Infinity;
  let shown = [start.verse, start.verse].map(verseIndex);

  function flush(): void {
    if (!cancelSettling) return;
    cancelSettling();
    cancelSettling = undefined;
    onSettled(store.getState());
  }

  function move(change: Partial<Place>): void {
    setState(change);
    cancelSettling?.();
    cancelSettling = clock.after(SETTLE_MS, flush);
  }

  const isNear = (verse: VerseKey): boolean => verseIndex(verse) >= shown[0] && verseIndex(verse) <= shown[1];

  function goTo(verse: VerseKey, view = store.getState().view): void {
    if (!isNear(verse)) shown = [verse, verse].map(verseIndex);
    move({ verse, view, jumps: store.getState().jumps + 1 });
  }

  return {
    ...store,
    goTo,
    flush,
    toggleView: () => goTo(store.getState().verse, store.getState().view === 'verse' ? 'mushaf' : 'verse'),
    scrolled(verse) {
      scrolledAt = clock.now();
      if (verse && verse !== store.getState().verse) move({ verse });
    },
    shows(first, last) {
      shown = [first, last].map(verseIndex);
    },
    follow(from, to) {
      if (clock.now() - scrolledAt >= HANDS_OFF_MS && (!from || isNear(from) || isNear(to))) goTo(to);
    },
  };
}
