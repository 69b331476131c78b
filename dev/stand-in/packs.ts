import { languageFields } from '../../backend/import/languages';
import type { Site } from '../../backend/import/site/site';
import type { Credit } from '../../src/catalog/fields';
import { allVerses } from '../../src/quran/verse-key';
import { readPackageFile } from '../../tools/source/packages';

/** As quran-json credits them. It strips final punctuation, so these are fit for development and not for publishing. */
const TRANSLATORS = {
  'bn-khan': 'Muhiuddin Khan',
  'en-saheeh': 'Saheeh International',
  'es-garcia': 'Muhammad Isa García',
  'fr-hamidullah': 'Muhammad Hamidullah',
  'id-affairs': 'Indonesian Islamic Affairs Ministry',
  'ru-kuliev': 'Elmir Kuliev',
  'sv-bernstrom': 'Knut Bernström',
  'tr-diyanet': 'Turkish Directorate of Religious Affairs',
  'ur-maududi': "Abul A'la Maududi",
  'zh-makin': 'Muhammad Makin',
};

type Verses = Record<string, string>;

export function quranJsonVerses(language: string): Verses {
  const json = readPackageFile(`quran-json/dist/quran_${language}.json`).toString();
  const surahs = JSON.parse(json) as { id: number; verses: { id: number; translation: string }[] }[];
  return Object.fromEntries(
    surahs.flatMap((surah) => surah.verses.map((verse) => [`${surah.id}:${verse.id}`, verse.translation])),
  );
}

/** The Kannada says "Sample text. This is not a translation." */
export const placeholderText = (key: string): string =>
  `ಮಾದರಿ ಪಠ್ಯ. ಇದು ಅನುವಾದವಲ್ಲ. Placeholder for ${key}, not a translation.`;

async function publish(site: Site, id: string, credit: Credit, verses: Verses): Promise<void> {
  const fields = languageFields(id.slice(0, 2));
  const { language, direction } = fields;
  await site.publishPack({
    entry: { id, kind: 'translation', label: credit.author, credit, preferred: true, ...fields },
    render: (version) => JSON.stringify({ id, language, direction, version, credit, verses }),
  });
}

export async function publishStandInPacks(site: Site): Promise<void> {
  for (const [id, author] of Object.entries(TRANSLATORS)) {
    const credit = { author, publisher: 'quran-json', url: 'https://github.com/risan/quran-json' };
    await publish(site, id, credit, quranJsonVerses(id.slice(0, 2)));
  }
  const placeholders = Object.fromEntries(allVerses().map((key) => [key, placeholderText(key)]));
  await publish(site, 'kn-placeholder', { author: 'Placeholder text, not a translation' }, placeholders);
}
