import type { PackEntry } from '../../catalog/pack-entry';
import { packsIn } from '../../core/downloads/languages';
import { foldWords } from '../../core/search/text/fold';
import { authorOf, titleOf } from './pack-names';

/** By English name, the one order that spans every script. */
function alphabetically(one: PackEntry, other: PackEntry): number {
  const [first, second] = [titleOf(one).englishName, titleOf(other).englishName];
  return first === second ? Number(!one.preferred) - Number(!other.preferred) : first < second ? -1 : 1;
}

const isAmong = (entries: readonly PackEntry[], { id }: PackEntry): boolean => entries.some((entry) => entry.id === id);

/** Parts the packs in the reader's languages or already theirs from all the others. */
export function orderPacks(
  listed: readonly PackEntry[],
  own: readonly PackEntry[],
  languages: readonly string[],
): { suggested: PackEntry[]; others: PackEntry[] } {
  // A pack on the device can be chosen even if the catalog has dropped it.
  const entries = [...listed, ...own.filter((entry) => !isAmong(listed, entry))];
  const inLanguages = languages.flatMap((language) => packsIn(entries, language));
  const suggested = new Set([...inLanguages, ...entries.filter((entry) => isAmong(own, entry))]);
  return { suggested: [...suggested], others: entries.filter((entry) => !suggested.has(entry)).sort(alphabetically) };
}

/** The packs whose language has a name like the query, then those that match only with their author's. */
export function filterPacks(entries: readonly PackEntry[], query: string): PackEntry[] {
  const words = foldWords(query);
  const matching = (textOf: (entry: PackEntry) => string, before: string) =>
    entries.filter((entry) => {
      const text = ` ${foldWords(textOf(entry)).join(' ')}`;
      return words.every((word) => text.includes(before + word));
    });
  const names = (entry: PackEntry) => `${titleOf(entry).name} ${titleOf(entry).englishName}`;
  const everything = (entry: PackEntry) => `${names(entry)} ${entry.language} ${entry.label} ${authorOf(entry)}`;
  const atWordStarts = [...new Set([...matching(names, ' '), ...matching(everything, ' ')])];
  // 中文 is the end of 简体中文.
  return atWordStarts.length > 0 ? atWordStarts : matching(everything, '');
}
