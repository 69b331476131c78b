import { judgeTafsir } from '../../../../backend/import/study/judge-tafsir';
import { tafsirJobs } from '../../../../backend/import/study/tafsirs';
import { commentaryOn, parseTafsirPack } from '../../../../src/catalog/tafsir-pack';
import { allVerses, verseIndex } from '../../../../src/quran/verse-key';
import { buildPacks, mirror } from './mirror-packs';

let packs;
beforeAll(async () => {
  packs = await buildPacks(tafsirJobs(mirror), parseTafsirPack);
}, 300_000);

const textsOf = (id) => allVerses().map((key) => commentaryOn(packs[id], key)?.paragraphs.join('\n') ?? '');

it('gives 33 tafsirs in 31 languages, nearly whole and free of markup', () => {
  expect(Object.keys(packs)).toHaveLength(33);
  expect(new Set(Object.values(packs).map(({ language }) => language)).size).toBe(31);
  for (const id of Object.keys(packs)) {
    const texts = textsOf(id);
    expect(texts.filter(Boolean).length).toBeGreaterThan(id === 'bn-mukhtasar' ? 5000 : 6200);
    expect(texts.filter((text) => /<\/?[a-z]|&#?\w+;/i.test(text))).toEqual([]);
  }
});

it('shows no Bengali entry that holds a stray code of its old font', () => {
  expect(textsOf('bn-mukhtasar').filter((text) => /[\u00a1-\u024f‚›]/.test(text))).toEqual([]);
});

it('keeps true groups, and withholds entries that were copied or cut', () => {
  expect(commentaryOn(packs['en-mukhtasar'], '26:13')).toMatchObject({ first: '26:12', last: '26:13' });
  expect(commentaryOn(packs['fr-mukhtasar'], '3:182')).toMatchObject({ first: '3:182', last: '3:182' });
  const withheld = { 'fr-mukhtasar': '3:183', 'km-mukhtasar': '4:86', 'sr-mukhtasar': '42:3', 'ar-jalalayn': '11:59' };
  for (const [id, key] of Object.entries(withheld)) expect(commentaryOn(packs[id], key)).toBeUndefined();
});

it.each(['en-mukhtasar', 'zh-hans-mukhtasar', 'ar-jalalayn', 'ar-muyassar'])(
  'finds 25 shifted entries planted in %s',
  (id) => {
    const texts = textsOf(id);
    texts.splice(verseIndex('4:35'), 0, ...texts.splice(verseIndex('4:10'), 1));
    const { notes } = judgeTafsir(texts, { groups: 'all' }, id.startsWith('ar') ? undefined : textsOf('ar-mukhtasar'));
    expect(notes).toContainEqual(expect.stringMatching(/^Shifted: .*4:12, .*4:33/));
  },
);
