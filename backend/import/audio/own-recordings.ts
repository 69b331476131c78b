import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import * as v from 'valibot';
import { IdSchema, LanguageSchema } from '../../../src/catalog/fields';
import { verseKey, type VerseKey } from '../../../src/quran/verse-key';
import { listSome, messageOf, Refusal } from '../errors';
import { importSource, type ImportRun } from '../run';
import { MAX_SOURCE_BYTES } from '../upstream/transfer';
import { bareMp3 } from './mp3';
import { stockShelf } from './shelf';
import { translationVoice, type Voice } from './sources';

const DESCRIPTION_FILE = 'source.json';

const DescriptionSchema = v.strictObject({
  id: IdSchema,
  /** `ar` makes it a recitation. */
  language: LanguageSchema,
  label: v.pipe(v.string(), v.trim(), v.nonEmpty()),
  labelArabic: v.optional(v.string()),
  publisher: v.optional(v.string()),
  basmala: v.optional(v.boolean()),
});

export interface OwnRecording {
  folder: string;
  voice: Voice;
}

export async function describeOwnRecording(folder: string): Promise<OwnRecording> {
  const file = join(folder, DESCRIPTION_FILE);
  try {
    const json: unknown = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file)));
    const { id, language, label, publisher, ...rest } = v.parse(DescriptionSchema, json);
    const credit = { author: label, publisher, terms: 'own' } as const;
    const locale = new Intl.Locale(language);
    const voice: Voice =
      locale.language === 'ar'
        ? { id, kind: 'recitation', language: null, label, credit }
        : translationVoice(id, locale.baseName, label, credit);
    return { folder, voice: { ...voice, ...rest } };
  } catch (error) {
    const reason = v.isValiError(error) ? v.summarize(error.issues) : messageOf(error);
    throw new Error(`${file} must be UTF-8 JSON such as {"id":"es-studio","language":"es","label":"Name"}\n${reason}`);
  }
}

async function readRecording(file: string): Promise<Buffer> {
  if ((await stat(file)).size > MAX_SOURCE_BYTES) throw new Refusal(`over ${MAX_SOURCE_BYTES / 2 ** 20} MB`);
  return bareMp3(await readFile(file));
}

/** Each verse's file. One bad file refuses the folder, since the team can mend it and would not want a silent gap. */
async function checkFolder(folder: string): Promise<Map<VerseKey, string>> {
  const files = new Map<VerseKey, string>();
  const faults: string[] = [];
  for (const name of (await readdir(folder)).sort()) {
    if (name.startsWith('.') || !/\.mp3$/i.test(name)) continue;
    const [, surah, verse] = /^(\d{3})(\d{3})\.mp3$/i.exec(name) ?? [];
    // Collections often hold a surah's basmala as verse 0. The app plays 1:1 there.
    if (verse === '000') continue;
    const key = verseKey(Number(surah), Number(verse));
    if (!key) faults.push(`${name} names no verse (2:255 is 002255.mp3)`);
    else if (files.has(key)) faults.push(`${name} is a second file for ${key}`);
    else {
      files.set(key, join(folder, name));
      await readRecording(join(folder, name)).catch((error) => faults.push(`${name} is ${messageOf(error)}`));
    }
  }
  if (faults.length > 0) throw new Refusal(`In ${folder}: ${listSome(faults)}`);
  if (files.size === 0) throw new Refusal(`${folder} holds no files named like 002255.mp3`);
  return files;
}

/** Adds the folder's files to the source. Verses published earlier stay, so recordings can arrive in batches. */
export function importOwnRecording(run: ImportRun, { folder, voice }: OwnRecording): Promise<void> {
  return importSource(run, { kind: 'audio', id: voice.id, terms: 'own' }, async () => {
    const files = await checkFolder(folder);
    const status = await stockShelf(run.site, voice, async (shelf) => {
      for (const [key, file] of files) await shelf.put(key, await readRecording(file));
    });
    return { status };
  });
}
