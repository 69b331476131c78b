import type { Direction } from '../../catalog/fields';
import type { PackEntry } from '../../catalog/pack-entry';
import { isSameLanguage } from '../../core/downloads/languages';
import { LANGUAGES } from '../../i18n/languages';

export const authorOf = ({ credit, label }: PackEntry): string => credit?.author ?? label;

export interface PackTitle {
  name: string;
  englishName: string;
  language: string;
  direction: Direction;
}

/** What a list calls a pack: its language, in itself. A catalog need not name languages, nor a font have one. */
export function titleOf(entry: PackEntry): PackTitle {
  const { kind, label, language } = entry;
  if (kind === 'font' || kind === 'timings')
    return { name: label, englishName: label, language: 'en', direction: 'ltr' };
  const known = entry.languageName ? undefined : LANGUAGES.find(({ code }) => isSameLanguage(code, language));
  const name = entry.languageName ?? known?.name ?? label;
  const englishName = entry.languageEnglishName ?? known?.englishName ?? name;
  return { name, englishName, language, direction: entry.direction ?? known?.direction ?? 'ltr' };
}
