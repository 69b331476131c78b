import type { AudioSource } from '../../../src/catalog/audio-source';
import type { Credit, Terms } from '../../../src/catalog/fields';
import { languageFields } from '../languages';

/** What the catalog says about a source, but for what its files decide. */
export type Voice = Omit<AudioSource, 'version' | 'sizeBytes' | 'surahSizes' | 'missing'> & {
  credit: Credit & { terms: Terms };
};

export interface PublicRecording {
  voice: Voice;
  /** The folder that holds its `SSSVVV.mp3` files. */
  folderUrl: string;
  /** Verses whose text is wrong in the edition that was read aloud. */
  withheld?: readonly string[];
}

const everyAyah = (folder: string): string => `https://everyayah.com/data/${folder}/`;
const EVERY_AYAH = { publisher: 'EveryAyah.com', url: 'https://everyayah.com', terms: 'non-commercial' } as const;
const QURAN_ENC = { publisher: 'QuranEnc.com', url: 'https://quranenc.com', terms: 'open' } as const;

export function translationVoice(id: string, language: string, label: string, credit: Voice['credit']): Voice {
  return { id, kind: 'translation', language, languageName: languageFields(language).languageName, label, credit };
}

const reciter = (id: string, label: string, labelArabic: string, folder: string): PublicRecording => ({
  voice: { id, kind: 'recitation', language: null, label, labelArabic, credit: { author: label, ...EVERY_AYAH } },
  folderUrl: everyAyah(folder),
});

const onEveryAyah = (id: string, language: string, label: string, folder: string): PublicRecording => ({
  voice: translationVoice(id, language, label, { author: label, ...EVERY_AYAH }),
  folderUrl: everyAyah(folder),
});

const onQuranEnc = (
  id: string,
  language: string,
  label: string,
  key: string,
  withheld?: string[],
): PublicRecording => ({
  voice: translationVoice(id, language, label, { author: label, ...QURAN_ENC }),
  folderUrl: `https://d.quranenc.com/data/audio/${key}/`,
  withheld,
});

export const RECITERS: readonly PublicRecording[] = [
  reciter('husary', 'Mahmoud Khalil al-Husary', 'محمود خليل الحصري', 'Husary_64kbps'),
  reciter(
    'husary-muallim',
    'Mahmoud Khalil al-Husary (Muallim)',
    'محمود خليل الحصري (المعلم)',
    'Husary_Muallim_128kbps',
  ),
  reciter('shatri', 'Abu Bakr ash-Shatri', 'أبو بكر الشاطري', 'Abu_Bakr_Ash-Shaatree_128kbps'),
  reciter('dosari', 'Yasser ad-Dosari', 'ياسر الدوسري', 'Yasser_Ad-Dussary_128kbps'),
  reciter('alafasy', 'Mishary Rashid Alafasy', 'مشاري راشد العفاسي', 'Alafasy_64kbps'),
  reciter('abdul-basit', 'Abdul Basit Abdus Samad', 'عبد الباسط عبد الصمد', 'Abdul_Basit_Murattal_64kbps'),
  reciter('minshawi', 'Muhammad Siddiq al-Minshawi', 'محمد صديق المنشاوي', 'Minshawy_Murattal_128kbps'),
  reciter('sudais', 'Abdur-Rahman as-Sudais', 'عبد الرحمن السديس', 'Abdurrahmaan_As-Sudais_64kbps'),
  reciter('shuraim', 'Saud ash-Shuraim', 'سعود الشريم', 'Saood_ash-Shuraym_64kbps'),
  reciter('muaiqly', 'Maher al-Muaiqly', 'ماهر المعيقلي', 'Maher_AlMuaiqly_64kbps'),
  reciter('hudhaify', 'Ali al-Hudhaify', 'علي الحذيفي', 'Hudhaify_64kbps'),
  reciter('ghamdi', 'Saad al-Ghamdi', 'سعد الغامدي', 'Ghamadi_40kbps'),
  reciter('rifai', 'Hani ar-Rifai', 'هاني الرفاعي', 'Hani_Rifai_192kbps'),
  reciter('ayyub', 'Muhammad Ayyub', 'محمد أيوب', 'Muhammad_Ayyoub_128kbps'),
  reciter('jibreel', 'Muhammad Jibreel', 'محمد جبريل', 'Muhammad_Jibreel_128kbps'),
  reciter('qatami', 'Nasser al-Qatami', 'ناصر القطامي', 'Nasser_Alqatami_128kbps'),
  reciter('suwaid', 'Ayman Suwaid', 'أيمن سويد', 'Ayman_Sowaid_64kbps'),
];

const NARRATORS: readonly PublicRecording[] = [
  onEveryAyah('en-walk', 'en', 'Saheeh International (Ibrahim Walk)', 'English/Sahih_Intnl_Ibrahim_Walk_192kbps'),
  onEveryAyah('ur-shamshad', 'ur', 'Shamshad Ali Khan', 'translations/urdu_shamshad_ali_khan_46kbps'),
  onEveryAyah('bs-korkut-audio', 'bs', 'Besim Korkut', 'translations/besim_korkut_ajet_po_ajet'),
  onQuranEnc('fr-rashid-audio', 'fr', 'Rachid Maach', 'french_rashid'),
  onQuranEnc('pt-nasr-audio', 'pt', 'Helmi Nasr', 'portuguese_nasr'),
  onQuranEnc('nl-center-audio', 'nl', 'Dutch Islamic Center', 'dutch_center', ['29:5']),
  onQuranEnc('fil-rwwad-audio', 'fil', 'Rowwad Translation Center', 'tagalog_rwwad'),
  onQuranEnc('zh-suliman-audio', 'zh-Hans', 'Muhammad Makin, Muhammad Suleiman', 'chinese_suliman'),
  onQuranEnc('vi-rwwad-audio', 'vi', 'Rowwad Translation Center', 'vietnamese_rwwad', ['89:4']),
  onQuranEnc('fa-rwwad-audio', 'fa', 'Rowwad Translation Center', 'persian_ih'),
  onQuranEnc('as-rafeeq-audio', 'as', 'Rafiqul Islam Habibur-Rahman', 'assamese_rafeeq'),
  onQuranEnc('ta-omar-audio', 'ta', 'Omar Sharif', 'tamil_omar_brief'),
  onQuranEnc('si-mahir-audio', 'si', 'Rowwad Translation Center', 'sinhalese_mahir', ['2:161', '2:162', '4:9', '4:10']),
  onQuranEnc('so-yacob-audio', 'so', 'Abdullah Hasan Yaqoub', 'somali_yacob'),
];

export const PUBLIC_RECORDINGS: readonly PublicRecording[] = [...RECITERS, ...NARRATORS];
