// prettier-ignore
export const SCRIPT_IDS = [
  'latin', 'scholarly', 'kannada', 'devanagari', 'bengali', 'gujarati', 'telugu', 'malayalam', 'tamil', 'cyrillic',
] as const;

export type ScriptId = (typeof SCRIPT_IDS)[number];

const SCRIPT_OF_LANGUAGE: Partial<Record<string, ScriptId>> = {
  kn: 'kannada',
  hi: 'devanagari',
  mr: 'devanagari',
  bn: 'bengali',
  gu: 'gujarati',
  te: 'telugu',
  ml: 'malayalam',
  ta: 'tamil',
  ru: 'cyrillic',
  uk: 'cyrillic',
  kk: 'cyrillic',
};

/** The script that the reader chose or, until then, that of the interface language. */
export const scriptFor = (chosen: string | null, uiLanguage: string): ScriptId =>
  SCRIPT_IDS.find((id) => id === chosen) ?? SCRIPT_OF_LANGUAGE[uiLanguage] ?? 'latin';

const WRITTEN_IN_ARABIC = ['ar', 'ur', 'fa', 'ps'];

/** What the reader chose or, until then, on for those whose own script is not Arabic. */
export const showsTransliteration = (chosen: boolean | null, uiLanguage: string): boolean =>
  chosen ?? !WRITTEN_IN_ARABIC.includes(uiLanguage);
