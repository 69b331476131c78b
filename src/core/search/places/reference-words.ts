import { foldWords } from '../text/fold';

export type Unit = 'surah' | 'verse' | 'juz' | 'hizb' | 'page';

/** What a word does in a reference: it names a unit or the whole book, or joins a verse to its surah. */
export type Role = Unit | 'book' | 'of';

const WORDS: Record<Role, string> = {
  of: 'of the from in de du la dari من',
  book: 'quran qs q',
  surah:
    'surah sura surat suratul suratu soorah soorat sourate sure suresi surenin surasi chapter سورة السورة سورت сура सूरह सूरा সূরা',
  verse: 'verse verses ayah aya ayat ayet ayeti verset v آية الآية آيت аят',
  juz: 'juz juzz juzu juzuk cuz para parah sipara part جزء الجزء پارہ джуз',
  hizb: 'hizb hezb حزب الحزب хизб',
  page: 'page pg p صفحة الصفحة',
};

// Turkish Şûrâ is a surah's name, which without its cedilla would be the word "sura".
export const wordsIn = (text: string): string[] => foldWords(text.replace(/[şš](?=[uûū])/gi, 'sh'));

/** The words of references in English, in Arabic and in the interface language. */
export function rolesByWord(ownWords: Partial<Record<Role, string>>): Map<string, Role> {
  const roles = Object.keys(WORDS) as Role[];
  return new Map(
    [WORDS, ownWords].flatMap((words) =>
      roles.flatMap((role) => wordsIn(words[role] ?? '').map((word) => [word, role] as const)),
    ),
  );
}
