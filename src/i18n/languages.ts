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

export const LANGUAGES: readonly Language[] = [
  language('en', 'English', 'English', () => import('./locales/en.json')),
  language('ar', 'العربية', 'Arabic', () => import('./locales/ar.json'), ARABIC),
  language('kn', 'ಕನ್ನಡ', 'Kannada', () => import('./locales/kn.json'), TALL),
];

/** Codes that devices still report for a language, and languages whose readers know another of ours. */
const SERVED_BY: Readonly<Record<string, string>> = { in: 'id', tl: 'fil', prs: 'fa', zh: 'zh-Hans' };

/** The first of the wanted languages that the interface has, in any regional form, or else English. */
export function matchLanguage(wanted: readonly string[]): Language {
  const codes = wanted.map((tag) => tag.toLowerCase().split(/[-_]/)[0]).map((code) => SERVED_BY[code] ?? code);
  return codes.flatMap((code) => LANGUAGES.filter((known) => known.code === code))[0] ?? LANGUAGES[0];
}
