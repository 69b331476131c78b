import { useStore } from 'zustand';
import type { Mushaf } from '../../../quran/mushaf/mushaf';
import type { Token } from '../../../quran/mushaf/part';
import type { Paint } from '../../../quran/mushaf/paths';
import type { VerseKey } from '../../../quran/verse-key';
import type { Scrolling } from './scrolling';

export interface RowPlace {
  verse: VerseKey;
  width: number;
  screenHeight: number;
  scrolling: Scrolling;
}

/** What a row's Arabic is drawn from, as lines or word by word. */
export interface ArabicProps extends RowPlace {
  mushaf: Mushaf;
  paint: Paint;
  size: number;
  onTap(token?: Token): void;
}

const STEP = 400;

/**
 * Tells whether a height within a row's Arabic is near the screen. The rest of a tall verse is left undrawn, since
 * Android keeps a bitmap for each line and 2:282 has dozens.
 */
export function useNear({ verse, screenHeight, scrolling }: RowPlace, height: number): (y: number) => boolean {
  const passed = useStore(scrolling.offset, (offset) => {
    const within = height > screenHeight ? offset - (scrolling.topOf(verse) ?? offset) : 0;
    return STEP * Math.round(Math.max(0, Math.min(height, within)) / STEP);
  });
  return (y) => y > passed - 2 * STEP && y < passed + screenHeight + 2 * STEP;
}
