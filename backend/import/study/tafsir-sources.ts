/** What is known about an edition's single verses. All of it is model-labelled. */
export interface TafsirFacts {
  /** Verses whose entry explains another verse. */
  wrong?: readonly string[];
  /** The first verses of runs that rightly share an entry although the Arabic original parts them, or all such runs. */
  groups?: readonly string[] | 'all';
}

export interface MukhtasarEdition extends TafsirFacts {
  language: string;
  /** Its file in the Quranic Universal Library. */
  path: string;
}

export interface TanzilTafsir extends TafsirFacts {
  name: string;
  label: string;
  author: string;
}

const ABRIDGED = 'Abridged_Explanation_of_the_Quran';
const INTERPRETING = 'Al-Mukhtasar_in_interpreting_the_Noble_Quran';

export const MUKHTASAR_ORIGINAL: MukhtasarEdition = {
  language: 'ar',
  path: `Arabic/Arabic_${INTERPRETING}`,
  groups: 'all',
};

export const MUKHTASAR_TRANSLATIONS: readonly MukhtasarEdition[] = [
  { language: 'as', path: `Assamese/Assamese_${ABRIDGED}` },
  { language: 'az', path: 'Azeri/Azeri_Mokhtasar' },
  { language: 'bn', path: `Bengali/Bengali_${ABRIDGED}`, groups: ['20:92'] },
  { language: 'bs', path: `Bosnian/Bosnian_${ABRIDGED}` },
  { language: 'ckb', path: 'Kurdish/Kurdish_Mokhtasar' },
  { language: 'en', path: 'English/English_Al-Mukhtasar', groups: ['26:12', '26:36', '26:205'] },
  { language: 'es', path: `Spanish/Spanish_${ABRIDGED}`, wrong: ['59:23'], groups: ['26:36', '26:205'] },
  { language: 'fa', path: `Persian/Persian_${INTERPRETING}` },
  { language: 'ff', path: 'Fulah/Fulani_Mokhtasar' },
  { language: 'fil', path: `Tagalog/Filipino_(Tagalog)_${INTERPRETING}`, wrong: ['25:18'] },
  { language: 'fr', path: `French/French_${ABRIDGED}`, wrong: ['3:183', '48:9'] },
  { language: 'hi', path: 'Hindi/Hindi_Mokhtasar' },
  { language: 'id', path: 'Indonesian/Indoniesua_Al-Mukhtasar_in_Interpreting_the_Noble_Quran' },
  {
    language: 'it',
    path: `Italian/Italian_${INTERPRETING}`,
    wrong: ['2:154', '6:46', '6:96', '11:44', '11:101', '22:15'],
  },
  { language: 'ja', path: `Japanese/Japanese_${ABRIDGED}` },
  { language: 'km', path: `Central_khmer/Khmer_${ABRIDGED}` },
  { language: 'ky', path: 'Kyrgyz_kirghiz/Kyrgyz_Mokhtasar', wrong: ['9:3', '11:70'] },
  { language: 'ml', path: `Malayalam/Malayalam_${ABRIDGED}` },
  { language: 'ps', path: 'Pashto/Pashto_Mokhtasar', wrong: ['11:9'] },
  { language: 'ru', path: 'Russian/Russian_Al-Mukhtasar' },
  { language: 'si', path: 'Sinhala_Sinhalese/Sinhalese_Mokhtasar', wrong: ['28:84', '30:4'] },
  { language: 'sr', path: 'Serbian/Serbian_Mokhtasar' },
  { language: 'ta', path: 'Tamil/Tamil_Mokhtasar' },
  { language: 'te', path: 'Telugu/Telugu_Mokhtasar' },
  { language: 'th', path: 'Thai/Thai_Mokhtasar' },
  { language: 'tr', path: 'Turkish/Turkish_Al-Mukhtasar_in_Interpreting_the_Noble_Quran', wrong: ['8:74'] },
  { language: 'ug', path: 'Uighur_uyghur/Uyghur_Mokhtasar', groups: 'all' },
  { language: 'uz-Cyrl', path: 'Uzbek/Uzbek_Mokhtasar', wrong: ['4:88', '71:28'] },
  { language: 'vi', path: `Vietnamese/Vietnamese_${INTERPRETING}` },
  { language: 'zh-Hans', path: `Chinese/Chinese_${ABRIDGED}`, wrong: ['62:2'] },
];

export const TANZIL_TAFSIRS: readonly TanzilTafsir[] = [
  { name: 'muyassar', label: 'التفسير الميسر', author: 'King Fahd Quran Complex', groups: 'all' },
  { name: 'jalalayn', label: 'تفسير الجلالين', author: 'al-Mahalli and as-Suyuti', wrong: ['11:59', '29:18'] },
];
