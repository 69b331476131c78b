import { readFile, stat } from 'node:fs/promises';
import * as v from 'valibot';
import { IdSchema, LanguageSchema } from '../../../src/catalog/fields';
import { Refusal } from '../errors';
import { parseCsv } from '../formats/csv';
import { decodeText, type SourceText } from '../formats/rows';
import { looksLikeTanzil, parseTanzil } from '../formats/tanzil';
import { importPacks } from '../import-packs';
import { parseVerseList, type Marks } from '../judge/marks';
import type { ImportRun } from '../run';
import { buildTranslation } from './build-pack';
import { SOURCES } from './import-translations';
import type { Edition } from './sources/source';

const MAX_FILE_MB = 32;

export const OWN_FILE_OPTIONS = {
  add: { type: 'string' },
  id: { type: 'string' },
  language: { type: 'string' },
  translator: { type: 'string' },
  publisher: { type: 'string' },
  withhold: { type: 'string' },
  sound: { type: 'string' },
  grouped: { type: 'boolean' },
} as const;

type OwnFileOptions = Partial<Record<'add' | 'id' | 'language' | 'translator' | 'publisher', string>> & Marks;

export interface OwnFile extends Edition {
  file: string;
  publisher?: string;
}

function canonicalTag(language: string | undefined): string {
  try {
    return new Intl.Locale(v.parse(LanguageSchema, language?.replaceAll('_', '-'))).baseName;
  } catch {
    throw new Error('--add needs --language: a BCP 47 tag, such as kn or es-419');
  }
}

/** Checks the options that describe a translator's own file. */
export function planOwnFile(options: OwnFileOptions): OwnFile | undefined {
  const { add: file, translator, publisher, withhold, sound, grouped } = options;
  if (file === undefined) {
    const stray = Object.keys(OWN_FILE_OPTIONS).find((name) => name in options);
    if (stray) throw new Error(`--${stray} describes a file, so it needs --add FILE`);
    return undefined;
  }
  // Ids are folder names, and some disks do not tell capitals from small letters.
  const id = options.id?.toLowerCase();
  if (!v.is(IdSchema, id)) throw new Error('--add needs --id: up to 64 letters, digits and hyphens, such as kn-own');
  if (SOURCES.some((source) => source.id === id)) throw new Error(`The id ${id} belongs to a listed source`);
  if (!translator?.trim()) throw new Error('--add needs --translator: the name to credit');
  for (const list of [withhold, sound]) parseVerseList(list);
  return { file, id, language: canonicalTag(options.language), translator, publisher, withhold, sound, grouped };
}

// Space around a cell and the kind of line break come from the program that saved the file, not from the translator.
const tidy = (text: string): string => text.replace(/\r+\n?/g, '\n').trim();

/** QuranEnc's CSV, Tanzil's text, or a spreadsheet's CSV, told apart by what the file holds. */
export function parseOwnFile(file: Buffer): SourceText {
  const text = decodeText(file);
  const { rows, notice, upstreamVersion } = looksLikeTanzil(text) ? parseTanzil(text) : parseCsv(text);
  return {
    rows: rows.map((row) => ({ ...row, text: tidy(row.text), footnotes: tidy(row.footnotes ?? '') })),
    notice: notice && tidy(notice),
    upstreamVersion,
  };
}

export function importOwnFile(run: ImportRun, { file, publisher, ...given }: OwnFile): Promise<void> {
  const { id, language } = given;
  const others = [
    ...SOURCES,
    ...run.site.catalog().packs.filter((pack) => pack.kind === 'translation' && pack.preferred),
  ];
  const edition = { ...given, alternative: others.some((other) => other.language === language && other.id !== id) };
  return importPacks(run, [
    {
      kind: 'translation',
      id,
      terms: 'own',
      settings: { edition, publisher },
      async read() {
        if ((await stat(file)).size > MAX_FILE_MB * 1024 * 1024)
          throw new Refusal(`${file} is over ${MAX_FILE_MB} MB.`);
        return [await readFile(file)];
      },
      build: ([data]) => buildTranslation(edition, parseOwnFile(data), { publisher, terms: 'own' }),
    },
  ]);
}
