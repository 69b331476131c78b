import { useStore } from 'zustand';
import type { Mushaf } from '../../../quran/mushaf/mushaf';
import type { Token } from '../../../quran/mushaf/part';
import type { Paint } from '../../../quran/mushaf/paths';
import type { VerseKey } from '../../../quran/verse-key';
import { isNear, roughly } from '../lines/near';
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

/** Tells whether a point within a row's Arabic, which is `height` tall, is near the screen. */
export function useNear({ verse, screenHeight, scrolling }: RowPlace, height: number): (y: number) => boolean {
  const passed = useStore(scrolling.offset, (offset) => {
    const within = height > screenHeight ? offset - (scrolling.topOf(verse) ?? offset) : 0;
    return roughly(Math.max(0, Math.min(height, within)));
  });
  return (y) => isNear(y, passed, screenHeight);
}
