import type { Postings } from '../postings';
import { packSections, unpackSections } from '../sections';

export const SOUND_PIECE = 'search-sound';

/** A gram is the families of this many sounds, from a consonant on. */
export const GRAM = 4;
/** The index places a gram in a window of this many sounds. */
export const WINDOW = 16;

const FORMAT = 2;

export interface SoundIndex {
  /** The whole Quran as recited, a number for each sound. */
  sounds: Uint16Array;
  verseStarts: Uint32Array;
  /** The windows that hold each gram. */
  windows: Postings;
}

export const packSoundIndex = ({ sounds, verseStarts, windows }: SoundIndex): Uint8Array =>
  packSections(FORMAT, [sounds, verseStarts, windows.starts, windows.groups]);

export function unpackSoundIndex(bytes: Uint8Array): SoundIndex {
  const [sounds, verseStarts, starts, groups] = unpackSections(FORMAT, bytes);
  return { sounds, verseStarts, windows: { starts, groups } } as SoundIndex;
}
