import { createStore } from 'zustand/vanilla';
import { encodeTimings } from '../../../src/catalog/timings-pack';
import { wordsShown } from '../../../src/core/reading/hiding';
import { HANDS_OFF_MS, SETTLE_MS } from '../../../src/core/reading/place';
import { createReading } from '../../../src/core/reading/reading';
import { createServices } from '../../../src/core/services';
import { settle } from '../../fakes/clock';
import { BACKEND_URL, fakeNetwork } from '../../fakes/network';
import { fakePorts } from '../../fakes/ports';
import { published, siteOf } from '../../fakes/site';

const TIMED = [1, 2, 3, 4].map((word) => ({ word, startMs: word * 1000, endMs: word * 1000 + 900 }));
const timings = { id: 'timed', sourceId: 'reciter', version: 1, timings: { '1:2': encodeTimings(TIMED) } };

async function start(verse = '18:10', view = 'verse') {
  const ports = {
    ...fakePorts(),
    network: fakeNetwork(
      siteOf(published({ id: 'timed', kind: 'timings', language: 'ar', sourceId: 'reciter' }, JSON.stringify(timings))),
    ),
  };
  const player = Object.assign(
    createStore(() => ({ step: null, source: null })),
    { position: createStore(() => ({ positionMs: 0, readAt: 0, speed: 0 })) },
  );
  const services = { ...createServices({ ports, backendUrl: BACKEND_URL }), ...ports, player };
  const reading = createReading(services, { verse, view }, () => {});
  const leave = reading.attend();
  await settle();
  return {
    ...services,
    ...reading,
    leave,
    saved: () => services.bookmark.getState().reading.verseKey,
    seek: (positionMs, speed) => player.position.setState({ positionMs, speed, readAt: ports.clock.now() }),
    async recite(key, part = 'recitation', counts = {}) {
      player.setState({ step: { verse: key, part, play: 1, pass: 1, ...counts }, source: { id: 'reciter' } });
      for (let turn = 0; turn < 20; turn++) await settle();
    },
  };
}

describe('the place', () => {
  test('leaves a bookmark alone that was restored while another screen covered the Reader', async () => {
    const { attend, bookmark, leave, saved } = await start('1:1');
    leave();
    await bookmark.moveTo('18:10', 'verse');
    attend()();
    expect(saved()).toBe('18:10');
  });

  test('is saved on opening, and keeps its exact verse through both views', async () => {
    const { place, bookmark, clock } = await start();
    place.toggleView();
    await clock.advance(SETTLE_MS);
    expect(bookmark.getState().reading).toMatchObject({ verseKey: '18:10', page: 294, view: 'mushaf' });
  });

  test('is saved when scrolling settles, when the app goes to the background, and on leaving', async () => {
    const { place, clock, device, leave, saved } = await start();
    place.scrolled('18:11');
    expect(saved()).toBe('18:10');
    await clock.advance(SETTLE_MS);
    expect(saved()).toBe('18:11');
    place.scrolled('18:12');
    device.setActive(false);
    expect(saved()).toBe('18:12');
    place.scrolled('18:13');
    leave();
    expect(saved()).toBe('18:13');
  });

  test('bookmarked by hand is not undone by leaving, and stays at hand when reading moves on', async () => {
    const { place, bookmark, leave, saved } = await start();
    await bookmark.mark('18:12', 'verse');
    leave();
    expect(saved()).toBe('18:12');
    place.goTo('2:1');
    place.flush();
    expect([saved(), bookmark.getState().marked.verseKey]).toEqual(['2:1', '18:12']);
  });
});

test('the screen stays on until the reader leaves', async () => {
  const { device, leave } = await start();
  device.setActive(true);
  expect(device.wakeLocks).toBe(1);
  leave();
  expect(device.wakeLocks).toBe(0);
});

describe('the recitation', () => {
  test('is followed, but not while the reader scrolls or reads elsewhere', async () => {
    const { place, clock, recite } = await start();
    await recite('18:10');
    await recite('18:11');
    expect(place.getState().verse).toBe('18:11');

    place.shows('18:11', '18:13');
    place.scrolled();
    await recite('18:12');
    expect(place.getState().verse).toBe('18:11');
    await clock.advance(HANDS_OFF_MS);
    await recite('18:13');
    expect(place.getState().verse).toBe('18:13');

    place.scrolled('18:50');
    place.shows('18:50', '18:51');
    await clock.advance(HANDS_OFF_MS);
    await recite('18:14');
    expect(place.getState().verse).toBe('18:50');
  });

  test('is caught up with on coming back from another screen, unless that chose a verse', async () => {
    const { place, recite, leave, attend } = await start();
    await recite('18:10');
    leave();
    await recite('18:30');
    const leaveAgain = attend();
    expect(place.getState().verse).toBe('18:30');
    leaveAgain();
    await recite('18:31');
    place.goTo('2:255');
    attend();
    expect(place.getState().verse).toBe('2:255');
  });

  test.each([0.75, 1, 1.5])('lights each word on time at speed %d, and at once after a seek', async (speed) => {
    const { recited, clock, recite, seek } = await start('1:2');
    await recite('1:2');
    seek(0, speed);
    await clock.advance(2000 / speed - 5);
    expect(recited.getState()).toEqual({ verse: '1:2', word: 1 });
    await clock.advance(10);
    expect(recited.getState().word).toBe(2);
    seek(4100, 0);
    expect(recited.getState().word).toBe(4);
  });

  test.each(['basmala', 'meaning'])('lights no word during the %s', async (part) => {
    const { recited, recite, seek } = await start('1:2');
    await recite('1:2');
    await recite('1:2', part);
    seek(2500, 1);
    expect(recited.getState()).toEqual({ verse: '1:2', word: undefined });
  });
});

describe('hidden words', () => {
  test('come back by word and by verse, running on into the next verse', async () => {
    const { hiding } = await start('1:3');
    hiding.hideAll();
    const reached = [];
    for (const unit of ['word', 'word', 'word', 'verse', 'word']) reached.push(await hiding.revealNext(unit, '1:3'));
    expect(reached).toEqual(['1:3', '1:3', '1:4', '1:4', '1:5']);
    expect(['1:3', '1:5', '1:6'].map((key) => wordsShown(hiding.getState(), key))).toEqual([2, 1, 0]);
    hiding.stop();
    expect(wordsShown(hiding.getState(), '1:6')).toBe(Infinity);
  });

  test('are hidden again for each repeat', async () => {
    const { hiding, recite, seek } = await start('1:2');
    const shown = () => ['1:1', '1:2'].map((key) => wordsShown(hiding.getState(), key));
    hiding.hideAll();
    await recite('1:1');
    await recite('1:2');
    [4500, 0].forEach((position) => seek(position, 0));
    expect(shown()).toEqual([Infinity, 4]);
    await recite('1:2', 'recitation', { play: 2 });
    expect(shown()).toEqual([Infinity, 0]);
    await recite('1:1', 'recitation', { pass: 2 });
    expect(shown()).toEqual([0, 0]);
  });

  test('come back as the reciter reaches them', async () => {
    const { hiding, recite, seek } = await start('1:2');
    hiding.hideAll();
    await recite('1:2');
    seek(2500, 0);
    expect(wordsShown(hiding.getState(), '1:2')).toBe(2);
    await recite('1:3');
    expect(['1:2', '1:3'].map((key) => wordsShown(hiding.getState(), key))).toEqual([Infinity, 0]);
  });
});
