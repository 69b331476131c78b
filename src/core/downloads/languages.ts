interface InLanguage {
  language: string;
  preferred?: boolean;
}

/** Spells out what a device's tag leaves unsaid, or says in an older way. */
const IN_FULL: readonly [RegExp, string][] = [
  [/^es-(?!es$|ea$|ic$|gq$)\w+$/, '$&-419'],
  [/^zh-(tw|hk|mo)$/, 'zh-hant'],
  [/^zh(-\w\w)?$/, 'zh-hans'],
  [/^uz(-\w\w)?$/, 'uz-latn'],
  [/^prs\b/, 'fa-af'],
  [/^in\b/, 'id'],
  [/^iw\b/, 'he'],
  [/^tl\b/, 'fil'],
  [/^n[on]\b/, 'nb'],
];

const subtagsOf = (tag: string): string[] =>
  IN_FULL.reduce((full, rule) => full.replace(...rule), tag.toLowerCase().replace(/_/g, '-')).split('-');

export const isSameLanguage = (one: string, other: string): boolean => subtagsOf(one)[0] === subtagsOf(other)[0];

/** A language as the device's owner speaks it: `es` is `es-MX` on a Mexican phone. */
export const regionalForm = (language: string, deviceLanguages: readonly string[]): string =>
  deviceLanguages.find((tag) => isSameLanguage(tag, language)) ?? language;

/** The packs in a language, with those nearest to its script and region first. */
export function packsIn<T extends InLanguage>(entries: readonly T[], language: string): T[] {
  const wanted = subtagsOf(language);
  const fit = (entry: T): number =>
    subtagsOf(entry.language).reduce(
      (sum, subtag) => sum + (wanted.includes(subtag) ? 2 : -2),
      entry.preferred ? 1 : 0,
    );
  return entries.filter((entry) => subtagsOf(entry.language)[0] === wanted[0]).sort((a, b) => fit(b) - fit(a));
}
