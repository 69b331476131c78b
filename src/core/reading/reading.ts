import { createStore } from 'zustand/vanilla';
import { partOfVerse } from '../../quran/mushaf/part';
import type { PlayerState } from '../player/state';
import type { ReadableStore } from '../records/stored-value';
import type { Services } from '../services';
import { createHiding, type HidingStore } from './hiding';
import { createPlace, type Place, type PlaceStore } from './place';
import { watchRecited, type Recited } from './recited';

/** One sitting in the Reader. */
export interface Reading {
  place: PlaceStore;
  hiding: HidingStore;
  recited: ReadableStore<Recited>;
  /** Keeps the screen on, the bookmark saved and the view with the recitation, until the returned function is called. */
  attend(): () => void;
}

export function createReading(
  services: Services,
  start: Omit<Place, 'jumps'>,
  onSettled: (place: Place) => void,
): Reading {
  const { bookmark, clock, device, mushaf, player } = services;
  const place = createPlace(start, clock, (settled) => {
    void bookmark.moveTo(settled.verse, settled.view);
    onSettled(settled);
  });
  const hiding = createHiding(
    async (verse) => (await mushaf.load(partOfVerse(verse))).verse(verse).filter(({ word }) => word).length,
  );
  // What was playing before the reader came here is lit, but not gone to.
  const { setState: setRecited, ...recited } = createStore<Recited>(() => ({ verse: player.getState().step?.verse }));
  let begun = false;

  function onRecited({ verse, word }: Recited): void {
    const before = recited.getState();
    if (verse === before.verse && word === before.word) return;
    setRecited({ verse, word });
    if (verse && word) hiding.reveal(verse, word);
    if (verse === before.verse) return;
    if (before.verse) hiding.reveal(before.verse);
    if (verse) place.follow(before.verse, verse);
  }

  /** Each repeat tests the memory afresh. */
  function onStep({ step }: PlayerState, { step: before }: PlayerState): void {
    if (!step || !before || !hiding.getState().on) return;
    if (step.pass > before.pass) hiding.hideAll();
    else if (step.play > before.play) hiding.hideAgain(step.verse);
  }

  return {
    place,
    hiding,
    recited,
    attend() {
      // Not on coming back from another screen, where a backup may have restored the bookmark.
      if (!begun) void bookmark.moveTo(start.verse, start.view);
      begun = true;
      let letSleep = device.keepAwake();
      const stops = [
        watchRecited(services, onRecited),
        player.subscribe(onStep),
        device.onActiveChange((active) => {
          if (!active) return place.flush();
          // A browser drops the lock whenever its tab is hidden.
          letSleep();
          letSleep = device.keepAwake();
        }),
      ];
      return () => [...stops, letSleep, place.flush].forEach((stop) => stop());
    },
  };
}
