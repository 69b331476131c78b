import { foldWords } from '../text/fold';
import { asciiDigit, UNSEEN } from '../text/letters';

export type Unit = 'surah' | 'verse' | 'juz' | 'hizb' | 'page';

const UNIT_WORDS: Record<Unit, string> = {
  surah:
    'surah sura surat suratul suratu soorah soorat sourate sure suresi surasi chapter quran qs q سورة سورت сура सूरह सूरा সূরা',
  verse: 'verse verses ayah aya ayat ayet verset v آية الآية آيت аят',
  juz: 'juz juzz juzu juzuk cuz para parah sipara part جزء الجزء پارہ джуз',
  hizb: 'hizb hezb حزب الحزب хизб',
  page: 'page pg p صفحة الصفحة',
};

// Turkish Şûrâ is a surah's name, which without its cedilla would be the word "sura".
const wordsIn = (text: string): string[] => foldWords(text.replace(/[şš](?=[uûū])/gi, 'sh'));

/** The words for each unit in English, in Arabic and in the interface language. */
export function unitsByWord(ownWords: Partial<Record<Unit, string>>): Map<string, Unit> {
  const units = Object.keys(UNIT_WORDS) as Unit[];
  return new Map(
    [UNIT_WORDS, ownWords].flatMap((words) =>
      units.flatMap((unit) => wordsIn(words[unit] ?? '').map((word) => [word, unit] as const)),
    ),
  );
}

/** A query taken apart: "Surah Al-Kahf 18:10" has a unit, a name and two numbers. */
export interface Reference {
  units: Unit[];
  name: string;
  /** The name comes before any number. */
  nameFirst: boolean;
  numbers: number[];
  /** The end of a range, as in 2:255-257. */
  last?: number;
}

const ORDINAL_SIGNS = ['第', '제'];
// A lone digit between Latin letters is a letter, as in "ma3ana".
const TOKEN = /\d+|(?:[a-z]\d(?=[a-z])|[^\s\d])+/gi;
const RANGE_END = /\d\s*[-\u2010-\u2015\u2212~\u301c]\s*\d+\D*$/;

export function readReference(query: string, unitOf: ReadonlyMap<string, Unit>): Reference {
  const text = query
    .normalize('NFKC')
    .split(UNSEEN)
    .join('')
    .replace(/[\u0660-\u1819]/g, asciiDigit);
  const units: Unit[] = [];
  const numbers: number[] = [];
  const name: string[] = [];
  let nameFirst = false;
  for (const token of text.match(TOKEN) ?? []) {
    const word = wordsIn(token).join('');
    const unit = unitOf.get(word);
    if (/^\d/.test(token)) numbers.push(Number(token));
    else if (!word || ORDINAL_SIGNS.includes(word)) continue;
    else if (unit) units.push(unit);
    else name.push(token);
    nameFirst ||= name.length > 0 && numbers.length === 0;
  }
  const isRange = RANGE_END.test(text) && numbers.length > (name.length + units.length > 0 ? 1 : 2);
  const last = isRange ? numbers.pop() : undefined;
  return { units, name: name.join(' '), nameFirst, numbers, last };
}
