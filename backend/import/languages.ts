import type { Direction } from '../../src/catalog/fields';

/** Each language's name in itself, and in English. Intl lacks many of these, and its names change with Node's version. */
const NAMES: Record<string, readonly [own: string, english: string]> = {
  aa: ['Qafar af', 'Afar'],
  ak: ['Asante Twi', 'Akan (Asante)'],
  am: ['አማርኛ', 'Amharic'],
  ar: ['العربية', 'Arabic'],
  as: ['অসমীয়া', 'Assamese'],
  az: ['Azərbaycanca', 'Azerbaijani'],
  bg: ['Български', 'Bulgarian'],
  bn: ['বাংলা', 'Bengali'],
  bs: ['Bosanski', 'Bosnian'],
  ceb: ['Binisaya', 'Cebuano'],
  ckb: ['کوردی (سۆرانی)', 'Kurdish (Sorani)'],
  cs: ['Čeština', 'Czech'],
  dag: ['Dagbanli', 'Dagbani'],
  de: ['Deutsch', 'German'],
  dv: ['ދިވެހި', 'Dhivehi'],
  el: ['Ελληνικά', 'Greek'],
  en: ['English', 'English'],
  es: ['Español', 'Spanish'],
  'es-419': ['Español (Latinoamérica)', 'Spanish (Latin America)'],
  fa: ['فارسی', 'Persian'],
  'fa-AF': ['دری', 'Dari'],
  ff: ['Pulaar', 'Fula'],
  fil: ['Filipino', 'Filipino (Tagalog)'],
  fr: ['Français', 'French'],
  gu: ['ગુજરાતી', 'Gujarati'],
  ha: ['Hausa', 'Hausa'],
  he: ['עברית', 'Hebrew'],
  hi: ['हिन्दी', 'Hindi'],
  hr: ['Hrvatski', 'Croatian'],
  id: ['Bahasa Indonesia', 'Indonesian'],
  ilp: ['Iranun', 'Iranun'],
  it: ['Italiano', 'Italian'],
  ja: ['日本語', 'Japanese'],
  kk: ['Қазақша', 'Kazakh'],
  km: ['ខ្មែរ', 'Khmer'],
  'kmr-Arab': ['کوردی (کورمانجی)', 'Kurdish (Kurmanji)'],
  kn: ['ಕನ್ನಡ', 'Kannada'],
  ko: ['한국어', 'Korean'],
  ks: ['کٲشُر', 'Kashmiri'],
  ky: ['Кыргызча', 'Kyrgyz'],
  lg: ['Luganda', 'Luganda'],
  ln: ['Lingála', 'Lingala'],
  lt: ['Lietuvių', 'Lithuanian'],
  luy: ['Luluhia', 'Luhya'],
  mdh: ['Maguindanaon', 'Maguindanaon'],
  mg: ['Malagasy', 'Malagasy'],
  mk: ['Македонски', 'Macedonian'],
  ml: ['മലയാളം', 'Malayalam'],
  mos: ['Mooré', 'Moore'],
  mr: ['मराठी', 'Marathi'],
  mrw: ['Mëranaw', 'Maranao'],
  ms: ['Bahasa Melayu', 'Malay'],
  mt: ['Malti', 'Maltese'],
  nb: ['Norsk', 'Norwegian'],
  ne: ['नेपाली', 'Nepali'],
  nl: ['Nederlands', 'Dutch'],
  nqo: ['ߒߞߏ', 'N’Ko'],
  ny: ['Chichewa', 'Chichewa'],
  om: ['Afaan Oromoo', 'Oromo'],
  pa: ['ਪੰਜਾਬੀ', 'Punjabi'],
  pl: ['Polski', 'Polish'],
  ps: ['پښتو', 'Pashto'],
  pt: ['Português', 'Portuguese'],
  rn: ['Ikirundi', 'Kirundi'],
  ro: ['Română', 'Romanian'],
  ru: ['Русский', 'Russian'],
  rw: ['Ikinyarwanda', 'Kinyarwanda'],
  sd: ['سنڌي', 'Sindhi'],
  si: ['සිංහල', 'Sinhala'],
  so: ['Soomaali', 'Somali'],
  sq: ['Shqip', 'Albanian'],
  sr: ['Српски', 'Serbian'],
  sv: ['Svenska', 'Swedish'],
  sw: ['Kiswahili', 'Swahili'],
  ta: ['தமிழ்', 'Tamil'],
  te: ['తెలుగు', 'Telugu'],
  tg: ['Тоҷикӣ', 'Tajik'],
  th: ['ไทย', 'Thai'],
  tr: ['Türkçe', 'Turkish'],
  tt: ['Татарча', 'Tatar'],
  ug: ['ئۇيغۇرچە', 'Uyghur'],
  uk: ['Українська', 'Ukrainian'],
  ur: ['اردو', 'Urdu'],
  'ur-Latn': ['Roman Urdu', 'Urdu (Latin script)'],
  'uz-Cyrl': ['Ўзбекча', 'Uzbek (Cyrillic)'],
  'uz-Latn': ['Oʻzbekcha', 'Uzbek (Latin)'],
  vi: ['Tiếng Việt', 'Vietnamese'],
  yao: ['Chiyao', 'Yao'],
  yo: ['Yorùbá', 'Yoruba'],
  'zh-Hans': ['简体中文', 'Chinese (Simplified)'],
  'zh-Hant': ['繁體中文', 'Chinese (Traditional)'],
};

const RIGHT_TO_LEFT_SCRIPTS = ['Adlm', 'Arab', 'Hebr', 'Nkoo', 'Rohg', 'Syrc', 'Thaa'];

export interface LanguageFields {
  language: string;
  direction: Direction;
  languageName: string;
  languageEnglishName: string;
}

/** What a catalog entry says about its language. */
export function languageFields(language: string): LanguageFields {
  const nameIn = (locale: string): string =>
    new Intl.DisplayNames([locale, 'en'], { type: 'language' }).of(language) ?? language;
  const [languageName, languageEnglishName] = NAMES[language] ?? [nameIn(language), nameIn('en')];
  const { script = '' } = new Intl.Locale(language).maximize();
  const direction = RIGHT_TO_LEFT_SCRIPTS.includes(script) ? 'rtl' : 'ltr';
  return { language, direction, languageName, languageEnglishName };
}

const RIGHT_TO_LEFT = new RegExp(RIGHT_TO_LEFT_SCRIPTS.map((script) => `\\p{sc=${script}}`).join('|'), 'u');

/** The direction of most of a text's letters. */
export function directionOfText(text: string): Direction {
  const letters = text.match(/\p{L}/gu) ?? [];
  return letters.filter((letter) => RIGHT_TO_LEFT.test(letter)).length > letters.length / 2 ? 'rtl' : 'ltr';
}
