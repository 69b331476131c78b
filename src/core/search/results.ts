import type { PackEntry } from '../../catalog/pack-entry';
import { findArabic } from './arabic/find-arabic';
import { NOT_FOUND, type ArabicHit, type Found, type TranslationHit } from './found';
import type { Indexes, Slot } from './indexes';
import type { PlaceFinder, Places } from './places/find-places';
import { canBeHeard } from './sound/find-sound';
import { ARABIC_LETTER } from './text/letters';
import { termsOf } from './text/terms';
import { findTranslation } from './translations/find-translation';

export type Scope = 'all' | 'arabic' | 'translation' | 'surahs';

/** Of a pasted page, only this many characters are looked for. */
export const MAX_QUERY = 300;

export interface Request {
  query: string;
  scope: Scope;
  findPlaces: PlaceFinder;
}

export interface Results extends Places {
  query: string;
  scope: Scope;
  arabic: Found<ArabicHit>;
  translations: { pack: PackEntry; found: Found<TranslationHit> }[];
  sound: Found<ArabicHit>;
  /** More results may follow. */
  pending: boolean;
  /** Something that should have been searched could not be opened. */
  failed: boolean;
}

export function clipQuery(query: string): string {
  const text = query.trim();
  return text.length > MAX_QUERY ? text.slice(0, MAX_QUERY).replace(/\s\S*$/, '') : text;
}

export const wantsSound = ({ query, scope, isReference }: Pick<Results, 'query' | 'scope' | 'isReference'>): boolean =>
  (scope === 'all' || scope === 'arabic') && !isReference && canBeHeard(clipQuery(query));

/** All that the loaded indexes find at once, which is everything but the matches by sound. */
export function findAtOnce(
  indexes: Pick<Indexes, 'arabic' | 'translations'>,
  { query, scope, findPlaces }: Request,
): Results {
  const text = clipQuery(query);
  const places = findPlaces(text);
  const terms = places.isReference ? [] : termsOf(text);
  const within = (part: Scope): boolean => scope === 'all' || scope === part;

  const slots: Slot<unknown>[] = [];
  function search<Index, Hit>(slot: Slot<Index>, find: (index: Index, sought: typeof terms) => Found<Hit>): Found<Hit> {
    slots.push(slot);
    return slot.index ? find(slot.index, terms) : NOT_FOUND;
  }
  const isArabic = within('arabic') && terms.some(({ folded }) => ARABIC_LETTER.test(folded));
  const packs = within('translation') && terms.length > 0 ? indexes.translations() : [];
  return {
    ...places,
    query,
    scope,
    surahs: within('surahs') || places.isReference ? places.surahs : [],
    places: scope === 'all' || places.isReference ? places.places : [],
    arabic: isArabic ? search(indexes.arabic(), findArabic) : NOT_FOUND,
    translations: packs.map(({ pack, slot }) => ({ pack, found: search(slot, findTranslation) })),
    sound: NOT_FOUND,
    pending: slots.some(({ index, failed }) => !index && !failed),
    failed: slots.some(({ failed }) => failed),
  };
}
