import type { PlaceStore } from '../../../core/reading/place';
import { PAGES } from '../../../quran/divisions';
import { range } from '../../../quran/numbers';

interface Scroller {
  scrollTo(to: { x: number; animated: boolean }): void;
}

/** Keeps a pager and the place in step. A spread is what is on screen at once: one page, or two facing. */
export interface Paging {
  count: number;
  opening: number;
  pagesOf(spread: number): number[];
  /** A scroll view cannot be told to run right to left without a restart, so it holds the book backwards. */
  offsetOf(spread: number): number;
  attach(list: Scroller | null): () => void;
  /** A spread is in the list until the returned function is called. */
  onDrawn(spread: number): () => void;
  onLaidOut(): void;
  onScroll(offset: number): void;
  turn(by: number): void;
}

interface Pager {
  width: number;
  perSpread: number;
  onReached(spread: number): void;
  /** The place has gone further than the pages that are drawn ahead. */
  onLeap(): void;
}

export function createPaging(place: PlaceStore, { width, perSpread, onReached, onLeap }: Pager): Paging {
  const count = PAGES.count / perSpread;
  const pagesOf = (spread: number): number[] => range((spread - 1) * perSpread + 1, spread * perSpread);
  const offsetOf = (spread: number): number => (count - spread) * width;
  const wanted = (): number => Math.ceil(PAGES.of(place.getState().verse) / perSpread);
  let list: Scroller | null = null;
  const drawn = new Set<number>();
  let shown = wanted();
  // Until the list has scrolled to its opening spread, it reports the last page of the book.
  let opened = shown === count;

  function report(): void {
    const verses = pagesOf(shown).flatMap(PAGES.verses);
    place.shows(verses[0], verses[verses.length - 1]);
    if (shown !== wanted()) place.scrolled(verses[0]);
    onReached(shown);
  }

  function show(spread: number): void {
    shown = spread;
    list?.scrollTo({ x: offsetOf(spread), animated: false });
  }

  return {
    count,
    opening: shown,
    pagesOf,
    offsetOf,
    attach(attached) {
      list = attached;
      // A browser reports the layout only after the paint.
      show(shown);
      report();
      const unsubscribe = place.subscribe(({ jumps }, before) => {
        if (jumps === before.jumps || wanted() === shown) return;
        if (!drawn.has(wanted())) return onLeap();
        show(wanted());
        report();
      });
      return () => {
        unsubscribe();
        list = null;
      };
    },
    onDrawn(spread) {
      drawn.add(spread);
      return () => void drawn.delete(spread);
    },
    onLaidOut() {
      if (!opened) show(shown);
    },
    onScroll(offset) {
      // A browser sends one last event, at offset 0, after the list has gone.
      if (!list) return;
      if (Math.abs(offset - offsetOf(shown)) < 2) opened = true;
      else if (opened) {
        place.scrolled();
        shown = Math.min(count, Math.max(1, count - Math.round(offset / width)));
        if (shown !== wanted()) report();
      }
    },
    turn(by) {
      const to = wanted() + by;
      if (to < 1 || to > count) return;
      place.scrolled();
      place.goTo(PAGES.firstVerse(pagesOf(to)[0]));
    },
  };
}
