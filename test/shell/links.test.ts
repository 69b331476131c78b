import fc from 'fast-check';
import { range } from '../../src/quran/numbers';
import { allVerses, parseVerseKey } from '../../src/quran/verse-key';
import { pathFromState, pathOf, stateFromPath } from '../../src/shell/links';

function opened(link) {
  const top = stateFromPath(pathOf(link)).routes.at(-1);
  return top.state?.routes[0] ?? top;
}

test.each([
  ['https://example.org/2/255', { verse: '2:255', view: 'verse' }],
  ['qurantranslation://2/255', { verse: '2:255', view: 'verse' }],
  ['qurantranslation:///2/255/', { verse: '2:255', view: 'verse' }],
  ['exp://localhost:8081/--/2/255', { verse: '2:255', view: 'verse' }],
  ['/2:255?utm_source=chat#top', { verse: '2:255', view: 'verse' }],
  ['/2/255-257', { verse: '2:255', view: 'verse' }],
  ['/2', { verse: '2:1' }],
  ['qurantranslation://page/50', { verse: '3:1', view: 'mushaf' }],
  ['/Juz/30', { verse: '78:1' }],
  ['/hizb/3', { verse: '2:142' }],
])('%s opens the Reader', (link, params) => {
  expect(opened(link)).toEqual({ name: 'Reader', params });
});

test.each(['/2/287', '/115', '/0', '/page/605', '/juz/0', '/page/1.5', '/2/255/1', '/constructor', '/%'])(
  '%s leads to Home with a message',
  (link) => {
    expect(opened(link)).toEqual({ name: 'Home', params: { badLink: true } });
  },
);

test('every verse, page and named screen keeps its address', () => {
  const paths = [
    ...allVerses().map((key) => `/${key.replace(':', '/')}`),
    ...range(1, 604).map((page) => `/page/${page}`),
    '/',
    '/library',
    '/settings/downloads',
  ];
  expect(paths.map((path) => pathFromState(stateFromPath(path)))).toEqual(paths);
});

test('a query survives its address as typed', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (q) => {
      expect(opened(pathFromState({ routes: [{ name: 'Search', params: { q: `${q}&#+%` } }] })).params.q).toBe(
        `${q}&#+%`,
      );
    }),
    { seed: 1 },
  );
});

test('no path opens a verse that does not exist', () => {
  const part = fc.oneof(fc.nat(700).map(String), fc.constantFrom('page', 'juz', 'hizb'), fc.string());
  fc.assert(
    fc.property(fc.array(part, { maxLength: 3 }), (parts) => {
      const { name, params } = opened(`/${parts.join('/')}`);
      expect(name === 'Home' || parseVerseKey(params.verse) === params.verse).toBe(true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
