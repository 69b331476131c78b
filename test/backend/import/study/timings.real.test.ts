import { decodeQul } from '../../../../backend/import/formats/qul';
import { parseTanzil, tanzilUrl } from '../../../../backend/import/formats/tanzil';
import { ourWords } from '../../../../backend/import/study/our-words';
import { timingsJobs, timingsUrl } from '../../../../backend/import/study/timings';
import { parseTimingsPack, timingsOf, wordAt } from '../../../../src/catalog/timings-pack';
import { allVerses } from '../../../../src/quran/verse-key';
import { bestStretch, buildPacks, mirror } from './mirror-packs';
import { matchSpelling } from './spelling';

/** The verses in which a run of words would fit their neighbours' usual lengths far better than their own. */
function shiftedByLength(timingsByVerse) {
  const lengths = new Map<string, number[]>();
  for (const [key, timings] of timingsByVerse) {
    for (const { word, startMs, endMs } of timings) {
      const text = ourWords().get(key)[word - 1];
      if (!lengths.get(text)?.push(endMs - startMs)) lengths.set(text, [endMs - startMs]);
    }
  }
  const recurring = [...lengths].filter(([text, all]) => text && all.length > 2);
  const usual = new Map(recurring.map(([text, all]) => [text, all.sort((a, b) => a - b)[all.length >> 1]]));
  const gain = (key, { word, startMs, endMs }, shift) => {
    const misfit = (at) => Math.min(1, Math.abs(Math.log((endMs - startMs) / usual.get(ourWords().get(key)[at - 1]))));
    return misfit(word) - misfit(word + shift) || 0;
  };
  return timingsByVerse
    .filter(([key, timings]) =>
      [-1, 1].some((shift) => bestStretch(timings.map((timing) => gain(key, timing, shift))) > 3),
    )
    .map(([key]) => key);
}

describe.each([
  ['husary', []],
  ['shatri', ['3:61']],
  ['dosari', ['20:65', '20:77', '20:80', '20:86', '20:92', '20:109', '20:117']],
])('the timings of %s', (sourceId, unaligned) => {
  let pack, source;
  beforeAll(async () => {
    const jobs = timingsJobs(mirror).filter(({ id }) => id.startsWith(sourceId));
    [pack] = Object.values(await buildPacks(jobs, parseTimingsPack));
    source = await decodeQul(await mirror.read(timingsUrl(sourceId)));
  });

  it('cover every word of every aligned verse', () => {
    const covered = (key) => [...new Set(timingsOf(pack, key).map(({ word }) => word - 1))].join();
    expect(allVerses().filter((key) => covered(key) !== [...ourWords().get(key).keys()].join())).toEqual(unaligned);
    expect(unaligned.flatMap((key) => timingsOf(pack, key))).toEqual([]);
  });

  it('light the word that Tanzil’s transliteration spells for each of the source’s', async () => {
    const { rows } = parseTanzil((await mirror.read(tanzilUrl('en.transliteration'))).toString());
    const comparable = rows
      .map(({ key, text }) => ({ key, spelt: text.replace(/<.*?>/g, '').trim().split(/ +/), ...source[key] }))
      .filter(({ key, spelt, segments }) => !unaligned.includes(key) && spelt.length === segments.at(-1)[0]);
    const wrong = comparable.filter(({ key, spelt, segments }) => {
      const [owners, timings] = [matchSpelling(ourWords().get(key), spelt), timingsOf(pack, key)];
      return segments.some(([sourceWord, startMs]) => wordAt(timings, startMs) !== owners[sourceWord - 1]);
    });
    expect(comparable.length).toBeGreaterThan(6190);
    expect(wrong.map(({ key }) => key)).toEqual([]);
  });

  it('give words their usual lengths in all verses, as the source’s own numbering does not', () => {
    const asNumbered = (key) => {
      const { segments } = source[key];
      const edge = (index) => ((segments[index - 1]?.[2] ?? 0) + (segments[index] ?? [0, segments.at(-1)[2]])[1]) / 2;
      return segments.map(([word], index) => ({ word, startMs: edge(index), endMs: edge(index + 1) }));
    };
    expect(shiftedByLength(allVerses().map((key) => [key, asNumbered(key)])).length).toBeGreaterThan(60);
    expect(shiftedByLength(allVerses().map((key) => [key, timingsOf(pack, key)]))).toEqual([]);
  });
});
