import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Site } from '../../backend/import/site/site';
import { audioPath } from '../../src/catalog/audio-source';
import { allVerses, FIRST_VERSE, surahOf, verseOf, type VerseKey } from '../../src/quran/verse-key';
import { toneMp3 } from './tone';

const SOURCES = [
  { id: 'tones-short', kind: 'recitation', language: null, label: 'Test tones, short', hertz: 330, seconds: 0.6 },
  { id: 'tones-slow', kind: 'recitation', language: null, label: 'Test tones, slow', hertz: 220, seconds: 3.5 },
  { id: 'tones-en', kind: 'translation', language: 'en', label: 'Test tones, not speech', hertz: 660, seconds: 0.6 },
] as const;

/** Each verse is a step higher than the last, so that a repeat or a skip can be heard. */
const SEMITONES = [0, 2, 4, 5, 7, 9, 11];

export async function publishStandInAudio(site: Site): Promise<void> {
  for (const { hertz, seconds, ...source } of SOURCES) {
    const tones = await Promise.all(SEMITONES.map((step) => toneMp3(hertz * 2 ** (step / 12), seconds)));
    const toneOf = (key: VerseKey): Buffer => tones[(verseOf(key) - 1) % tones.length];
    const fileOf = (key: VerseKey): string => join(site.dir, audioPath(source.id, key));

    const surahSizes: Record<string, number> = {};
    for (const key of allVerses()) surahSizes[surahOf(key)] = (surahSizes[surahOf(key)] ?? 0) + toneOf(key).length;
    const sizeBytes = Object.values(surahSizes).reduce((sum, size) => sum + size);

    if (site.catalog().audioSources.find(({ id }) => id === source.id)?.sizeBytes !== sizeBytes) {
      mkdirSync(dirname(fileOf(FIRST_VERSE)), { recursive: true });
      for (const key of allVerses()) writeFileSync(fileOf(key), toneOf(key));
    }
    site.listAudioSource({ ...source, version: 1, sizeBytes, surahSizes });
  }
}
