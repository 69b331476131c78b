import type { FlashListRef } from '@shopify/flash-list';
import type { NativeScrollEvent } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import type { ClockPort } from '../../../core/ports/clock';
import type { PlaceStore } from '../../../core/reading/place';
import { verseOf, type VerseKey } from '../../../quran/verse-key';

/** The verse being read is the one this far below the top, so that a sliver of the one above does not count. */
export const READING_LINE = 40;
/** A scroll this long after the rows last moved is the reader's even without a touch, as from a screen reader. */
const QUIET_MS = 600;

export interface Scrolling {
  offset: StoreApi<number>;
  /** How far the verse being read has been moved by rows above it, in all. */
  shift: StoreApi<number>;
  /** Where a verse's row begins in the list, once that is known. */
  topOf(verse: VerseKey): number | undefined;
  attach(list: FlashListRef<VerseKey> | null): (() => void) | undefined;
  onLaidOut(): void;
  onReaderInput(): void;
  onScroll(event: NativeScrollEvent): void;
}

/**
 * Holds the place's verse at the top of one surah's list while rows are measured and translations arrive, until the
 * reader scrolls. From then on the place follows the list, and keeps still while rows above it are measured.
 */
export function createScrolling(place: PlaceStore, verses: readonly VerseKey[], clock: ClockPort): Scrolling {
  const offset = createStore(() => 0);
  const shift = createStore(() => 0);
  let anchor: { verse: VerseKey; top?: number } | undefined;
  let list: FlashListRef<VerseKey> | null = null;
  let reported = 0;
  let held = true;
  let quiet = false;
  let cancelQuiet: (() => void) | undefined;

  // In two halves, so that one long task cannot use up the wait before the list's own scroll events have arrived.
  function awaitQuiet(): void {
    quiet = false;
    cancelQuiet?.();
    cancelQuiet = clock.after(QUIET_MS / 2, () => (cancelQuiet = clock.after(QUIET_MS / 2, () => (quiet = true))));
  }

  function topOf(verse: VerseKey): number | undefined {
    const layout = list?.getLayout(verseOf(verse) - 1);
    return list && layout ? layout.y + list.getFirstItemOffset() : undefined;
  }

  function verseAt(y: number): VerseKey {
    let index = Math.max(0, list?.getFirstVisibleIndex() ?? 0);
    while (index + 1 < verses.length && (topOf(verses[index + 1]) ?? Infinity) <= y) index++;
    return verses[index];
  }

  function reportShown(): void {
    if (list)
      place.shows(
        held ? place.getState().verse : verseAt(offset.getState()),
        verseAt(offset.getState() + list.getWindowSize().height),
      );
  }

  function hold(): void {
    const { verse } = place.getState();
    // The first verse comes with its surah's title.
    const top = verse === verses[0] ? 0 : topOf(verse);
    if (!held || top === undefined) return;
    anchor = { verse, top };
    awaitQuiet();
    // A needless command could undo a scroll that the reader has begun and we have not heard of yet.
    if (top !== offset.getState() || Math.abs(top - reported) > 1)
      list?.scrollToOffset({ offset: top, animated: false });
    offset.setState(top);
    reportShown();
  }

  // FlashList's own correction loses its place when a row above proves more than a screen taller than it guessed.
  function keepStill(): void {
    if (anchor?.top === undefined) return;
    const moved = (topOf(anchor.verse) ?? anchor.top) - anchor.top;
    anchor.top += moved;
    for (const store of [offset, shift]) store.setState((before) => before + moved);
  }

  return {
    offset,
    shift,
    topOf,
    onLaidOut: () => (held ? hold() : keepStill()),
    attach(attached) {
      list = attached;
      const unsubscribe = place.subscribe(({ verse, jumps }, before) => {
        if (jumps === before.jumps || !verses.includes(verse)) return;
        held = true;
        awaitQuiet();
        // In a task of its own, since the one that moved the place may be starting the next verse's sound.
        clock.after(0, hold);
      });
      return () => {
        unsubscribe();
        list = null;
      };
    },
    onReaderInput() {
      held = false;
    },
    onScroll({ contentOffset: { y }, contentSize, layoutMeasurement }) {
      // A browser sends one last event, at offset 0, after the list has gone.
      if (!list) return;
      // A list that ends, or is given more room, stops short of its last verses by itself.
      const stoppedShort = y < offset.getState() && y + layoutMeasurement.height >= contentSize.height - 1;
      const strayed = !stoppedShort && Math.abs(y - offset.getState()) > 1;
      offset.setState((reported = y));
      if (held && !strayed) return;
      if (held && !quiet) return hold();
      held = false;
      const verse = verseAt(y + READING_LINE);
      anchor = { verse, top: topOf(verse) };
      place.scrolled(verse);
      reportShown();
    },
  };
}
