export interface Language {
  readonly code: string;
  /** Its name in itself, and in English. */
  readonly name: string;
  readonly englishName: string;
  readonly direction: 'ltr' | 'rtl';
  /** The digit zero, where readers expect their own digits. */
  readonly zero?: string;
  /** Line height as a multiple of the size. */
  readonly leading: number;
  load(): Promise<{ default: object }>;
}

type Traits = Partial<Pick<Language, 'direction' | 'zero' | 'leading'>>;

const TALL: Traits = { leading: 1.65 };
const ARABIC: Traits = { direction: 'rtl', leading: 1.7, zero: '\u0660' };
const PERSIAN: Traits = { ...ARABIC, zero: '\u06f0' };

const language = (
  code: string,
  name: string,
  englishName: string,
  load: Language['load'],
  traits?: Traits,
): Language => ({
  code,
  name,
  englishName,
  load,
  direction: 'ltr',
  leading: 1.4,
  ...traits,
});

/** English, then the others by their English names. */
export const LANGUAGES: readonly Language[] = [
  language('en', 'English', 'English', () => import('./locales/en.json')),
  language('sq', 'Shqip', 'Albanian', () => import('./locales/sq.json')),
  language('am', 'አማርኛ', 'Amharic', () => import('./locales/am.json')),
  language('ar', 'العربية', 'Arabic', () => import('./locales/ar.json'), ARABIC),
  language('az', 'Azərbaycanca', 'Azerbaijani', () => import('./locales/az.json')),
  language('bn', 'বাংলা', 'Bengali', () => import('./locales/bn.json'), { ...TALL, zero: '\u09e6' }),
  language('bs', 'Bosanski', 'Bosnian', () => import('./locales/bs.json')),
  language('zh-Hans', '简体中文', 'Chinese', () => import('./locales/zh-Hans.json')),
  language('nl', 'Nederlands', 'Dutch', () => import('./locales/nl.json')),
  language('fil', 'Filipino', 'Filipino', () => import('./locales/fil.json')),
  language('fr', 'Français', 'French', () => import('./locales/fr.json')),
  language('de', 'Deutsch', 'German', () => import('./locales/de.json')),
  language('gu', 'ગુજરાતી', 'Gujarati', () => import('./locales/gu.json'), TALL),
  language('ha', 'Hausa', 'Hausa', () => import('./locales/ha.json')),
  language('hi', 'हिन्दी', 'Hindi', () => import('./locales/hi.json'), TALL),
  language('id', 'Bahasa Indonesia', 'Indonesian', () => import('./locales/id.json')),
  language('it', 'Italiano', 'Italian', () => import('./locales/it.json')),
  language('ja', '日本語', 'Japanese', () => import('./locales/ja.json')),
  language('kn', 'ಕನ್ನಡ', 'Kannada', () => import('./locales/kn.json'), TALL),
  language('kk', 'Қазақша', 'Kazakh', () => import('./locales/kk.json')),
  language('ko', '한국어', 'Korean', () => import('./locales/ko.json')),
  language('ms', 'Bahasa Melayu', 'Malay', () => import('./locales/ms.json')),
  language('ml', 'മലയാളം', 'Malayalam', () => import('./locales/ml.json'), TALL),
  language('mr', 'मराठी', 'Marathi', () => import('./locales/mr.json'), { ...TALL, zero: '\u0966' }),
  language('ps', 'پښتو', 'Pashto', () => import('./locales/ps.json'), PERSIAN),
  language('fa', 'فارسی', 'Persian', () => import('./locales/fa.json'), PERSIAN),
  language('pt', 'Português', 'Portuguese', () => import('./locales/pt.json')),
  language('ru', 'Русский', 'Russian', () => import('./locales/ru.json')),
  language('so', 'Soomaali', 'Somali', () => import('./locales/so.json')),
  language('es', 'Español', 'Spanish', () => import('./locales/es.json')),
  language('sw', 'Kiswahili', 'Swahili', () => import('./locales/sw.json')),
  language('sv', 'Svenska', 'Swedish', () => import('./locales/sv.json')),
  language('ta', 'தமிழ்', 'Tamil', () => import('./locales/ta.json'), TALL),
  language('te', 'తెలుగు', 'Telugu', () => import('./locales/te.json'), TALL),
  language('th', 'ไทย', 'Thai', () => import('./locales/th.json'), TALL),
  language('tr', 'Türkçe', 'Turkish', () => import('./locales/tr.json')),
  language('uk', 'Українська', 'Ukrainian', () => import('./locales/uk.json')),
  language('ur', 'اردو', 'Urdu', () => import('./locales/ur.json'), { direction: 'rtl', leading: 2.1 }),
  language('uz', 'O‘zbekcha', 'Uzbek', () => import('./locales/uz.json')),
  language('vi', 'Tiếng Việt', 'Vietnamese', () => import('./locales/vi.json')),
];

/** Codes that devices still report for a language, and languages whose readers know another of ours. */
const SERVED_BY: Readonly<Record<string, string>> = { in: 'id', tl: 'fil', prs: 'fa', zh: 'zh-Hans' };

/** The first of the wanted languages that the interface has, in any regional form, or else English. */
export function matchLanguage(wanted: readonly string[]): Language {
  const codes = wanted.map((tag) => tag.toLowerCase().split(/[-_]/)[0]).map((code) => SERVED_BY[code] ?? code);
  return codes.flatMap((code) => LANGUAGES.filter((known) => known.code === code))[0] ?? LANGUAGES[0];
}
