import { hasVerse, type AudioSource } from '../../catalog/audio-source';
import { packsIn } from '../../core/downloads/languages';
import type { Voice, Voices } from '../../core/player/options';
import type { VerseKey } from '../../quran/verse-key';

export const sourcesFor = (sources: readonly AudioSource[], voice: Voice): AudioSource[] =>
  sources.filter(({ kind }) => (kind === 'recitation') === (voice === 'recitation'));

/** Fills in what the reader has not chosen: a reciter who has the verse, and the first of their languages on offer. */
export function withDefaults(
  voices: Voices,
  sources: readonly AudioSource[],
  languages: readonly string[],
  verse?: VerseKey,
): Voices {
  const reciters = sourcesFor(sources, 'recitation');
  const meanings = sourcesFor(sources, 'meaning');
  const spoken = meanings.filter((source): source is AudioSource & { language: string } => source.language !== null);
  const recitation = voices.recitation ?? reciters.find((source) => verse && hasVerse(source, verse)) ?? reciters.at(0);
  const meaning =
    voices.meaning ?? [...languages, 'en'].flatMap((language) => packsIn(spoken, language)).at(0) ?? meanings.at(0);
  return { mode: recitation ? voices.mode : 'meaning', recitation, meaning };
}
