import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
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
import { bareMp3 } from './mp3';
import { stockShelf, type Shelf } from './shelf';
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

/** Kept in the catalog as the narration's upstream version. A hash, since the command may name the team's folders. */
export const narratorMark = ({ speech, voice }: Narrator): string => sha256(`${speech.command}\n${voice}`).slice(0, 8);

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

function syntheticVoice({ language, label, credit }: PackEntry, narrator: Narrator): Voice {
  const { author = label, publisher, url, terms = 'own' } = credit ?? {};
  const voiceCredit = { author, publisher, url, terms, upstreamVersion: narratorMark(narrator) };
  return { ...translationVoice(narrationId(language), language, label, voiceCredit), synthetic: true };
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
  const pack = parseTranslationPack(JSON.parse(await readFile(join(run.site.dir, packPath(entry)), 'utf8')));
  const voice = syntheticVoice(entry, narrator);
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
  });
}
