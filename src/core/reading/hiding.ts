import { createStore } from 'zustand/vanilla';
import { nextVerse, type VerseKey } from '../../quran/verse-key';
import type { ReadableStore } from '../records/stored-value';

export interface Hiding {
  on: boolean;
  /** How many of each verse's words have come back. They return in order, as they are recited. */
  revealed: Readonly<Partial<Record<VerseKey, number>>>;
}

export interface HidingStore extends ReadableStore<Hiding> {
  /** Hides every word, also those that had come back. */
  hideAll(): void;
  hideAgain(verse: VerseKey): void;
  stop(): void;
  /** Brings back a verse's words up to this one, or all of them. */
  reveal(verse: VerseKey, word?: number): void;
  /** Brings back the first hidden word from a verse on, or the rest of its verse, and tells which verse that was. */
  revealNext(unit: 'word' | 'verse', from: VerseKey): Promise<VerseKey | undefined>;
}

export const wordsShown = ({ on, revealed }: Hiding, verse: VerseKey | undefined): number =>
  on && verse ? (revealed[verse] ?? 0) : Infinity;

export function createHiding(countWords: (verse: VerseKey) => Promise<number>): HidingStore {
  const { setState, ...store } = createStore<Hiding>(() => ({ on: false, revealed: {} }));

  function reveal(verse: VerseKey, word = Infinity): void {
    if (word > wordsShown(store.getState(), verse))
      setState(({ revealed }) => ({ revealed: { ...revealed, [verse]: word } }));
  }

  return {
    ...store,
    reveal,
    hideAll: () => setState({ on: true, revealed: {} }),
    hideAgain: (verse) => setState(({ revealed }) => ({ revealed: { ...revealed, [verse]: 0 } })),
    stop: () => setState({ on: false, revealed: {} }),
    async revealNext(unit, from) {
      let verse: VerseKey | undefined = from;
      while (verse && store.getState().on && (await countWords(verse)) <= wordsShown(store.getState(), verse))
        verse = nextVerse(verse);
      if (verse) reveal(verse, unit === 'word' ? wordsShown(store.getState(), verse) + 1 : Infinity);
      return verse;
    },
  };
}
