import { createStore } from 'zustand/vanilla';
import type { PackEntry } from '../../catalog/pack-entry';
import type { ReadPiece } from '../../quran/pieces';
import { installedPacks } from '../downloads/pack-state';
import { createTurns } from '../records/saving';
import { loadArabicIndex } from './arabic/arabic-index';
import { SOUND_PIECE, unpackSoundIndex, type SoundIndex } from './sound/sound-index';
import type { WordIndex } from './text/word-index';
import { openIndex, type PackSources } from './translations/open-index';

export interface IndexSources extends PackSources {
  readPiece: ReadPiece;
}

/** Still loading while it has neither. */
export interface Slot<T> {
  index?: T;
  failed?: boolean;
}

/** Asking for an index starts to load it. */
export interface Indexes {
  arabic(): Slot<WordIndex>;
  sound(): Slot<SoundIndex>;
  translations(): { pack: PackEntry; slot: Slot<WordIndex> }[];
  forgetFailures(): void;
  /** Tells when an index has loaded or failed, and when a translation comes or goes. */
  subscribe(listener: () => void): () => void;
}

const nameOf = ({ id, version }: PackEntry): string => `${id}/${version}`;

export function createIndexes(sources: IndexSources): Indexes {
  const { readPiece, packs } = sources;
  const changes = createStore(() => ({}));
  const onChange = (): void => changes.setState({});
  const slots = new Map<string, Slot<unknown>>();
  const installed = (): PackEntry[] => installedPacks(packs.getState(), 'translation');
  let names = installed().map(nameOf);
  // One translation at a time, so that twenty are never parsed at once.
  const inTurn = createTurns();

  function slotOf<T>(name: string, load: (wanted: () => boolean) => Promise<T | undefined>): Slot<T> {
    if (!slots.has(name)) {
      const slot: Slot<T> = {};
      slots.set(name, slot);
      void load(() => slots.get(name) === slot)
        .then(
          (index) => (slot.index = index),
          () => (slot.failed = true),
        )
        .then(onChange);
    }
    return slots.get(name) as Slot<T>;
  }

  const translation = (pack: PackEntry): Slot<WordIndex> =>
    slotOf(nameOf(pack), (wanted) => inTurn(() => openIndex(sources, pack, wanted)));

  packs.subscribe(() => {
    const before = names;
    names = installed().map(nameOf);
    for (const name of before) if (!names.includes(name)) slots.delete(name);
    if (names.join() !== before.join()) onChange();
  });

  return {
    arabic: () => slotOf('arabic', () => loadArabicIndex(readPiece)),
    sound: () => slotOf('sound', () => readPiece(SOUND_PIECE).then(unpackSoundIndex)),
    translations: () => installed().map((pack) => ({ pack, slot: translation(pack) })),
    subscribe: changes.subscribe,
    forgetFailures: () => slots.forEach(({ failed }, name) => failed && slots.delete(name)),
  };
}
