import { text } from 'node:stream/consumers';
import type { Found } from '../../../src/core/search/found';
import { quranJsonVerses } from '../../stand-in/packs';
import { searchBundled, type Ask } from '../bundled-search';

interface Question {
  kind: 'arabic' | 'sound' | 'translation' | 'surah' | 'reference';
  query: string;
  pack?: string;
}

const keysOf = (found: Found<{ key: string }>): string[] => found.first(Infinity).map(({ key }) => key);

const engines = new Map<string | undefined, Ask>();

async function answer({ kind, query, pack }: Question): Promise<(string | number)[]> {
  if (!query.trim()) return [];
  const ask = engines.get(pack) ?? searchBundled(pack ? quranJsonVerses(pack) : undefined);
  engines.set(pack, ask);
  const { places, surahs, arabic, translations, sound } = await ask(query);
  if (kind === 'surah') return surahs.map(({ number }) => number);
  if (kind === 'reference')
    return [...[...places, ...surahs].map(({ key }) => key), ...keysOf(arabic), ...keysOf(sound)];
  return keysOf(kind === 'translation' ? translations[0].found : { arabic, sound }[kind]);
}

export async function rows(): Promise<string[]> {
  const answers: string[] = [];
  for (const line of (await text(process.stdin)).split('\n').filter((row) => row.trim())) {
    answers.push(JSON.stringify(await answer(JSON.parse(line) as Question)));
  }
  return answers;
}
