import { gunzipSync } from 'node:zlib';
import * as v from 'valibot';
import { encodeMeanings, type WordsPack } from '../../../src/catalog/words-pack';
import { allVerses, surahOf, verseOf, type VerseKey } from '../../../src/quran/verse-key';
import { Refusal } from '../errors';
import type { PackJob } from '../import-packs';
import { languageFields } from '../languages';
import { MAX_SOURCE_BYTES } from '../upstream/transfer';
import type { Upstream } from '../upstream/upstream';
import { alignMeanings, type SourceMeaning } from './align-meanings';
import { parseSource, reportLeftOut } from './checks';

/** The source's other languages are misaligned (fa, hi, tr, zh) or largely in English (ml, sd, ta). */
export const MEANING_LANGUAGES = ['bn', 'de', 'en', 'fr', 'id', 'ru', 'ur'];

/** Misplaced meanings whose words are too rare for the aligner to judge. Model-labelled. */
const WRONG: Readonly<Record<string, readonly string[]>> = {
  bn: ['3:188'],
  de: ['4:131'],
  ru: ['34:5', '37:114', '37:120'],
  ur: ['25:48', '38:70'],
};

const CREDIT = {
  author: 'QuranApp',
  publisher: 'AlfaazPlus',
  url: 'https://github.com/AlfaazPlus/QuranAppInventory',
  terms: 'unstated',
} as const;

const VERSE_NUMBER = /^\(\p{Nd}+\)$/u;

const SourceSchema = v.object({ verses: v.record(v.string(), v.array(v.tuple([v.string(), v.string()]))) });

export const meaningsUrl = (language: string): string =>
  `https://raw.githubusercontent.com/AlfaazPlus/QuranAppInventory/8ca128593eb16a9dff1a51be4084dda22047299e/wbw/wbw_${language}.json.gz`;

function unzipJson(file: Buffer): unknown {
  try {
    return JSON.parse(gunzipSync(file, { maxOutputLength: MAX_SOURCE_BYTES }).toString());
  } catch (cause) {
    throw new Refusal('Not gzipped JSON', { cause });
  }
}

function readMeanings(file: Buffer, language: string): Map<VerseKey, SourceMeaning[]> {
  const { verses } = parseSource(SourceSchema, unzipJson(file));
  const latinScript = new Intl.Locale(language).maximize().script === 'Latn';

  function meaningOf([text, transliteration]: [string, string]): SourceMeaning {
    if (!/\p{L}/u.test(text)) return '';
    // Where a translator gave two words one meaning, the source fills the second's place from its English edition.
    const isFilling = latinScript ? language !== 'en' && transliteration !== '' : !/(?!\p{sc=Latin})\p{L}/u.test(text);
    return isFilling ? null : text.replace(/\s+/g, ' ').trim();
  }

  return new Map(
    allVerses().map((key) => {
      const entries = verses[surahOf(key) * 1000 + verseOf(key)] ?? [];
      return [key, entries.filter(([text]) => !VERSE_NUMBER.test(text)).map(meaningOf)];
    }),
  );
}

function meaningsJob(upstream: Upstream, language: string): PackJob {
  const id = `${language}-words`;
  return {
    kind: 'words',
    id,
    terms: CREDIT.terms,
    read: async () => [await upstream.read(meaningsUrl(language))],
    build([file]) {
      const aligned = alignMeanings(readMeanings(file, language));
      for (const key of WRONG[language] ?? []) aligned.delete(key as VerseKey);
      const meanings = Object.fromEntries([...aligned].map(([key, verse]) => [key, encodeMeanings(verse)]));
      const fields = languageFields(language);
      const pack = { id, language, direction: fields.direction, credit: CREDIT, meanings };
      return {
        entry: { id, kind: 'words', label: fields.languageName, ...fields, credit: CREDIT },
        render: (version) => JSON.stringify({ version, ...pack } satisfies WordsPack),
        notes: reportLeftOut({ 'Could not be aligned': allVerses().filter((key) => !aligned.has(key)) }),
      };
    },
  };
}

export const meaningsJobs = (upstream: Upstream): PackJob[] =>
  MEANING_LANGUAGES.map((language) => meaningsJob(upstream, language));
