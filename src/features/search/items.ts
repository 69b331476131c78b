import type { PackEntry } from '../../catalog/pack-entry';
import type { ArabicHit, Found, TranslationHit } from '../../core/search/found';
import type { Place } from '../../core/search/places/find-places';
import type { Results } from '../../core/search/results';

type Hit =
  | { kind: 'place'; place: Place }
  | { kind: 'arabic' | 'sound'; hit: ArabicHit }
  | { kind: 'translation'; hit: TranslationHit; pack: PackEntry };

export interface Group extends Found<Hit> {
  id: string;
  title: 'places' | 'surahs' | 'arabic' | 'sound' | PackEntry;
}

export type Item = Hit | { kind: 'heading' | 'more'; group: Group };

/** How many further pages of each group have been asked for. */
export type Pages = Readonly<Record<string, number>>;
export const NO_PAGES: Pages = {};

/** The same for all the results of one search, as more of them come in. */
export const askedOf = (results: Results | null): string => (results ? `${results.scope} ${results.query}` : '');

export const PAGE = 20;
/** With several groups, each shows only its best few until asked. */
export const FEW = 4;

function groupOf<T>(title: Group['title'], { count, first }: Found<T>, toHit: (found: T) => Hit): Group {
  return {
    id: typeof title === 'string' ? title : `pack ${title.id}`,
    title,
    count,
    first: (limit) => first(limit).map(toHit),
  };
}

const placeGroup = (title: Group['title'], places: Place[]): Group =>
  groupOf(title, { count: places.length, first: (limit) => places.slice(0, limit) }, (place) => ({
    kind: 'place',
    place,
  }));

/** The groups that found something. The translations on show in the Reader come before the others. */
export function groupsOf(
  { places, surahs, arabic, translations, sound }: Results,
  shownIds: readonly string[],
): Group[] {
  const order = ({ id }: PackEntry): number => (shownIds.includes(id) ? shownIds.indexOf(id) : shownIds.length);
  const named = [placeGroup('places', places), placeGroup('surahs', surahs)];
  return [
    // A bare number most often means a surah.
    ...(places[0]?.unit === 'verse' ? named : named.reverse()),
    groupOf('arabic', arabic, (hit) => ({ kind: 'arabic', hit })),
    ...[...translations]
      .sort((a, b) => order(a.pack) - order(b.pack))
      .map(({ pack, found }) => groupOf(pack, found, (hit) => ({ kind: 'translation', hit, pack }))),
    groupOf('sound', sound, (hit) => ({ kind: 'sound', hit })),
  ].filter(({ count }) => count > 0);
}

export const itemsOf = (groups: readonly Group[], pages: Pages): Item[] =>
  groups.flatMap((group): Item[] => {
    const limit = (groups.length === 1 ? PAGE : FEW) + PAGE * (pages[group.id] ?? 0);
    const more: Item[] = group.count > limit ? [{ kind: 'more', group }] : [];
    return [{ kind: 'heading', group }, ...group.first(limit), ...more];
  });
