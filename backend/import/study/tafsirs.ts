import * as v from 'valibot';
import type { Credit } from '../../../src/catalog/fields';
import type { TafsirPack } from '../../../src/catalog/tafsir-pack';
import { allVerses, verseAt } from '../../../src/quran/verse-key';
import { decodeQul, QUL_CREDIT, qulUrl } from '../formats/qul';
import { decodeText } from '../formats/rows';
import { parseTanzil, tanzilUrl } from '../formats/tanzil';
import type { BuiltPack, PackJob } from '../import-packs';
import { languageFields } from '../languages';
import type { Upstream } from '../upstream/upstream';
import { parseSource } from './checks';
import { judgeTafsir } from './judge-tafsir';
import { plainText } from './plain-text';
import {
  MUKHTASAR_ORIGINAL,
  MUKHTASAR_TRANSLATIONS,
  TANZIL_TAFSIRS,
  type MukhtasarEdition,
  type TanzilTafsir,
} from './tafsir-sources';

const MUKHTASAR_CREDIT = { author: 'Tafsir Center for Quranic Studies', ...QUL_CREDIT };
const TANZIL_CREDIT = { publisher: 'Tanzil.net', url: 'https://tanzil.net', terms: 'non-commercial' } as const;

/** A string names the verse whose entry is shared. */
const MukhtasarSchema = v.record(v.string(), v.union([v.object({ text: v.nullish(v.string()) }), v.string()]));

export const mukhtasarUrl = ({ path }: MukhtasarEdition): string => qulUrl(`compressed_tafsir_v2/${path}.json.txt`);

async function readMukhtasar(file: Buffer): Promise<string[]> {
  const source = parseSource(MukhtasarSchema, await decodeQul(file));
  return allVerses().map((key) => {
    const value = source[key];
    const entry = typeof value === 'string' ? source[value] : value;
    return typeof entry === 'object' ? plainText(entry.text ?? '') : '';
  });
}

function buildTafsir(
  about: { id: string; language: string; label: string; credit: Credit; preferred?: boolean },
  { passages, notes }: ReturnType<typeof judgeTafsir>,
): BuiltPack {
  const { id, language, credit } = about;
  const fields = languageFields(language);
  const pack: Omit<TafsirPack, 'version'> = {
    id,
    language,
    direction: fields.direction,
    credit,
    groups: passages
      .filter(({ first, last }) => last > first)
      .map(({ first, last }) => [verseAt(first), verseAt(last)]),
    entries: Object.fromEntries(passages.map(({ first, text }) => [verseAt(first), text])),
  };
  return {
    entry: { kind: 'tafsir', ...about, ...fields },
    render: (version) => JSON.stringify({ version, ...pack }),
    notes,
  };
}

function mukhtasarJobs(upstream: Upstream): PackJob[] {
  // Every translation is judged against the original, which is fetched and decoded once.
  let originalFile: Promise<Buffer> | undefined;
  let originalTexts: Promise<string[]> | undefined;

  return [MUKHTASAR_ORIGINAL, ...MUKHTASAR_TRANSLATIONS].map((edition) => {
    const { language } = edition;
    const id = `${language.toLowerCase()}-mukhtasar`;
    const translated = edition !== MUKHTASAR_ORIGINAL;
    const label = translated ? 'Al-Mukhtasar' : 'المختصر في التفسير';
    return {
      kind: 'tafsir',
      id,
      terms: MUKHTASAR_CREDIT.terms,
      async read() {
        const original = await (originalFile ??= upstream.read(mukhtasarUrl(MUKHTASAR_ORIGINAL)));
        return translated ? [original, await upstream.read(mukhtasarUrl(edition))] : [original];
      },
      async build([arabicFile, file]) {
        const original = await (originalTexts ??= readMukhtasar(arabicFile));
        const verdict = translated
          ? judgeTafsir(await readMukhtasar(file), edition, original)
          : judgeTafsir(original, edition);
        return buildTafsir({ id, language, label, credit: MUKHTASAR_CREDIT, preferred: true }, verdict);
      },
    };
  });
}

function tanzilJob(upstream: Upstream, tafsir: TanzilTafsir): PackJob {
  const { name, label, author } = tafsir;
  const id = `ar-${name}`;
  return {
    kind: 'tafsir',
    id,
    terms: TANZIL_CREDIT.terms,
    read: async () => [await upstream.read(tanzilUrl(`ar.${name}`))],
    build([file]) {
      const { rows, notice, upstreamVersion } = parseTanzil(decodeText(file));
      const byKey = new Map(rows.map(({ key, text }) => [key, text]));
      const texts = allVerses().map((key) => plainText(byKey.get(key) ?? ''));
      const credit = { author, ...TANZIL_CREDIT, notice, upstreamVersion };
      return buildTafsir({ id, language: 'ar', label, credit }, judgeTafsir(texts, tafsir));
    },
  };
}

export const tafsirJobs = (upstream: Upstream): PackJob[] => [
  ...mukhtasarJobs(upstream),
  ...TANZIL_TAFSIRS.map((tafsir) => tanzilJob(upstream, tafsir)),
];
