import * as v from 'valibot';
import type { Terms } from '../../../src/catalog/fields';
import { Refusal } from '../errors';
import { parseCsv } from '../formats/csv';
import { decodeQul, QUL_CREDIT, qulUrl } from '../formats/qul';
import { decodeText, type SourceText } from '../formats/rows';
import { parseTanzil, tanzilUrl } from '../formats/tanzil';
import { importPacks, type PackJob } from '../import-packs';
import type { ImportRun } from '../run';
import { buildTranslation } from './build-pack';
import { quranEncReader } from './quranenc-versions';
import { FINDINGS } from './sources/findings';
import { QUL_SOURCES } from './sources/qul';
import { QURANENC_SOURCES } from './sources/quranenc';
import type { Source } from './sources/source';
import { TANZIL_SOURCES } from './sources/tanzil';

export const SOURCES: readonly Source[] = [...QURANENC_SOURCES, ...TANZIL_SOURCES, ...QUL_SOURCES];

const QulTranslationSchema = v.record(v.string(), v.object({ t: v.nullish(v.string(), '') }));

async function parseQul(file: Buffer): Promise<SourceText> {
  const { success, output } = v.safeParse(QulTranslationSchema, await decodeQul(file));
  if (!success) throw new Refusal('The file is not a translation by verse.');
  return { rows: Object.entries(output).map(([key, { t }]) => ({ key, text: t })) };
}

function jobFor(
  source: Source,
  origin: { publisher: string; url: string; terms: Terms },
  read: () => Promise<Buffer>,
  parse: (file: Buffer) => SourceText | Promise<SourceText>,
): PackJob {
  return {
    kind: 'translation',
    id: source.id,
    terms: origin.terms,
    read: async () => [await read()],
    build: async ([file]) => buildTranslation({ ...source, ...FINDINGS[source.id] }, await parse(file), origin),
  };
}

export function importTranslations(run: ImportRun): Promise<void> {
  const { upstream } = run;
  const readQuranEnc = quranEncReader(upstream);
  return importPacks(run, [
    ...QURANENC_SOURCES.map((source) =>
      jobFor(
        source,
        { publisher: 'QuranEnc.com', url: `https://quranenc.com/en/browse/${source.key}`, terms: 'open' },
        () => readQuranEnc(source.key),
        (file) => parseCsv(decodeText(file)),
      ),
    ),
    ...TANZIL_SOURCES.map((source) =>
      jobFor(
        source,
        { publisher: 'Tanzil.net', url: 'https://tanzil.net/trans/', terms: 'non-commercial' },
        () => upstream.read(tanzilUrl(source.key)),
        (file) => parseTanzil(decodeText(file)),
      ),
    ),
    ...QUL_SOURCES.map((source) =>
      jobFor(
        source,
        QUL_CREDIT,
        () => upstream.read(qulUrl(`translation_v2/compressed_translation_simple/${source.key}.json.txt`)),
        parseQul,
      ),
    ),
  ]);
}
