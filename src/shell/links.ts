import type { NavigationState, PartialState } from '@react-navigation/native';
import type { Routes, TabRoutes } from '../features/common/routes';
import { HIZBS, JUZS, PAGES, type Division } from '../quran/divisions';
import { surahOf, verseKey, verseOf, type VerseKey } from '../quran/verse-key';

type State = PartialState<NavigationState>;

const DIVISIONS: Readonly<Record<string, Division>> = { page: PAGES, juz: JUZS, hizb: HIZBS };

/** Screens whose link says nothing but their name. */
const PLAIN_PATHS: Partial<Record<keyof Routes, string>> = {
  Settings: 'settings',
  Language: 'settings/language',
  Translations: 'settings/translations',
  Downloads: 'settings/downloads',
  About: 'settings/about',
};

const tab = <Name extends keyof TabRoutes>(name: Name, params?: TabRoutes[Name]): State => ({
  routes: [{ name: 'Tabs', state: { routes: [{ name, params }] } }],
});

const overTabs = (name: string, params?: object): State => ({ index: 1, routes: [{ name: 'Tabs' }, { name, params }] });

function placeAt(path: string, reading?: VerseKey): Routes['Reader'] | undefined {
  const [, name, part] = /^(page|juz|hizb)\/(\d+)$/.exec(path) ?? [];
  // The address names only the page, and a reload must not move the reader's place on it.
  if (name === 'page' && reading && PAGES.of(reading) === Number(part)) return { verse: reading, view: 'mushaf' };
  if (name && DIVISIONS[name].has(Number(part))) {
    return { verse: DIVISIONS[name].firstVerse(Number(part)), view: name === 'page' ? 'mushaf' : undefined };
  }
  const [, surah, number] = /^(\d+)(?:(?:\/|:|%3a)(\d+)(?:-\d+)?)?$/.exec(path) ?? [];
  const verse = verseKey(Number(surah), Number(number ?? 1));
  return verse && { verse, view: number ? 'verse' : undefined };
}

/** A link without its scheme and host. In the app's own scheme, what stands in the host's place is part of the path. */
export const pathOf = (link: string): string =>
  link.replace(/^(https?:\/\/[^/?#]*|exps?:\/\/[^/]*(\/--)?|[\w+.-]+:\/\/)/, '');

export const isRootPath = (path: string): boolean => /^\/*(index\.html)?([?#]|$)/.test(path);

export function stateFromPath(link: string, reading?: VerseKey): State {
  const [, location, query] = /^([^?#]*)\??([^#]*)/.exec(link) as RegExpExecArray;
  const path = location.toLowerCase().split('/').filter(Boolean).join('/');
  if (isRootPath(path)) return tab('Home');
  if (path === 'search') return tab('Search', { q: new URLSearchParams(query).get('q') ?? undefined });
  if (path === 'library') return tab('Library');
  const plain = Object.entries(PLAIN_PATHS).find(([, known]) => known === path);
  if (plain) return overTabs(plain[0]);
  const place = placeAt(path, reading);
  return place ? overTabs('Reader', place) : tab('Home', { badLink: true });
}

export const verseOfPath = (path: string): VerseKey | undefined =>
  (stateFromPath(path).routes[1]?.params as Routes['Reader'] | undefined)?.verse;

/** A screen with no link of its own, such as the note editor, has that of the screen under it. */
export function pathFromState({ routes, index = routes.length - 1 }: State | NavigationState): string {
  const { name, params, state } = routes[index];
  if (state) return pathFromState(state);
  if (name === 'Home') return '/';
  if (name === 'Library') return '/library';
  if (name === 'Search' || name === 'ReaderSearch') {
    const q = (params as TabRoutes['Search'])?.q;
    return q ? `/search?${new URLSearchParams({ q })}` : '/search';
  }
  if (name === 'Reader') {
    const { verse, view } = params as Routes['Reader'];
    return view === 'mushaf' ? `/page/${PAGES.of(verse)}` : `/${surahOf(verse)}/${verseOf(verse)}`;
  }
  const plain = PLAIN_PATHS[name as keyof Routes];
  if (plain) return `/${plain}`;
  return index > 0 ? pathFromState({ routes, index: index - 1 } as State) : '/';
}
