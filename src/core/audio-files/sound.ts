import { audioFileName, type AudioSource } from '../../catalog/audio-source';
import type { VerseKey } from '../../quran/verse-key';

export interface Recording {
  kind: 'recording';
  id: string;
  sourceId: string;
  verse: VerseKey;
}

/** Something that can be played. Its id is its file's name in the cache. */
export type Sound = Recording | { kind: 'silence'; id: string; lengthMs: number };

export const recording = ({ id, version }: AudioSource, verse: VerseKey): Sound => ({
  kind: 'recording',
  id: `${id}-v${version}-${audioFileName(verse)}`,
  sourceId: id,
  verse,
});

export const silence = (lengthMs: number): Sound => ({ kind: 'silence', id: `silence-${lengthMs}.wav`, lengthMs });
