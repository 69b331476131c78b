import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { packPath, type PackEntry } from '../../../src/catalog/pack-entry';
import { parseTranslationPack, type TranslationPack } from '../../../src/catalog/translation-pack';
import { cleanText } from '../../../src/catalog/translation-text';
import { range } from '../../../src/quran/numbers';
import type { VerseKey } from '../../../src/quran/verse-key';
import { sha256 } from '../../../tools/source/packages';
import { readIfPresent, writeWhole } from '../disk';
import { Refusal } from '../errors';
import type { Outcome } from '../report';
import type { ImportRun } from '../run';
import type { Site } from '../site/site';
import { bareMp3 } from './mp3';
import { shelfFolder, stockShelf, type Shelf } from './shelf';
import { translationVoice, type Voice } from './sources';
import type { Speech } from './speech';

const VERSES_AT_ONCE = 25;
const PROGRESS_EVERY = 500;

export interface Narrator {
  speech: Speech;
  voice: string;
}

/** A language has one synthetic voice, so that a better one replaces it for those who chose it. */
export const narrationId = (language: string): string => `${language.toLowerCase()}-synthetic`;

/** A hash, since the command may name the team's folders and the record below is served. */
export const narratorMark = ({ speech, voice }: Narrator): string => sha256(`${speech.command}\n${voice}`).slice(0, 8);

/** What a published narration was read from, and by which narrator. */
export interface NarrationRecord {
  packId: string;
  narrator: string;
}

const recordFile = (site: Site, id: string): string => join(shelfFolder(site, id), 'narration.json');

export async function readNarrationRecord(site: Site, id: string): Promise<NarrationRecord | undefined> {
  const data = await readIfPresent(recordFile(site, id));
  return data && (JSON.parse(data.toString()) as NarrationRecord);
}

const readPack = async (site: Site, entry: PackEntry): Promise<TranslationPack> =>
  parseTranslationPack(JSON.parse(await readFile(join(site.dir, packPath(entry)), 'utf8')));

function spokenText(pack: TranslationPack, key: VerseKey): string | undefined {
  let text = cleanText(pack, key) ?? '';
  // Arabic that a translator quotes may be the Quran's own words, which no program should recite.
  if (new Intl.Locale(pack.language).maximize().script !== 'Arab') text = text.replace(/\p{sc=Arabic}\p{M}*/gu, '');
  // Speech programs take [[...]] for phonemes and control characters for commands.
  text = text
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(/[\p{Cc}\s]+/gu, ' ');
  return /\p{L}/u.test(text) ? text.trim() : undefined;
}

function syntheticVoice({ language, label, credit }: PackEntry): Voice {
  const { author = label, publisher, url, terms = 'own' } = credit ?? {};
  return {
    ...translationVoice(narrationId(language), language, label, { author, publisher, url, terms }),
    synthetic: true,
  };
}

/** Without its narrator at hand, a narration can still lose the verses that its pack has come to withhold. */
export async function dropWithheld(site: Site, entry: PackEntry): Promise<Outcome['status']> {
  const { withheld = [] } = await readPack(site, entry);
  return stockShelf(site, syntheticVoice(entry), async (shelf) => {
    for (const key of withheld) await shelf.remove(key);
  });
}

/** Reads `scope` aloud, and again any verse published earlier whose text or narrator has changed. */
export async function narrate(
  run: ImportRun,
  entry: PackEntry,
  narrator: Narrator,
  scope: readonly VerseKey[],
): Promise<Outcome['status']> {
  if (new Intl.Locale(entry.language).language === 'ar') throw new Refusal('Arabic is never read by a speech program.');
  if (entry.kind !== 'translation') throw new Refusal(`${entry.id} is not a translation.`);
  const pack = await readPack(run.site, entry);
  const voice = syntheticVoice(entry);
  const cacheFile = (key: VerseKey, text: string): string =>
    join(run.cacheDir, 'speech', narratorMark(narrator), `${sha256(`${key} ${text}`)}.mp3`);

  async function narrateVerses(shelf: Shelf, verses: VerseKey[]): Promise<void> {
    const unread = new Map<VerseKey, string>();
    for (const key of verses) {
      const text = spokenText(pack, key);
      const cached = text && (await readIfPresent(cacheFile(key, text)));
      if (!text) await shelf.remove(key);
      else if (cached) await shelf.put(key, cached);
      else unread.set(key, text);
    }
    if (unread.size === 0) return;
    const files = (await narrator.speech.read([...unread.values()], narrator.voice)).map(bareMp3);
    for (const [index, [key, text]] of [...unread].entries()) {
      await writeWhole(cacheFile(key, text), files[index]);
      await shelf.put(key, files[index]);
    }
  }

  return stockShelf(run.site, voice, async (shelf) => {
    const waiting = [...new Set([...shelf.verses(), ...scope])];
    const total = waiting.length;
    const workers = range(1, availableParallelism()).map(async () => {
      while (waiting.length > 0) {
        const done = total - waiting.length;
        if (done > 0 && done % PROGRESS_EVERY === 0) run.report.progress(`${voice.id}: ${done} of ${total} verses`);
        await narrateVerses(shelf, waiting.splice(0, VERSES_AT_ONCE));
      }
    });
    // Every worker must have stopped before the files are listed.
    await Promise.allSettled(workers);
    await Promise.all(workers);
    if (total === 0) return;
    const record: NarrationRecord = { packId: entry.id, narrator: narratorMark(narrator) };
    if (isDeepStrictEqual(record, await readNarrationRecord(run.site, voice.id))) return;
    await writeWhole(recordFile(run.site, voice.id), JSON.stringify(record));
  });
}
