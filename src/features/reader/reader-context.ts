import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { createReading, type Reading } from '../../core/reading/reading';
import type { VerseKey } from '../../quran/verse-key';

export type OpenSheet =
  { kind: 'go-to'; verse?: undefined } | { kind: 'actions' | 'word' | 'tafsir'; verse: VerseKey; word?: number } | null;

export interface Reader extends Reading {
  sheet: StoreApi<OpenSheet>;
  openSheet(sheet: OpenSheet): void;
}

export function createReader(...sitting: Parameters<typeof createReading>): Reader {
  const sheet = createStore<OpenSheet>(() => null);
  return { ...createReading(...sitting), sheet, openSheet: (open) => sheet.setState(open, true) };
}

export const ReaderContext = createContext<Reader | null>(null);

export const useReader = (): Reader => useContext(ReaderContext) as Reader;
